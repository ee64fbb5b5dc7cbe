// The dev entry of the functions: production code, with adapters that point at the local fake services.
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createServerContext, type ServerContext } from '../../functions/src/core/serverContext';
import { createFunctions } from '../../functions/src/createFunctions';
import { createDevAdapters, type DevAddresses } from './createDevAdapters';

function getDevAddresses(): DevAddresses {
  const addressesJson = process.env.DANGOL_DEV_ADDRESSES;
  if (!addressesJson)
    throw new Error('DANGOL_DEV_ADDRESSES is not set. Start the functions with `npm run dev`.');
  return JSON.parse(addressesJson) as DevAddresses;
}

const defaultApp = initializeApp();

function createDevContext(): ServerContext {
  const context = createServerContext(defaultApp, createDevAdapters(getDevAddresses()));
  // A benchmark keeps its documents in a project of its own, while Auth stays on the default project.
  const projectId = process.env.DANGOL_FIRESTORE_PROJECT_ID;
  return projectId
    ? { ...context, firestore: getFirestore(initializeApp({ projectId }, projectId)) }
    : context;
}

export const {
  handleSellerRequest,
  serveStorefront,
  handleWebhook,
  relayChat,
  deliverOutboxMessage,
  runScheduledJobs,
} = createFunctions(createDevContext);
