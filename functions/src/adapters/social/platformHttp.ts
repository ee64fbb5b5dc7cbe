import { SECOND_MS } from '@dangol/domain';
import { z } from 'zod';
import { PlatformError } from './platformError';

export const PLATFORM_REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface OAuthClient {
  clientId: string;
  clientSecret: string;
}

export interface PlatformRequest {
  /** Names the request in errors, in place of its URL, which may hold a secret. */
  operation: string;
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  query?: Record<string, string>;
  accessToken?: string;
  /** URLSearchParams is sent as a form, and anything else as JSON. */
  body?: object;
}

export interface PlatformResponse {
  operation: string;
  status: number;
  headers: Headers;
  body: unknown;
}

export type SendPlatformRequest = <Body>(request: PlatformRequest, schema: z.ZodType<Body>) => Promise<Body>;

/** For a response whose body is not used. */
export const ignoredBodySchema = z.unknown();

export function appendQuery(url: string, query: Record<string, string>): string {
  return `${url}?${new URLSearchParams(query).toString()}`;
}

export function parseJsonOrNull(jsonText: string): unknown {
  try {
    return JSON.parse(jsonText);
  } catch {
    return null;
  }
}

async function fetchResponse(request: PlatformRequest, timeoutMs: number): Promise<PlatformResponse> {
  const { operation, method, url, query, accessToken, body } = request;
  const isJson = body !== undefined && !(body instanceof URLSearchParams);
  try {
    const response = await fetch(query ? appendQuery(url, query) : url, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
      signal: AbortSignal.timeout(timeoutMs),
    });
    const { status, headers } = response;
    return { operation, status, headers, body: parseJsonOrNull(await response.text()) };
  } catch (error) {
    const errorName = error instanceof Error ? error.name : 'unknown';
    throw new PlatformError('outage', `No response: operation=${operation}, error=${errorName}`);
  }
}

/** Returns a request function whose every failure is a PlatformError. `classifyError` handles 4xx responses. */
export function createRequestSender(
  timeoutMs: number,
  classifyError: (response: PlatformResponse) => PlatformError,
): SendPlatformRequest {
  return async (request, schema) => {
    const response = await fetchResponse(request, timeoutMs);
    const { operation, status } = response;
    if (status >= 500)
      throw new PlatformError('outage', `Server error: operation=${operation}, status=${status}`);
    if (status >= 400) throw classifyError(response);
    const result = schema.safeParse(response.body);
    if (result.success) return result.data;
    const paths = result.error.issues.map((issue) => issue.path.join('.')).join(' ');
    throw new PlatformError('outage', `Unexpected response: operation=${operation}, paths=${paths}`);
  };
}
