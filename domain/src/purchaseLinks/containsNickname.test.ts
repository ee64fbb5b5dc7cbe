import { expect, it } from 'vitest';
import { containsNickname } from './containsNickname';

it.each([
  ['MiniShop', 'minishop'],
  ['링크 주세요 mini shop!', 'Mini Shop'],
  ['ｍｉｎｉｓｈｏｐ', 'minishop'],
  ['미니 샵'.normalize('NFD'), '미니샵'],
])('finds in %j the nickname %j', (textBody, nickname) => {
  expect(containsNickname(textBody, nickname)).toBe(true);
});

it.each([
  ['mini', 'minishop'],
  ['miniXshop', 'mini.shop'],
  ['anything', ' '],
])('does not find in %j the nickname %j', (textBody, nickname) => {
  expect(containsNickname(textBody, nickname)).toBe(false);
});
