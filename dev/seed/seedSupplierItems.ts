import type { Language, SupplierItem } from '@dangol/domain';
import { importSupplierItems } from '../../functions/src/products/importSupplierItems';
import type { DevEnvironment } from '../backend/startBackend';
import { renderPicture, storeMedia, type Picture } from './pictures';
import type { LocalizedText } from './seedContext';

interface CatalogItem extends Picture {
  brand: string;
  name: LocalizedText;
  wholesaleKrw: number;
  suggestedKrw: number;
  isDiscontinued?: boolean;
}

const SUPPLIER_CATALOG: CatalogItem[] = [
  {
    brand: 'Onda Home',
    emoji: 'candle',
    background: 'sand',
    wholesaleKrw: 11_000,
    suggestedKrw: 24_000,
    name: { en: 'Cedar soy candle', ko: '시더우드 소이 캔들' },
  },
  {
    brand: 'Onda Home',
    emoji: 'teapot',
    background: 'mint',
    wholesaleKrw: 27_000,
    suggestedKrw: 52_000,
    name: { en: 'Stoneware teapot', ko: '도자기 티포트' },
  },
  {
    brand: 'Onda Home',
    emoji: 'umbrella',
    background: 'sky',
    wholesaleKrw: 13_000,
    suggestedKrw: 28_000,
    isDiscontinued: true,
    name: { en: 'Wood handle umbrella', ko: '우드 핸들 장우산' },
  },
  {
    brand: 'Sumgyeol',
    emoji: 'lotion-bottle',
    background: 'rose',
    wholesaleKrw: 14_500,
    suggestedKrw: 32_000,
    name: { en: 'Camellia body lotion', ko: '동백 바디로션' },
  },
  {
    brand: 'Sumgyeol',
    emoji: 'lipstick',
    background: 'lilac',
    wholesaleKrw: 8_000,
    suggestedKrw: 19_000,
    name: { en: 'Velvet lip colour', ko: '벨벳 립스틱' },
  },
  {
    brand: 'Sumgyeol',
    emoji: 'soap',
    background: 'sky',
    wholesaleKrw: 4_200,
    suggestedKrw: 9_900,
    name: { en: 'Rice bran soap', ko: '쌀겨 수제 비누' },
  },
  {
    brand: 'Dolbit Farm',
    emoji: 'tangerine',
    background: 'lemon',
    wholesaleKrw: 16_000,
    suggestedKrw: 29_000,
    name: { en: 'Jeju tangerines, 5 kg', ko: '제주 감귤 5kg' },
  },
  {
    brand: 'Dolbit Farm',
    emoji: 'honey-pot',
    background: 'sand',
    wholesaleKrw: 21_000,
    suggestedKrw: 38_000,
    name: { en: 'Wildflower honey, 600 g', ko: '야생화 꿀 600g' },
  },
];

/** The platform's catalogue, which every store shares. */
export async function seedSupplierItems(
  { context, fakes }: Pick<DevEnvironment, 'context' | 'fakes'>,
  language: Language = 'en',
): Promise<SupplierItem[]> {
  const items = await Promise.all(
    SUPPLIER_CATALOG.map(async (entry) => ({
      id: entry.emoji,
      brand: entry.brand,
      name: entry.name[language],
      wholesale_krw: entry.wholesaleKrw,
      suggested_price_krw: entry.suggestedKrw,
      images: [await storeMedia(fakes, `suppliers/${entry.emoji}.png`, renderPicture(entry, 'square'))],
      available: !entry.isDiscontinued,
    })),
  );
  await importSupplierItems(context.firestore, items);
  return items;
}
