const REQUEST_TIMEOUT_MS = 20_000;

const { basePath = '', errors = '{}' } = document.body.dataset;
const errorMessages = JSON.parse(errors) as Record<string, string>;

/** `code` is the server's error code, or `network` when there was no answer. */
export class ApiError extends Error {
  constructor(readonly code: string) {
    super(`Request failed: code=${code}`);
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'internal';
}

export function getErrorMessage(code: string): string {
  return errorMessages[code] ?? errorMessages.internal ?? code;
}

/** Returns the body of a successful response from `path` below the store's address. */
export async function fetchText(path: string, request: RequestInit = {}): Promise<string> {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(basePath + path, { ...request, signal: abortController.signal });
    if (response.ok) return await response.text();
    const { error } = (await response.json()) as { error: { code: string } };
    throw new ApiError(error.code);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('network');
  } finally {
    clearTimeout(timeoutId);
  }
}

export async function getJson<Output>(path: string): Promise<Output> {
  return JSON.parse(await fetchText(`/api${path}`)) as Output;
}

export async function postJson<Output>(path: string, body: unknown): Promise<Output> {
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
    // Lets a request outlive the page, as the release of a viewer lease must.
    keepalive: true,
  };
  return JSON.parse(await fetchText(`/api${path}`, request)) as Output;
}

export function createRandomId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
