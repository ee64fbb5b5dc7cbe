import { findNextProduct } from './findNextProduct';

const coat = { id: 'coat', status: 'on_sale' } as const;
const bag = { id: 'bag', status: 'sold_out' } as const;
const scarf = { id: 'scarf', status: 'on_sale' } as const;

it('starts with the first product when nothing is pinned', () => {
  expect(findNextProduct([coat, scarf], null)).toBe(coat);
});

it('skips a sold-out product', () => {
  expect(findNextProduct([coat, bag, scarf], coat.id)).toBe(scarf);
});

it('continues from the start after the last product', () => {
  expect(findNextProduct([coat, bag, scarf], scarf.id)).toBe(coat);
});

it('returns nothing when only the pinned product is on sale', () => {
  expect(findNextProduct([coat, bag], coat.id)).toBeUndefined();
});
