/** @jsxImportSource hono/jsx */
import {
  formatAddressLines,
  formatWon,
  getCarrierName,
  type Order,
  type ShippingAddress,
} from '@dangol/domain';
import type { FC } from 'hono/jsx';
import { formatDateTime } from '../components/formatDates';
import { Icon } from '../components/Icon';
import { Fact, PaymentCard } from '../components/OrderParts';
import { Picture } from '../components/Picture';
import { CopyButton } from '../components/ShareButton';
import { StoreLayout } from '../components/StoreLayout';
import { useSite, useView } from '../components/viewContext';

const PROGRESS_STATES = ['pending', 'paid', 'confirmed', 'shipped'] as const;

const StatusCard: FC<{ order: Order }> = ({ order }) => {
  const strings = useView().strings.order;
  const refundMessages = order.state === 'cancelled' ? strings.refunds : strings.duplicateRefunds;
  const currentIndex = PROGRESS_STATES.findIndex((state) => state === order.state);
  return (
    <div class="card stack" data-order={order.id} data-state={order.state}>
      <div class="column">
        <h2 class="amount accent">{strings.states[order.state]}</h2>
        <p class="muted">
          {strings.messages[order.state]}{' '}
          {order.refund_status !== 'none' && refundMessages[order.refund_status]}
        </p>
      </div>
      {order.state !== 'cancelled' && (
        <ol class="progress">
          {PROGRESS_STATES.map((state, index) => (
            <li
              class={index <= currentIndex ? 'progress-done' : undefined}
              aria-current={index === currentIndex ? 'step' : undefined}
            >
              <span>{index <= currentIndex && <Icon name="check" />}</span>
              {strings.steps[state]}
            </li>
          ))}
        </ol>
      )}
    </div>
  );
};

const TrackingCard: FC<{ order: Order; trackingNumber: string }> = ({ order, trackingNumber }) => {
  const { language } = useView();
  const strings = useView().strings.order;
  return (
    <div class="card stack">
      <h2>{strings.tracking}</h2>
      <dl class="facts">
        <Fact label={strings.carrier}>{getCarrierName(order.carrier, language)}</Fact>
        <Fact label={strings.trackingNumber}>
          <strong>{trackingNumber}</strong>
          <CopyButton text={trackingNumber} />
        </Fact>
      </dl>
    </div>
  );
};

const ItemsCard: FC<{ order: Order }> = ({ order }) => {
  const { strings } = useView();
  return (
    <div class="card stack">
      <h2>{strings.order.items}</h2>
      {order.items.map((item) => (
        <div class="row">
          <Picture url={item.image_url} shape="thumbnail" />
          <p class="column grow">
            <span>{item.name}</span>
            <span class="caption">
              {item.option_label ?? formatWon(item.unit_krw)} × {item.qty}
            </span>
            <strong class="price">{formatWon(item.unit_krw * item.qty)}</strong>
          </p>
        </div>
      ))}
      <dl class="facts facts-total">
        {order.points_used > 0 && (
          <Fact label={strings.order.pointsUsed}>{formatWon(-order.points_used)}</Fact>
        )}
        <Fact label={strings.checkout.payMethod}>{strings.checkout.payMethods[order.pay_method]}</Fact>
        <Fact label={strings.checkout.total}>
          <strong class="amount">{formatWon(order.total_krw)}</strong>
        </Fact>
      </dl>
    </div>
  );
};

export const OrderPage: FC<{ order: Order; address: ShippingAddress | null }> = ({ order, address }) => {
  const { strings, language } = useView();
  const title = strings.order.title(order.number);
  return (
    <StoreLayout title={title}>
      <section class="section">
        <div class="column">
          <h1>{title}</h1>
          <p class="muted">{formatDateTime(order.created_at, language)}</p>
        </div>
        <StatusCard order={order} />
        {order.state === 'pending' && <PaymentCard order={order} />}
        {order.tracking_number && <TrackingCard order={order} trackingNumber={order.tracking_number} />}
        <ItemsCard order={order} />
        {address && (
          <div class="card stack">
            <h2>{strings.checkout.shipping}</h2>
            <p class="column">
              <strong>
                {address.recipientName} · {order.phone_masked}
              </strong>
              <span class="muted">
                ({address.postalCode}) {formatAddressLines(address)}
              </span>
            </p>
          </div>
        )}
        <p class="caption">{strings.order.help}</p>
        <a class="button button-tint" href={`${useSite().basePath}/me#orders`}>
          {strings.member.orders}
        </a>
      </section>
    </StoreLayout>
  );
};
