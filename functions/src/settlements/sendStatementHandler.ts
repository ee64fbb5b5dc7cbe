import { formatStatementText, formatWon, STATEMENT_LABELS } from '@dangol/domain';
import { raiseAlert } from '../alerts/raiseAlert';
import { findDocument, getCollection, getStore } from '../core/documents';
import type { OutboxHandler } from '../outbox/outboxHandler';
import { renderStatementHtml } from './renderStatementHtml';

export const sendStatementHandler: OutboxHandler<{ settlementId: string }> = {
  kind: 'send_statement',
  maxAttempts: 5,

  async deliver(context, { settlementId }, message) {
    const settlement = await findDocument(context, 'settlements', settlementId);
    if (settlement?.mail_status !== 'sending') return;
    const { name, language, statement_email: address } = await getStore(context, settlement.store_id);
    const heading = STATEMENT_LABELS[language].heading(settlement.revision);
    await context.mailer.send({
      to: address,
      subject: `[${name}] ${heading}: ${settlement.broadcast_title} · ${formatWon(settlement.net_krw)}`,
      text: formatStatementText(settlement, name, language),
      html: renderStatementHtml(settlement, name, language),
      idempotencyKey: message.id,
    });
    await getCollection(context, 'settlements')
      .doc(settlementId)
      .update({ mail_status: 'sent', sent_to: address, sent_at: context.clock.getNowMs() });
  },

  async recordFailure(context, { settlementId }) {
    await context.firestore.runTransaction(async (transaction) => {
      const settlement = await findDocument(context, 'settlements', settlementId, transaction);
      if (settlement?.mail_status !== 'sending') return;
      transaction.update(getCollection(context, 'settlements').doc(settlementId), { mail_status: 'failed' });
      raiseAlert(context, transaction, {
        storeId: settlement.store_id,
        kind: 'statement_failed',
        subject: settlement.broadcast_title,
        broadcastId: settlement.broadcast_id,
      });
    });
  },
};
