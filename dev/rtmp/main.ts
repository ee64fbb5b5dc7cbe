// Runs the production ingest supervisor against the backend of `npm run dev`, on loopback.
import { join } from 'node:path';
import { runSupervisor } from '../../ingest/src/runSupervisor';
import { getDevFunctionsUrl } from '../backend/devAddresses';
import { DEV_SECRETS } from '../fakes/devSecrets';
import { LOOPBACK_HOST } from '../process/ports';
import { REPOSITORY_ROOT } from '../repositoryRoot';

const HLS_PORT = '8888';

void runSupervisor({
  INGEST_WEBHOOK_URL: `${getDevFunctionsUrl(LOOPBACK_HOST)}/handleWebhook/ingest`,
  INGEST_WEBHOOK_SECRET: DEV_SECRETS.INGEST_SECRET,
  INGEST_HLS_PORT: HLS_PORT,
  INGEST_PUBLIC_HLS_URL: `http://${LOOPBACK_HOST}:${HLS_PORT}`,
  INGEST_DATA_DIRECTORY: join(REPOSITORY_ROOT, '.cache', 'ingest'),
  ...process.env,
});
