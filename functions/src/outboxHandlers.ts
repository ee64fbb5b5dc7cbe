import { alertOutboxHandlers } from './alerts/outboxHandlers';
import { billingOutboxHandlers } from './billing/outboxHandlers';
import { channelOutboxHandlers } from './channels/outboxHandlers';
import { mediaOutboxHandlers } from './media/outboxHandlers';
import { memberOutboxHandlers } from './members/outboxHandlers';
import { purchaseLinkOutboxHandlers } from './purchaseLinks/outboxHandlers';
import { settlementOutboxHandlers } from './settlements/outboxHandlers';
import { staffOutboxHandlers } from './staff/outboxHandlers';
import type { OutboxHandler } from './outbox/outboxHandler';

export const OUTBOX_HANDLERS: readonly OutboxHandler[] = [
  ...alertOutboxHandlers,
  ...billingOutboxHandlers,
  ...channelOutboxHandlers,
  ...mediaOutboxHandlers,
  ...memberOutboxHandlers,
  ...purchaseLinkOutboxHandlers,
  ...settlementOutboxHandlers,
  ...staffOutboxHandlers,
];
