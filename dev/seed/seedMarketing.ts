import { DAY_MS, type ShortClip } from '@dangol/domain';
import { setDocument } from '../../functions/src/core/documents';
import { createFixtureId } from '../fixtures/storeFixtures';
import { readSampleVideo, renderPicture, storeMedia } from './pictures';
import { PRODUCT_CATALOG, type ProductKey } from './productCatalog';
import type { LocalizedText, SeedContext } from './seedContext';
import type { SeededProducts } from './seedProducts';

const CLIPS: { title: LocalizedText; productKeys: [ProductKey, ...ProductKey[]]; views: number }[] = [
  {
    title: { en: 'Three ways to tie the wrap coat', ko: '랩 코트 벨트 묶는 법 3가지' },
    productKeys: ['coat', 'scarf'],
    views: 1284,
  },
  {
    title: { en: 'Long boots, all day', ko: '롱부츠 하루 종일 신어 봤어요' },
    productKeys: ['boots', 'jeans', 'socks'],
    views: 862,
  },
  {
    title: { en: 'A party look in 30 seconds', ko: '30초 만에 완성하는 모임룩' },
    productKeys: ['dress'],
    views: 415,
  },
];

export function seedClips(
  { context, fakes, batch, storeId, language, nowMs }: SeedContext,
  products: SeededProducts,
): Promise<ShortClip[]> {
  return Promise.all(
    CLIPS.map(async ({ title, productKeys, views }, clipIndex) => {
      const id = createFixtureId('clip');
      const clip: ShortClip = {
        id,
        store_id: storeId,
        title: title[language],
        video_url: await storeMedia(fakes, `stores/${storeId}/clip/${id}.mp4`, readSampleVideo()),
        thumb_url: await storeMedia(
          fakes,
          `stores/${storeId}/cover/${id}.png`,
          renderPicture(PRODUCT_CATALOG[productKeys[0]], 'portrait'),
        ),
        product_ids: productKeys.map((productKey) => products[productKey].id),
        views,
        created_at: nowMs - (1 + clipIndex * 3) * DAY_MS,
      };
      setDocument(context, batch, 'short_clips', clip);
      return clip;
    }),
  );
}
