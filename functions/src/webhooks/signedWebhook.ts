import { MINUTE_MS } from '@dangol/domain';
import type { z } from 'zod';
import { areSecretsEqual } from '../core/encryption';
import { parseJsonInput } from '../core/parseInput';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';
import { computeSignature, SIGNATURE_HEADER, TIMESTAMP_HEADER } from '../core/signing';

const MAX_SIGNATURE_AGE_MS = 5 * MINUTE_MS;

/** A handler is idempotent per `eventId`, which covers a replay within MAX_SIGNATURE_AGE_MS. */
export interface SignedWebhook<Event> {
  schema: z.ZodType<Event>;
  /** Returns the JSON body of the response. */
  handle: (context: ServerContext, event: Event, signedAtMs: number) => Promise<object>;
}

export async function runSignedWebhook<Event>(
  context: ServerContext,
  request: Request,
  secret: string,
  webhook: SignedWebhook<Event>,
): Promise<Response> {
  const body = await request.text();
  const timestamp = request.headers.get(TIMESTAMP_HEADER) ?? '';
  if (
    !areSecretsEqual(request.headers.get(SIGNATURE_HEADER) ?? '', computeSignature(secret, timestamp, body))
  ) {
    throw new RequestError('unauthenticated', `${SIGNATURE_HEADER} does not match the body`);
  }
  const signedAtMs = Number(timestamp);
  const isFresh = Math.abs(context.clock.getNowMs() - signedAtMs) <= MAX_SIGNATURE_AGE_MS;
  if (!isFresh) {
    throw new RequestError(
      'unauthenticated',
      `Signature expired: timestamp=${timestamp}, maxAgeMs=${MAX_SIGNATURE_AGE_MS}`,
    );
  }
  return Response.json(await webhook.handle(context, parseJsonInput(webhook.schema, body), signedAtMs));
}
