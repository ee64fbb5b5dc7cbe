/** @jsxImportSource hono/jsx */
import { parseWholeNumber, type ShippingAddress } from '@dangol/domain';
import { Hono } from 'hono';
import type { Child } from 'hono/jsx';
import { getStoreDocument } from '../core/documents';
import { decryptJson } from '../core/encryption';
import { toRequestError } from '../core/errorResponses';
import { documentIdSchema } from '../core/parseInput';
import type { ServerContext } from '../core/serverContext';
import { getPathId } from './api/requestInput';
import { findSessionMember, requireSessionMember } from './buyerSession';
import { trackInviteCode } from './inviteCookie';
import { loadMainPage, type MainSection } from './loadMainPage';
import { getMemberOrder, listMemberOrders } from './memberOrders';
import { createOneSecondCache } from './oneSecondCache';
import { BroadcastPage } from './pages/BroadcastPage';
import { LivePage } from './pages/LivePage';
import { MainPage } from './pages/MainPage';
import { JoinPage, MemberPage } from './pages/MemberPages';
import { ClosedStorePage, ErrorPage, NotFoundPage, PolicyPage } from './pages/NoticePages';
import { OrderPage } from './pages/OrderPage';
import { ClipPage, ProductDetailPage, ProductListPage } from './pages/ProductPages';
import { listPublicProducts, loadProductPage, type GetFeaturedBroadcast } from './publicCatalog';
import { renderView } from './renderView';
import type { StoreEnv, StoreRoute } from './storeSite';

export const PRODUCT_PAGE_SIZE = 40;

export function createPageRoutes(
  context: ServerContext,
  getFeaturedBroadcast: GetFeaturedBroadcast,
): Hono<StoreEnv> {
  const mainPageCache = createOneSecondCache<MainSection[]>(context.clock);
  const routes = new Hono<StoreEnv>();

  function renderPageResponse(
    route: StoreRoute,
    page: Child,
    status?: 404 | 410 | 500,
  ): Response | Promise<Response> {
    return renderView(context, route, route.env, page, status);
  }

  routes.onError((error, route) => {
    const { code } = toRequestError(error);
    // The join page reloads when it is done, which brings the buyer to the page they asked for.
    if (code === 'unauthenticated')
      return renderPageResponse(route, <JoinPage inviteCode={trackInviteCode(route)} />);
    return code === 'not_found'
      ? renderPageResponse(route, <NotFoundPage />, 404)
      : renderPageResponse(route, <ErrorPage />, 500);
  });

  routes.get('/policy', (route) => renderPageResponse(route, <PolicyPage />));

  routes.use(async (route, next) =>
    route.env.store.deletion_requested_at === null
      ? next()
      : renderPageResponse(route, <ClosedStorePage />, 410),
  );

  routes.get('/', async (route) => {
    const { store } = route.env;
    const sections = await mainPageCache(store.id, () => loadMainPage(context, store));
    return renderPageResponse(route, <MainPage sections={sections} />);
  });

  routes.get('/products', async (route) => {
    const afterId = documentIdSchema.safeParse(route.req.query('after')).data ?? null;
    const productPage = await loadProductPage(context, route.env.store.id, PRODUCT_PAGE_SIZE, afterId);
    return renderPageResponse(route, <ProductListPage {...productPage} />);
  });

  routes.get('/products/:id', async (route) => {
    const [product] = await listPublicProducts(context, route.env.store.id, [getPathId(route)]);
    return product
      ? renderPageResponse(route, <ProductDetailPage product={product} />)
      : renderPageResponse(route, <NotFoundPage />, 404);
  });

  routes.get('/clips/:id', async (route) => {
    const clip = await getStoreDocument(context, 'short_clips', route.env.store.id, getPathId(route));
    const products = await listPublicProducts(context, clip.store_id, clip.product_ids);
    return renderPageResponse(route, <ClipPage clip={clip} products={products} />);
  });

  routes.get('/live/:id', async (route) => {
    const { broadcast, featuredProducts } = await getFeaturedBroadcast(route.env.store.id, getPathId(route));
    if (broadcast.state === 'live') return renderPageResponse(route, <LivePage broadcast={broadcast} />);
    return renderPageResponse(
      route,
      <BroadcastPage broadcast={broadcast} featuredProducts={featuredProducts} />,
    );
  });

  routes.get('/join', async (route) => {
    if (await findSessionMember(context, route)) return route.redirect(`${route.env.basePath}/`);
    return renderPageResponse(route, <JoinPage inviteCode={trackInviteCode(route)} />);
  });

  routes.get('/me', async (route) => {
    const member = await requireSessionMember(context, route);
    const orders = await listMemberOrders(context, member, parseWholeNumber(route.req.query('before') ?? ''));
    return renderPageResponse(route, <MemberPage member={member} orders={orders} />);
  });

  routes.get('/orders/:id', async (route) => {
    const order = await getMemberOrder(context, await requireSessionMember(context, route), getPathId(route));
    const address =
      order.address_enc === null ? null : decryptJson<ShippingAddress>(context, order.address_enc);
    return renderPageResponse(route, <OrderPage order={order} address={address} />);
  });

  return routes.all('*', (route) => renderPageResponse(route, <NotFoundPage />, 404));
}
