/** @jsxImportSource hono/jsx */
import { formatWon, isOrderOverdue, type Order, type OrderState } from '@dangol/domain';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { formatDateTime } from './formatDates';
import { CopyButton } from './ShareButton';
import { useSite, useView } from './viewContext';

const STATE_TONES: Record<OrderState, string> = {
  pending: 'warning',
  paid: 'info',
  confirmed: 'success',
  shipped: 'success',
  cancelled: 'neutral',
};

export const OrderStatePill: FC<{ state: OrderState }> = ({ state }) => (
  <span class={`pill pill-${STATE_TONES[state]}`}>{useView().strings.order.states[state]}</span>
);

/** One row of a `<dl class="facts">`. */
export const Fact: FC<PropsWithChildren<{ label: string }>> = ({ label, children }) => (
  <div>
    <dt>{label}</dt>
    <dd>{children}</dd>
  </div>
);

/** Tells the buyer how to pay a pending order. */
export const PaymentCard: FC<{ order: Order }> = ({ order }) => {
  const { strings, language, nowMs } = useView();
  const { store } = useSite();
  const bankAccount = order.pay_method === 'bank_transfer' ? store.bank_account : null;
  const cardUrl = order.pay_method === 'card_external' ? store.card_payment_url : null;
  return (
    <div class="card stack payment-card">
      <dl class="facts">
        <Fact label={strings.order.amountDue}>
          <strong class="amount accent">{formatWon(order.total_krw)}</strong>
        </Fact>
        {bankAccount && (
          <>
            <Fact label={strings.order.account}>
              <span class="column">
                <span>{bankAccount.bank_name}</span>
                <strong>{bankAccount.account_number}</strong>
              </span>
              <CopyButton text={bankAccount.account_number} />
            </Fact>
            <Fact label={strings.order.holder}>{bankAccount.holder_name}</Fact>
            <Fact label={strings.checkout.depositor}>{order.depositor_name ?? order.member_name}</Fact>
          </>
        )}
        <Fact label={strings.order.deadline}>{formatDateTime(order.payment_due_at, language)}</Fact>
      </dl>
      {isOrderOverdue(order, nowMs) && <p class="banner">{strings.order.overdue}</p>}
      {!bankAccount && !cardUrl && <p class="banner">{strings.order.askSeller}</p>}
      {cardUrl && (
        <a class="button" href={cardUrl} target="_blank" rel="noopener">
          {strings.order.payByCard}
        </a>
      )}
    </div>
  );
};
