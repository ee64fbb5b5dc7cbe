import { Router } from 'express';
import type { DeployedFunctions } from '../../functions/src/createFunctions';

type FunctionRequest = Parameters<DeployedFunctions['serveStorefront']>[0];

/** Mounts each HTTP function at `/<name>`. The caller parses request bodies first. */
export function createFunctionsRouter(functions: DeployedFunctions): Router {
  const router = Router();
  for (const name of ['handleSellerRequest', 'serveStorefront', 'handleWebhook'] as const) {
    router.use(`/${name}`, (request, response) => functions[name](request as FunctionRequest, response));
  }
  return router;
}
