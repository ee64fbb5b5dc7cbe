import { randomUUID } from 'node:crypto';

import type { IngestEventType, IngestRequest, IngestResponse } from '@dangol/domain';
import { postSignedJson } from '@dangol/functions/signing';

import type { IngestSettings } from './settings';

export type SendEvent = <Type extends IngestEventType>(
  type: Type,
  request: IngestRequest<Type>,
) => Promise<IngestResponse<Type>>;

export function createWebhookClient({ webhookUrl, webhookSecret }: IngestSettings): SendEvent {
  return async (type, request) => {
    const event = { type, eventId: randomUUID(), ...request };
    const response = await postSignedJson(webhookUrl, webhookSecret, event, Date.now());
    if (!response.ok) {
      throw new Error(`Ingest webhook refused an event: type=${type}, status=${response.status}`);
    }
    return (await response.json()) as IngestResponse<typeof type>;
  };
}
