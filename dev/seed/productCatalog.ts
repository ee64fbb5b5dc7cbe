import type { EditableProductStatus } from '@dangol/domain';
import type { Picture } from './pictures';
import type { LocalizedText } from './seedContext';

interface CatalogOption {
  name: LocalizedText;
  values: LocalizedText[];
}

export interface CatalogProduct extends Picture {
  name: LocalizedText;
  description: LocalizedText;
  priceKrw: number;
  /** For each variant, when there are options. */
  stock: number;
  options?: CatalogOption[];
  status?: EditableProductStatus;
}

function createOption(name: LocalizedText, ...values: [english: string, korean: string][]): CatalogOption {
  return { name, values: values.map(([en, ko]) => ({ en, ko })) };
}

const COLOUR = { en: 'Colour', ko: '색상' };
const SIZE = { en: 'Size', ko: '사이즈' };
const CLOTHING_SIZES = createOption(SIZE, ['S', 'S'], ['M', 'M'], ['L', 'L']);

/** In the order in which broadcasts number them. */
export const PRODUCT_CATALOG = {
  blouse: {
    emoji: 'womans-clothes',
    background: 'lilac',
    priceKrw: 42_000,
    stock: 18,
    options: [CLOTHING_SIZES],
    name: { en: 'Soft knit blouse', ko: '소프트 니트 블라우스' },
    description: {
      en: 'A fine knit that layers well under a coat.',
      ko: '코트 안에 받쳐 입기 좋은 부드러운 니트예요.',
    },
  },
  jeans: {
    emoji: 'jeans',
    background: 'sky',
    priceKrw: 54_000,
    stock: 14,
    options: [CLOTHING_SIZES],
    name: { en: 'Fleece-lined wide jeans', ko: '기모 와이드 데님 팬츠' },
    description: { en: 'High waist, with a brushed lining.', ko: '하이웨이스트 핏에 기모 안감을 더했어요.' },
  },
  dress: {
    emoji: 'dress',
    background: 'mint',
    priceKrw: 79_000,
    stock: 9,
    options: [CLOTHING_SIZES],
    name: { en: 'Velvet flare dress', ko: '벨벳 플레어 원피스' },
    description: {
      en: 'Midi length, with a hidden back zip.',
      ko: '미디 기장에 뒷면 콘솔 지퍼로 마감했어요.',
    },
  },
  gloves: {
    emoji: 'gloves',
    background: 'sand',
    priceKrw: 19_000,
    stock: 64,
    name: { en: 'Touchscreen wool gloves', ko: '터치 울 장갑' },
    description: {
      en: 'Keep them on while you use your phone.',
      ko: '장갑을 낀 채로 휴대폰을 쓸 수 있어요.',
    },
  },
  socks: {
    emoji: 'socks',
    background: 'lemon',
    priceKrw: 12_000,
    stock: 120,
    name: { en: 'Ribbed socks, 3 pairs', ko: '골지 양말 3켤레 세트' },
    description: { en: 'Combed cotton, made in Korea.', ko: '국내에서 만든 코마사 면 양말이에요.' },
  },
  bag: {
    emoji: 'handbag',
    background: 'lilac',
    priceKrw: 59_000,
    stock: 0,
    name: { en: 'Mini shoulder bag', ko: '미니 숄더백' },
    description: { en: 'Fits a phone, a wallet and a lipstick.', ko: '휴대폰, 지갑, 립스틱이 쏙 들어가요.' },
  },
  coat: {
    emoji: 'coat',
    background: 'sand',
    priceKrw: 129_000,
    stock: 12,
    options: [createOption(COLOUR, ['Camel', '카멜'], ['Charcoal', '차콜']), CLOTHING_SIZES],
    name: { en: 'Wool wrap coat', ko: '울 랩 코트' },
    description: {
      en: '80% wool and fully lined, with a tie belt. Dry clean only.',
      ko: '울 80%에 안감이 전체에 들어간 벨트 코트예요. 드라이클리닝해 주세요.',
    },
  },
  scarf: {
    emoji: 'scarf',
    background: 'rose',
    priceKrw: 39_000,
    stock: 19,
    options: [createOption(COLOUR, ['Red', '레드'], ['Oatmeal', '오트밀'])],
    name: { en: 'Cashmere scarf', ko: '캐시미어 머플러' },
    description: { en: '180 × 30 cm, in a gift box.', ko: '180 × 30cm, 선물 상자에 담아 보내 드려요.' },
  },
  boots: {
    emoji: 'womans-boot',
    background: 'lemon',
    priceKrw: 98_000,
    stock: 5,
    options: [createOption(SIZE, ['230', '230'], ['240', '240'], ['250', '250'])],
    name: { en: 'Suede long boots', ko: '스웨이드 롱부츠' },
    description: { en: 'A 5 cm block heel. True to size.', ko: '5cm 블록 굽이고 정사이즈로 나왔어요.' },
  },
  hat: {
    emoji: 'womans-hat',
    background: 'sky',
    priceKrw: 29_000,
    stock: 5,
    name: { en: 'Wide brim hat', ko: '와이드 브림 햇' },
    description: { en: 'Adjustable inside, from 55 to 58 cm.', ko: '안쪽 끈으로 55~58cm까지 조절돼요.' },
  },
  flats: {
    emoji: 'flat-shoe',
    background: 'rose',
    priceKrw: 45_000,
    stock: 26,
    name: { en: 'Cushioned ballet flats', ko: '쿠션 발레리나 플랫' },
    description: { en: 'A padded insole for long days.', ko: '오래 걸어도 편한 쿠션 깔창을 넣었어요.' },
  },
  ribbon: {
    emoji: 'ribbon',
    background: 'mint',
    priceKrw: 9_000,
    stock: 80,
    name: { en: 'Satin ribbon hair clip', ko: '새틴 리본 헤어핀' },
    description: { en: 'Sewn by hand.', ko: '하나하나 손바느질로 만들었어요.' },
  },
  clutch: {
    emoji: 'clutch-bag',
    background: 'sand',
    priceKrw: 68_000,
    stock: 10,
    status: 'draft',
    name: {
      en: 'Spring preview: hand-stitched leather clutch with a detachable chain',
      ko: '봄 신상 선공개 핸드 스티치 소가죽 클러치백 탈부착 체인 스트랩 포함',
    },
    description: { en: 'Arrives next month.', ko: '다음 달 입고 예정이에요.' },
  },
  sunglasses: {
    emoji: 'sunglasses',
    background: 'lemon',
    priceKrw: 35_000,
    stock: 7,
    status: 'hidden',
    name: { en: 'Classic sunglasses', ko: '클래식 선글라스' },
    description: { en: 'UV400 lenses.', ko: 'UV400 렌즈를 사용했어요.' },
  },
} satisfies Record<string, CatalogProduct>;

export type ProductKey = keyof typeof PRODUCT_CATALOG;
