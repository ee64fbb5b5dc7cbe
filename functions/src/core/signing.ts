import { createHmac } from 'node:crypto';

export const TIMESTAMP_HEADER = 'x-dangol-timestamp';
export const SIGNATURE_HEADER = 'x-dangol-signature';

const SIGNED_REQUEST_TIMEOUT_MS = 15_000;

export function computeSignature(secret: string, timestamp: string, body: string): string {
  return createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
}

export function createSignedRequest(secret: string, payload: unknown, nowMs: number): RequestInit {
  const body = JSON.stringify(payload);
  const timestamp = String(nowMs);
  return {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      [TIMESTAMP_HEADER]: timestamp,
      [SIGNATURE_HEADER]: computeSignature(secret, timestamp, body),
    },
  };
}

export function postSignedJson(
  url: string,
  secret: string,
  payload: unknown,
  nowMs: number,
): Promise<Response> {
  return fetch(url, {
    ...createSignedRequest(secret, payload, nowMs),
    signal: AbortSignal.timeout(SIGNED_REQUEST_TIMEOUT_MS),
  });
}
