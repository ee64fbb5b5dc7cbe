/** @jsxImportSource hono/jsx */
import type { Order } from '@dangol/domain';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { Notice, type NoticeProps } from './Notice';
import { PaymentCard } from './OrderParts';
import { useSite, useView } from './viewContext';

export const TitledSheet: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => (
  <>
    <h2 id="sheet-title" class="sheet-title">
      {title}
    </h2>
    <div class="sheet-body">{children}</div>
  </>
);

export const NoticeSheet: FC<NoticeProps> = (notice) => (
  <div id="sheet-title">
    <Notice {...notice}>
      <button type="button" class="button" data-close-sheet>
        {useView().strings.order.done}
      </button>
    </Notice>
  </div>
);

export const OrderPlacedSheet: FC<{ order: Order }> = ({ order }) => {
  const strings = useView().strings.order;
  return (
    <div class="sheet-body stack">
      <div id="sheet-title" class="order-placed">
        <Notice
          icon="check"
          title={strings.placed}
          message={`${strings.title(order.number)} · ${strings.states[order.state]}`}
        />
      </div>
      {order.state === 'pending' && <PaymentCard order={order} />}
      <div class="field-pair">
        <a class="button button-tint" href={`${useSite().basePath}/orders/${order.id}`}>
          {strings.view}
        </a>
        <button type="button" class="button" data-close-sheet>
          {strings.done}
        </button>
      </div>
    </div>
  );
};
