/** @jsxImportSource hono/jsx */
import { getPayMethods, type ShippingAddress } from '@dangol/domain';
import { Hono } from 'hono';
import type { Child } from 'hono/jsx';
import { decryptJson } from '../core/encryption';
import { createJsonErrorResponse } from '../core/errorResponses';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';
import { getPathId } from './api/requestInput';
import { requireSessionMember } from './buyerSession';
import { CheckoutForm } from './components/CheckoutForm';
import { JoinForm } from './components/JoinForm';
import { ProductRows } from './components/Products';
import { NoticeSheet, OrderPlacedSheet, TitledSheet } from './components/Sheets';
import { trackInviteCode } from './inviteCookie';
import { getMemberOrder } from './memberOrders';
import { listPublicProducts, type GetFeaturedBroadcast } from './publicCatalog';
import { getRouteStrings, renderView } from './renderView';
import type { StoreEnv, StoreRoute } from './storeSite';

/** HTML fragments for the bottom sheet, so that a buyer joins and orders without leaving the video. */
export function createSheetRoutes(
  context: ServerContext,
  getFeaturedBroadcast: GetFeaturedBroadcast,
): Hono<StoreEnv> {
  const routes = new Hono<StoreEnv>();

  function renderFragment(route: StoreRoute, fragment: Child): Response | Promise<Response> {
    return renderView(context, route, route.env, fragment);
  }

  function renderUnavailable(route: StoreRoute, message: string): Response | Promise<Response> {
    const title = getRouteStrings(route).checkout.unavailableTitle;
    return renderFragment(route, <NoticeSheet icon="bag" title={title} message={message} />);
  }

  routes.onError((error, route) => {
    if (!(error instanceof RequestError && error.code === 'unauthenticated'))
      return createJsonErrorResponse(error);
    // The join form reloads the sheet when it is done, which brings the buyer to what they asked for.
    return renderFragment(
      route,
      <TitledSheet title={getRouteStrings(route).join.title}>
        <JoinForm inviteCode={trackInviteCode(route)} />
      </TitledSheet>,
    );
  });

  routes.use(async (route, next) =>
    route.env.store.deletion_requested_at === null
      ? next()
      : renderUnavailable(route, getRouteStrings(route).errors.store_closed),
  );

  routes.get('/featured/:id', async (route) => {
    const { broadcast, featuredProducts } = await getFeaturedBroadcast(route.env.store.id, getPathId(route));
    return renderFragment(
      route,
      <TitledSheet title={getRouteStrings(route).live.featuredTitle}>
        <ProductRows items={featuredProducts} pinnedId={broadcast.pinned_product_id} />
      </TitledSheet>,
    );
  });

  routes.get('/checkout/:id', async (route) => {
    const { store } = route.env;
    const { checkout, common, errors } = getRouteStrings(route);
    const [product] = await listPublicProducts(context, store.id, [getPathId(route)]);
    if (!product) return renderUnavailable(route, errors.product_unavailable);
    if (getPayMethods(store).length === 0) return renderUnavailable(route, checkout.noPayMethod);
    if (product.status === 'sold_out') {
      return renderFragment(
        route,
        <NoticeSheet icon="bag" title={common.soldOut} message={checkout.soldOutMessage} />,
      );
    }
    const member = await requireSessionMember(context, route);
    const savedAddress =
      member.address_enc === null ? null : decryptJson<ShippingAddress>(context, member.address_enc);
    return renderFragment(
      route,
      <TitledSheet title={checkout.title}>
        <CheckoutForm product={product} member={member} savedAddress={savedAddress} />
      </TitledSheet>,
    );
  });

  routes.get('/orders/:id', async (route) => {
    const order = await getMemberOrder(context, await requireSessionMember(context, route), getPathId(route));
    return renderFragment(route, <OrderPlacedSheet order={order} />);
  });

  routes.get('/welcome', async (route) => {
    const member = await requireSessionMember(context, route);
    const { join } = getRouteStrings(route);
    return renderFragment(
      route,
      <NoticeSheet icon="heart" title={join.welcome(member.name)} message={join.welcomeMessage} />,
    );
  });

  return routes;
}
