import { initializeApp } from 'firebase-admin/app';
import { parseConfiguration, SECRET_NAMES } from './adapters/configuration';
import { createServerAdapters } from './adapters/createServerAdapters';
import { createServerContext } from './core/serverContext';
import { createFunctions } from './createFunctions';

const firebaseApp = initializeApp();

export const {
  handleSellerRequest,
  serveStorefront,
  handleWebhook,
  relayChat,
  deliverOutboxMessage,
  runScheduledJobs,
} = createFunctions(
  () => createServerContext(firebaseApp, createServerAdapters(parseConfiguration(process.env))),
  SECRET_NAMES,
);
