import { describe, expect, it } from 'vitest';
import { maskName } from './buyerInput';

describe('maskName', () => {
  it.each([
    ['김민지', '김*지'],
    ['김민지'.normalize('NFD'), '김*지'],
    ['이솔', '이*'],
    ['남궁민수', '남**수'],
    ['Sora Kim', 'S***m'],
  ])('masks %s as %s', (name, expectedName) => {
    expect(maskName(name)).toBe(expectedName);
  });
});
