import {
  DAY_MS,
  getChannelId,
  VIEWER_CAPS,
  type Language,
  type ShortClip,
  type Store,
  type SupplierItem,
} from '@dangol/domain';
import { setDocument } from '../../functions/src/core/documents';
import { getStoreUrl } from '../../functions/src/core/publicUrls';
import type { DevEnvironment } from '../backend/startBackend';
import { connectFixtureChannels } from '../fixtures/channelFixtures';
import { insertStore, type StoreFixture } from '../fixtures/storeFixtures';
import { seedBroadcasts, type SeededBroadcasts } from './seedBroadcasts';
import type { SeedContext } from './seedContext';
import { seedClips } from './seedMarketing';
import { seedProducts, type SeededProducts } from './seedProducts';
import { seedSales, type SeededSales } from './seedSales';
import { seedSettlements } from './seedSettlements';
import { seedSupplierItems } from './seedSupplierItems';

interface SeedOptions {
  /** The language of the shop's own text, such as product names. */
  language?: Language;
  store?: Partial<Store>;
}

export interface SeededShop extends StoreFixture, SeededSales {
  storeUrl: string;
  products: SeededProducts;
  supplierItems: SupplierItem[];
  broadcasts: SeededBroadcasts;
  clips: ShortClip[];
}

const TARGET_CHANNEL_KINDS = ['store', 'video_a', 'video_b', 'video_c'] as const;

const REPLY_TEMPLATES: Record<Language, string[]> = {
  en: ['It runs true to size.', 'Orders ship within two days.', 'Thank you for your order!'],
  ko: ['정사이즈로 나왔어요.', '주문 후 이틀 안에 발송해 드려요.', '주문해 주셔서 감사합니다!'],
};

function getStoreFields(language: Language, nowMs: number): Partial<Store> {
  return {
    name: language === 'ko' ? '미니샵' : 'Mini Shop',
    language,
    created_at: nowMs - 60 * DAY_MS,
    trial_ends_at: nowMs - 45 * DAY_MS,
    status: 'active',
    plan_tier: 'pro',
    viewer_cap: VIEWER_CAPS.pro,
    paid_until: nowMs + 15 * DAY_MS,
    reply_templates: REPLY_TEMPLATES[language],
    card_payment_url: 'https://pay.example/minishop',
    business_details: {
      trade_name: '미니샵',
      representative_name: '김미나',
      address: '서울특별시 성동구 단골로 21, 2층',
      phone: '02-000-0000',
      email: 'hello@minishop.example',
      registration_number: '000-00-00000',
      mail_order_number: '2026-서울성동-0000',
    },
  };
}

/** Writes Mini Shop: a two-month-old store on the Pro plan, with a unique slug unless `store` names one. */
export async function seedShop(
  environment: DevEnvironment,
  { language = 'en', store: storeOverrides }: SeedOptions = {},
): Promise<SeededShop> {
  const { context, fakes } = environment;
  const nowMs = context.clock.getNowMs();
  const storeFixture = await insertStore(context, { ...getStoreFields(language, nowMs), ...storeOverrides });
  const { store } = storeFixture;
  const seed: SeedContext = {
    context,
    fakes,
    batch: context.firestore.batch(),
    storeId: store.id,
    language,
    nowMs,
  };

  if (store.paid_until !== null) {
    setDocument(context, seed.batch, 'subscriptions', {
      id: store.id,
      store_id: store.id,
      state: 'active',
      reported_at: nowMs - 15 * DAY_MS,
    });
  }
  const products = await seedProducts(seed);
  const [supplierItems, clips, broadcasts] = await Promise.all([
    seedSupplierItems(environment, language),
    seedClips(seed, products),
    seedBroadcasts(
      seed,
      products,
      TARGET_CHANNEL_KINDS.map((kind) => getChannelId(store.id, kind)),
    ),
    connectFixtureChannels(context, fakes.social, store.id),
  ]);
  const sales = seedSales(seed, store, products, Object.values(broadcasts));
  seedSettlements(seed, store, Object.values(broadcasts), sales.orders);
  await seed.batch.commit();
  return {
    ...storeFixture,
    ...sales,
    storeUrl: getStoreUrl(context, store),
    products,
    supplierItems,
    broadcasts,
    clips,
  };
}
