import { formatPriceRange, type PublicProduct } from '@dangol/domain';
import { showCheckoutSoldOut } from '../checkout';
import { getElement, setText } from '../dom';

export function renderPinnedProduct(card: HTMLElement, product: PublicProduct | null): void {
  card.hidden = product === null;
  if (!product) return;
  const image = getElement<HTMLImageElement>(card, 'img');
  image.hidden = product.imageUrl === null;
  if (product.imageUrl && image.getAttribute('src') !== product.imageUrl) image.src = product.imageUrl;
  setText(getElement(card, '[data-pinned-name]'), product.name);
  setText(getElement(card, '[data-pinned-price]'), formatPriceRange(product));

  const buyButton = getElement(card, '[data-pinned-buy]');
  const hasJustSoldOut = product.isSoldOut && !buyButton.hidden;
  if (hasJustSoldOut) showCheckoutSoldOut(product.id);
  buyButton.dataset.sheet = `/checkout/${product.id}`;
  buyButton.hidden = product.isSoldOut;
  getElement(card, '[data-pinned-sold-out]').hidden = !product.isSoldOut;
}
