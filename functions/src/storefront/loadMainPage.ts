import type { Broadcast, MainPageSectionKind, Member, Product, ShortClip, Store } from '@dangol/domain';
import { findDocument, listDocuments, queryStoreDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { listPublicProducts, loadProductPage, type ProductPage } from './publicCatalog';

const UPCOMING_BROADCAST_COUNT = 4;
const PRODUCT_COUNT = 8;
const CLIP_COUNT = 12;
const REPLAY_COUNT = 8;
const LOYAL_MEMBER_COUNT = 10;
// A video's card shows one product. Reading a few finds one even when the first is hidden.
const PRODUCT_CANDIDATES_PER_VIDEO = 3;

export interface StoreContent {
  clips: { clip: ShortClip; product: Product | undefined }[];
  replays: { broadcast: Broadcast; product: Product | undefined }[];
}

export type MainSection =
  | { kind: 'live_preview'; broadcasts: Broadcast[] }
  | ({ kind: 'products' } & ProductPage)
  | ({ kind: 'content' } & StoreContent)
  | { kind: 'loyal'; members: Member[] };

type LoadSection = (context: ServerContext, store: Store) => Promise<MainSection>;

const loadLiveSection: LoadSection = async (context, store) => {
  const [liveBroadcast, scheduledBroadcasts] = await Promise.all([
    store.live_broadcast_id ? findDocument(context, 'broadcasts', store.live_broadcast_id) : null,
    listDocuments(
      queryStoreDocuments(context, 'broadcasts', store.id)
        .where('state', '==', 'scheduled')
        .orderBy('scheduled_at')
        .limit(UPCOMING_BROADCAST_COUNT),
    ),
  ]);
  const liveBroadcasts = liveBroadcast?.state === 'live' ? [liveBroadcast] : [];
  return { kind: 'live_preview', broadcasts: [...liveBroadcasts, ...scheduledBroadcasts] };
};

const loadProductSection: LoadSection = async (context, store) => ({
  kind: 'products',
  ...(await loadProductPage(context, store.id, PRODUCT_COUNT, null)),
});

const loadContentSection: LoadSection = async (context, store) => {
  const [clips, replays] = await Promise.all([
    listDocuments(
      queryStoreDocuments(context, 'short_clips', store.id).orderBy('created_at', 'desc').limit(CLIP_COUNT),
    ),
    listDocuments(
      queryStoreDocuments(context, 'broadcasts', store.id)
        .where('replay_status', '==', 'saved')
        .orderBy('ended_at', 'desc')
        .limit(REPLAY_COUNT),
    ),
  ]);
  const candidateIds = [
    ...clips.map((clip) => clip.product_ids),
    ...replays.map((replay) => replay.featured_product_ids),
  ].flatMap((productIds) => productIds.slice(0, PRODUCT_CANDIDATES_PER_VIDEO));
  const products = await listPublicProducts(context, store.id, candidateIds);
  const findFirstProduct = (productIds: string[]): Product | undefined =>
    productIds.map((productId) => products.find(({ id }) => id === productId)).find(Boolean);
  return {
    kind: 'content',
    clips: clips.map((clip) => ({ clip, product: findFirstProduct(clip.product_ids) })),
    replays: replays.map((broadcast) => ({
      broadcast,
      product: findFirstProduct(broadcast.featured_product_ids),
    })),
  };
};

const loadLoyalSection: LoadSection = async (context, store) => {
  const members = await listDocuments(
    queryStoreDocuments(context, 'members', store.id)
      .where('loyal_opt_in', '==', true)
      .where('total_spent_krw', '>', 0)
      .orderBy('total_spent_krw', 'desc')
      .limit(LOYAL_MEMBER_COUNT),
  );
  return { kind: 'loyal', members: members.filter((member) => member.erased_at === null) };
};

const SECTION_LOADERS: Record<MainPageSectionKind, LoadSection> = {
  live_preview: loadLiveSection,
  products: loadProductSection,
  content: loadContentSection,
  loyal: loadLoyalSection,
};

/** Returns the visible sections in the seller's order. */
export async function loadMainPage(context: ServerContext, store: Store): Promise<MainSection[]> {
  const sections = await listDocuments(queryStoreDocuments(context, 'main_page_sections', store.id));
  return Promise.all(
    sections
      .filter((section) => section.visible)
      .sort((first, second) => first.position - second.position)
      .map((section) => SECTION_LOADERS[section.kind](context, store)),
  );
}
