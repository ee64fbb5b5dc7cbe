import { startBackend } from '../../dev/backend/startBackend';
import { createBackendOperations, type OperationRequest, type OperationResponse } from './backendOperations';

// The server's packages do not load under React Native's module resolution, so Jest forks this file.
const backendStart = startBackend();

async function runOperation({ requestId, name, parameters }: OperationRequest): Promise<OperationResponse> {
  try {
    const operation = createBackendOperations(await backendStart)[name] as (
      ...parameters: unknown[]
    ) => Promise<unknown>;
    return { requestId, result: await operation(...parameters) };
  } catch (error) {
    return { requestId, errorMessage: String(error) };
  }
}

process.on(
  'message',
  (request: OperationRequest) => void runOperation(request).then((response) => process.send?.(response)),
);
process.on(
  'disconnect',
  () => void backendStart.then((backend) => backend.stop()).finally(() => process.exit()),
);
