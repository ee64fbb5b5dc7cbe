/** @jsxImportSource hono/jsx */
import { formatWon, type Member, type Order } from '@dangol/domain';
import type { FC } from 'hono/jsx';
import { Checkbox, FormError } from '../components/Field';
import { formatDate } from '../components/formatDates';
import { Icon } from '../components/Icon';
import { JoinForm } from '../components/JoinForm';
import { EmptyCard } from '../components/Notice';
import { OrderStatePill } from '../components/OrderParts';
import { Picture, StoreLogo } from '../components/Picture';
import { CopyButton } from '../components/ShareButton';
import { StoreLayout } from '../components/StoreLayout';
import { useSite, useView } from '../components/viewContext';
import { ORDER_PAGE_SIZE } from '../memberOrders';

export const JoinPage: FC<{ inviteCode: string | undefined }> = ({ inviteCode }) => {
  const { join } = useView().strings;
  const title = inviteCode ? join.invitedTitle(useSite().store.name) : join.title;
  return (
    <StoreLayout title={title}>
      <div class="join-heading">
        <StoreLogo />
        <h1>{title}</h1>
      </div>
      <div class="card">
        <JoinForm inviteCode={inviteCode} />
      </div>
    </StoreLayout>
  );
};

const InviteCard: FC<{ member: Member }> = ({ member }) => {
  const { strings } = useView();
  const { store, storeUrl } = useSite();
  return (
    <div class="card stack">
      <div class="row">
        <span class="icon-tile">
          <Icon name="gift" />
        </span>
        <div class="column grow">
          <h2>{strings.member.inviteTitle}</h2>
          {store.invite_points_enabled && (
            <p class="caption">
              {strings.member.inviteReward(strings.common.points(store.invite_points_amount))}
            </p>
          )}
        </div>
      </div>
      <div class="row invite-code">
        <p class="column grow">
          <span class="caption">{strings.member.inviteCode}</span>
          <strong>{member.invite_code}</strong>
        </p>
        <CopyButton text={member.invite_code} />
      </div>
      <button type="button" class="button" data-share={`${storeUrl}/join?invite=${member.invite_code}`}>
        <Icon name="share" />
        {strings.member.shareInvite}
      </button>
    </div>
  );
};

const OrderCard: FC<{ order: Order }> = ({ order }) => {
  const { strings, language } = useView();
  const [firstItem, ...otherItems] = order.items;
  return (
    <a class="card stack" href={`${useSite().basePath}/orders/${order.id}`}>
      <span class="row">
        <span class="grow">
          <strong>#{order.number}</strong>{' '}
          <span class="caption">{formatDate(order.created_at, language)}</span>
        </span>
        <OrderStatePill state={order.state} />
      </span>
      <span class="row">
        <Picture url={firstItem?.image_url} shape="thumbnail" />
        <span class="column grow">
          <span class="two-lines">
            {firstItem?.name} {otherItems.length > 0 && strings.member.moreItems(otherItems.length)}
          </span>
          <strong class="price">{formatWon(order.total_krw)}</strong>
        </span>
        <Icon name="forward" />
      </span>
    </a>
  );
};

export const MemberPage: FC<{ member: Member; orders: Order[] }> = ({ member, orders }) => {
  const { strings } = useView();
  return (
    <StoreLayout title={strings.common.myPage}>
      <section class="section">
        <div class="column">
          <h1>{strings.join.welcome(member.name)}</h1>
          <p class="muted">{member.phone_masked}</p>
        </div>
        <p class="points-card column">
          <span>{strings.member.points}</span>
          <strong>{strings.common.points(member.points)}</strong>
          <span class="small">{strings.member.pointsNote}</span>
        </p>
        <InviteCard member={member} />
      </section>
      <section id="orders" class="section">
        <h2>{strings.member.orders}</h2>
        {orders.length === 0 && <EmptyCard icon="bag" message={strings.member.ordersEmpty} />}
        {orders.map((order) => (
          <OrderCard order={order} />
        ))}
        {orders.length === ORDER_PAGE_SIZE && (
          <a class="button button-tint" href={`?before=${orders.at(-1)?.number}#orders`}>
            {strings.member.olderOrders}
          </a>
        )}
      </section>
      <section class="section">
        <form class="card card-compact" method="post" data-preferences>
          <Checkbox name="isLoyalOptIn" label={strings.join.loyalOptIn} checked={member.loyal_opt_in} />
          <FormError />
        </form>
        <form class="stack" method="post" data-sign-out>
          <FormError />
          <button type="submit" class="button button-plain">
            {strings.member.signOut}
          </button>
        </form>
      </section>
    </StoreLayout>
  );
};
