import { describe, expect, it } from 'vitest';
import { parseHostname } from './hostname';

describe('parseHostname', () => {
  it.each([
    ['shop.example.com', 'shop.example.com'],
    [' https://Shop.Example.com/ ', 'shop.example.com'],
    ['example.co.kr.', 'example.co.kr'],
    ['미니샵.한국', '미니샵.한국'],
  ])('reads %j as %s', (addressText, expectedHostname) => {
    expect(parseHostname(addressText)).toBe(expectedHostname);
  });

  it.each([
    '',
    'localhost',
    '192.0.2.1',
    'example.com/shop',
    'example.com:8080',
    '-shop.example.com',
    '*.example.com',
    'shop..example.com',
    `${'a'.repeat(64)}.com`,
    `${'label.'.repeat(42)}com`,
  ])('refuses %j', (addressText) => {
    expect(parseHostname(addressText)).toBeNull();
  });
});
