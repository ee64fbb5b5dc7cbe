import { isHexColor } from '@dangol/domain';

const DEFAULT_BRAND_COLOR = '#1E2B6B';
const WHITE = '#ffffff';
const BLACK = '#000000';
const PAGE_BACKGROUND = '#f7f8fc';
const MIN_TEXT_CONTRAST = 4.5;
const MIN_TINT_SOURCE_CONTRAST = 2.5;

interface BrandPalette {
  brand: string;
  /** Text on `brand`. */
  onBrand: string;
  /** The brand colour as text on a card, the page or `brandTint`. */
  brandText: string;
  brandTint: string;
}

function getChannels(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

/** Moves every channel of `color` toward `targetChannel` by `fraction`. */
function mixColor(color: string, targetChannel: 0 | 255, fraction: number): string {
  const channels = getChannels(color).map((channel) =>
    Math.round(channel + (targetChannel - channel) * fraction),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function getRelativeLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = getChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map((color) => getRelativeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function darkenColor(color: string, backgrounds: string[], minContrast: number): string {
  const isDarkEnough = backgrounds.every((background) => getContrastRatio(color, background) >= minContrast);
  return isDarkEnough ? color : darkenColor(mixColor(color, 0, 0.05), backgrounds, minContrast);
}

/** Derives colours that keep text readable, whichever colour the seller chose. */
export function getBrandPalette(brandColor = DEFAULT_BRAND_COLOR): BrandPalette {
  // The value is written into a style element.
  const brand = isHexColor(brandColor) ? brandColor : DEFAULT_BRAND_COLOR;
  // The tint of a very pale colour would be white, so that colour is darkened first.
  const brandTint = mixColor(darkenColor(brand, [WHITE], MIN_TINT_SOURCE_CONTRAST), 255, 0.9);
  const brandText = darkenColor(brand, [brandTint, PAGE_BACKGROUND], MIN_TEXT_CONTRAST);
  const onBrand = getContrastRatio(brand, WHITE) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
  return { brand, onBrand, brandText, brandTint };
}
