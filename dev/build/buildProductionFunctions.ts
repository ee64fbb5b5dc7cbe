import { copyFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { runMain } from '../process/runMain';
import { REPOSITORY_ROOT } from '../repositoryRoot';
import { buildFunctions, PRODUCTION_FUNCTIONS } from './buildFunctions';

/** The Firebase CLI reads `.env` and `.env.<project>` from the directory that it deploys. */
function copyEnvironmentFiles(): void {
  const sourceDirectory = join(REPOSITORY_ROOT, 'functions');
  for (const fileName of readdirSync(sourceDirectory)) {
    if (!fileName.startsWith('.env') || fileName === '.env.example') continue;
    copyFileSync(
      join(sourceDirectory, fileName),
      join(REPOSITORY_ROOT, PRODUCTION_FUNCTIONS.outputDirectory, fileName),
    );
  }
}

runMain(async () => {
  await buildFunctions(PRODUCTION_FUNCTIONS);
  copyEnvironmentFiles();
});
