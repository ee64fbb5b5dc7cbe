/** @jsxImportSource hono/jsx */
import { formatPriceRange, isLowStock, toPublicProduct, type Product } from '@dangol/domain';
import type { FC } from 'hono/jsx';
import { EmptyCard } from './Notice';
import { Picture } from './Picture';
import { useSite, useView } from './viewContext';

export const Price: FC<{ product: Product }> = ({ product }) => (
  <strong class="price">{formatPriceRange(toPublicProduct(product))}</strong>
);

export const LowStockPill: FC<{ product: Product }> = ({ product }) =>
  isLowStock(product) ? (
    <span class="pill pill-danger">{useView().strings.product.stockLeft(product.stock)}</span>
  ) : null;

export const BuyButton: FC<{ product: Product; label: string; class: string }> = ({
  product,
  label,
  ...props
}) => {
  const isSoldOut = product.status === 'sold_out';
  const text = isSoldOut ? useView().strings.common.soldOut : label;
  return (
    <button
      type="button"
      class={props.class}
      data-sheet={`/checkout/${product.id}`}
      disabled={isSoldOut}
      aria-label={`${text}: ${product.name}`}
    >
      {text}
    </button>
  );
};

export const ProductGrid: FC<{ products: Product[] }> = ({ products }) => {
  const { strings } = useView();
  const { basePath } = useSite();
  if (products.length === 0) return <EmptyCard icon="bag" message={strings.main.productsEmpty} />;
  return (
    <ul class="product-grid">
      {products.map((product) => (
        <li>
          <a class="product-card" href={`${basePath}/products/${product.id}`}>
            <Picture url={product.images[0]} shape="square">
              {product.status === 'sold_out' && (
                <span class="picture-veil">
                  <span class="pill">{strings.common.soldOut}</span>
                </span>
              )}
              <LowStockPill product={product} />
            </Picture>
            <span class="two-lines">{product.name}</span>
            <Price product={product} />
          </a>
        </li>
      ))}
    </ul>
  );
};

/** The products of a video, each of which can be ordered without leaving it. */
export const ProductRows: FC<{
  items: { product: Product; number?: number }[];
  pinnedId?: string | null;
}> = ({ items, pinnedId }) => {
  const { strings } = useView();
  const { basePath } = useSite();
  if (items.length === 0) return <EmptyCard icon="bag" message={strings.live.featuredEmpty} />;
  return (
    <ul class="card divided">
      {items.map(({ product, number }) => (
        <li class="row">
          <a class="row grow" href={`${basePath}/products/${product.id}`}>
            <Picture url={product.images[0]} shape="thumbnail">
              {number && <span class="picture-number">{number}</span>}
            </Picture>
            <span class="column grow">
              {product.id === pinnedId && <span class="eyebrow">{strings.live.pinned}</span>}
              <span class="two-lines">{product.name}</span>
              <span class="price-line">
                <Price product={product} />
                <LowStockPill product={product} />
              </span>
            </span>
          </a>
          <BuyButton product={product} label={strings.common.buy} class="button button-small" />
        </li>
      ))}
    </ul>
  );
};
