import type { ShippingAddress } from '@dangol/domain';
import { pickCyclically } from './seedContext';

export interface Customer {
  name: string;
  /** E.164. */
  phoneNumber: string;
  address: ShippingAddress;
}

export const CUSTOMER_NAMES = [
  'Sora Kim',
  '박지우',
  'Hana Seo',
  '김민지',
  '이서연',
  'Yuna Choi',
  '정하윤',
  '최수빈',
  'Emma Park',
  '강다은',
  '윤채원',
  '장예린',
  'Jiwoo Han',
  '임소희',
  '오지민',
  '신유진',
  'Grace Lee',
  '권나연',
  '황보은서',
  '송가영',
  '안혜진',
  'Mia Jung',
  '류시은',
  '전보라',
];

const STREET_ADDRESSES = [
  { postalCode: '06236', addressLine: '서울특별시 강남구 단골로 12' },
  { postalCode: '04050', addressLine: '서울특별시 마포구 꽃담길 45' },
  { postalCode: '13529', addressLine: '경기도 성남시 분당구 별빛로 230' },
  { postalCode: '48094', addressLine: '부산광역시 해운대구 물결로 7' },
  { postalCode: '63122', addressLine: '제주특별자치도 제주시 돌담길 18' },
];

/** Returns the same fictional customer for the same index, each with a distinct phone number. */
export function getCustomer(customerIndex: number): Customer {
  const name = pickCyclically(CUSTOMER_NAMES, customerIndex);
  return {
    name,
    phoneNumber: `+8210${23_456_789 + customerIndex * 1_237}`,
    address: {
      recipientName: name,
      ...pickCyclically(STREET_ADDRESSES, customerIndex),
      detailLine: `${101 + (customerIndex % 9)}동 ${(customerIndex % 15) + 1}02호`,
    },
  };
}
