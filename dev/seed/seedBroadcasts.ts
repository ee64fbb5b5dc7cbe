import {
  DAY_MS,
  getSeoulDayStartMs,
  HOUR_MS,
  isProductPublic,
  MINUTE_MS,
  type Broadcast,
} from '@dangol/domain';
import { insertBroadcast } from '../fixtures/broadcastFixtures';
import { readSampleVideo, renderPicture, storeMedia, type Picture } from './pictures';
import type { LocalizedText, SeedContext } from './seedContext';
import type { SeededProducts } from './seedProducts';

export const NEXT_BROADCAST_PICTURE: Picture = { emoji: 'coat', background: 'peach' };

export interface SeededBroadcasts {
  /** Starts in 25 minutes. */
  next: Broadcast;
  upcoming: Broadcast;
  ended: Broadcast;
  endedWithoutReplay: Broadcast;
  failed: Broadcast;
}

export async function seedBroadcasts(
  seed: SeedContext,
  products: SeededProducts,
  channelIds: string[],
): Promise<SeededBroadcasts> {
  const { context, fakes, storeId, language, nowMs } = seed;
  const getEveningMs = (dayOffset: number): number =>
    getSeoulDayStartMs(nowMs + dayOffset * DAY_MS) + 20 * HOUR_MS;

  async function insert(
    title: LocalizedText,
    picture: Picture,
    fields: Partial<Broadcast>,
  ): Promise<Broadcast> {
    return insertBroadcast(context, storeId, {
      title: title[language],
      cover_url: await storeMedia(
        fakes,
        `stores/${storeId}/cover/${picture.emoji}.png`,
        renderPicture(picture, 'portrait'),
      ),
      featured_product_ids: Object.values(products)
        .filter(isProductPublic)
        .map((product) => product.id),
      target_channel_ids: channelIds,
      created_at: nowMs - 14 * DAY_MS,
      ...fields,
    });
  }

  function getEndedFields(dayOffset: number, durationMinutes: number): Partial<Broadcast> {
    const startMs = getEveningMs(dayOffset);
    const endMs = startMs + durationMinutes * MINUTE_MS;
    return {
      state: 'ended',
      scheduled_at: startMs,
      started_at: startMs,
      ended_at: endMs,
      replay_attempt: 1,
      replay_requested_at: endMs,
    };
  }

  const replayUrl = await storeMedia(fakes, `stores/${storeId}/replay/sample.mp4`, readSampleVideo());
  const [next, upcoming, ended, endedWithoutReplay, failed] = await Promise.all([
    insert({ en: 'Winter coat night', ko: '겨울 코트 특집 라이브' }, NEXT_BROADCAST_PICTURE, {
      scheduled_at: nowMs + 25 * MINUTE_MS,
    }),
    insert(
      { en: 'Boots and bags restock', ko: '부츠·가방 재입고 방송' },
      { emoji: 'womans-boot', background: 'lemon' },
      { scheduled_at: getEveningMs(3) },
    ),
    insert(
      { en: 'Cashmere week', ko: '캐시미어 위크' },
      { emoji: 'scarf', background: 'rose' },
      { ...getEndedFields(-3, 112), peak_viewers: 291, replay_status: 'saved', vod_url: replayUrl },
    ),
    insert(
      { en: 'Party dress edit', ko: '모임룩 원피스 모음전' },
      { emoji: 'dress', background: 'mint' },
      { ...getEndedFields(-9, 84), peak_viewers: 176, replay_status: 'failed' },
    ),
    insert(
      { en: 'Accessory flash sale', ko: '액세서리 깜짝 세일' },
      { emoji: 'ribbon', background: 'lilac' },
      { state: 'failed', scheduled_at: getEveningMs(-6) },
    ),
  ]);
  return { next, upcoming, ended, endedWithoutReplay, failed };
}
