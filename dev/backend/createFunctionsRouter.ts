import type { IncomingMessage } from 'node:http';
import express, { Router, type RequestHandler } from 'express';
import type { DeployedFunctions } from '../../functions/src/createFunctions';

type FunctionRequest = Parameters<DeployedFunctions['serveStorefront']>[0];

/** The Cloud Functions limit, so that the product's own lower limit is the one that tests reach. */
const PLATFORM_BODY_LIMIT = '32mb';

/** The Cloud Functions runtime hands each function a parsed `body` and a `rawBody`. */
export function createBodyParsers(): RequestHandler[] {
  const options = {
    limit: PLATFORM_BODY_LIMIT,
    verify: (request: IncomingMessage, _response: unknown, rawBody: Buffer) =>
      void Object.assign(request, { rawBody }),
  };
  return [express.json(options), express.raw({ ...options, type: () => true })];
}

/** Mounts each HTTP function at `/<name>`. The caller parses request bodies first. */
export function createFunctionsRouter(functions: DeployedFunctions): Router {
  const router = Router();
  for (const name of ['handleSellerRequest', 'serveStorefront', 'handleWebhook'] as const) {
    router.use(`/${name}`, (request, response) => functions[name](request as FunctionRequest, response));
  }
  return router;
}
