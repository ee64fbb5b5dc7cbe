import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getBrandPalette, getContrastRatio } from './brandPalette';

const colorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);

describe('getContrastRatio', () => {
  it('matches the WCAG ratio of a known pair', () => {
    expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
  });
});

describe('getBrandPalette', () => {
  it('keeps every text colour readable for any brand colour', () => {
    fc.assert(
      fc.property(colorArbitrary, (color) => {
        const { brand, onBrand, brandText, brandTint } = getBrandPalette(color);

        expect(getContrastRatio(onBrand, brand)).toBeGreaterThanOrEqual(4.5);
        expect(getContrastRatio(brandText, brandTint)).toBeGreaterThanOrEqual(4.5);
        expect(getContrastRatio(brandText, '#ffffff')).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 7, numRuns: 2000 },
    );
  });

  it('replaces a value that is not a colour', () => {
    expect(getBrandPalette('red}body{display:none')).toEqual(getBrandPalette());
  });
});
