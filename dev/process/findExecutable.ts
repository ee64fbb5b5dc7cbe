import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Returns the absolute path of the first of `commandNames` that is on PATH. */
export function findExecutable(
  commandNames: string[],
  searchPath = process.env.PATH ?? '',
): string | undefined {
  return commandNames
    .flatMap((commandName) => searchPath.split(delimiter).map((directory) => join(directory, commandName)))
    .find((executablePath) => existsSync(executablePath));
}
