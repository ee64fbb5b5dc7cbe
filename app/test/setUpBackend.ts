import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { BackendOperations, OperationRequest, OperationResponse } from './backendOperations';

const START_TIMEOUT_MS = 120_000;

export type TestBackend = BackendOperations;

/** Call at the top of a test file. Its tests share one backend, and each inserts its own store. */
export function setUpBackend(): TestBackend {
  const responseHandlers = new Map<number, (response: OperationResponse) => void>();
  let backendProcess: ChildProcess;
  let requestCount = 0;

  function runOperation(name: OperationRequest['name'], parameters: unknown[]): Promise<unknown> {
    requestCount += 1;
    const request: OperationRequest = { requestId: requestCount, name, parameters };
    return new Promise((resolve, reject) => {
      responseHandlers.set(request.requestId, ({ result, errorMessage }) =>
        errorMessage ? reject(new Error(errorMessage)) : resolve(result),
      );
      backendProcess.send(request);
    });
  }

  beforeAll(async () => {
    backendProcess = fork(join(__dirname, 'backendProcess.ts'), {
      execArgv: ['--import=tsx'],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    backendProcess.on('message', (response: OperationResponse) =>
      responseHandlers.get(response.requestId)?.(response),
    );
    backendProcess.on('exit', (exitCode) =>
      responseHandlers.forEach((handle, requestId) =>
        handle({ requestId, errorMessage: `Backend process exited: exitCode=${exitCode}` }),
      ),
    );
    await runOperation('getAppConfig', []);
  }, START_TIMEOUT_MS);

  afterEach(() => runOperation('setNetworkFault', ['restore']));

  afterAll(async () => {
    if (!backendProcess.connected) return;
    backendProcess.disconnect();
    await once(backendProcess, 'exit');
  });

  return new Proxy({} as TestBackend, {
    get:
      (_target, name: OperationRequest['name']) =>
      (...parameters: unknown[]) =>
        runOperation(name, parameters),
  });
}
