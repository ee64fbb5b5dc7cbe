/** @jsxImportSource hono/jsx */
import { formatPriceRange, toPublicProduct, type Product, type ShortClip } from '@dangol/domain';
import type { FC } from 'hono/jsx';
import { Fact } from '../components/OrderParts';
import { Picture } from '../components/Picture';
import { BuyButton, LowStockPill, Price, ProductGrid, ProductRows } from '../components/Products';
import { ShareButton } from '../components/ShareButton';
import { StoreLayout } from '../components/StoreLayout';
import { useSite, useView } from '../components/viewContext';
import { VideoPlayer } from '../components/VideoPlayer';
import type { ProductPage } from '../publicCatalog';

export const ProductListPage: FC<ProductPage> = ({ products, hasMore }) => {
  const { main } = useView().strings;
  return (
    <StoreLayout title={main.allProducts}>
      <section class="section">
        <h1>{main.allProducts}</h1>
        <ProductGrid products={products} />
        {hasMore && (
          <a class="button button-tint" href={`?after=${products.at(-1)?.id}`}>
            {main.moreProducts}
          </a>
        )}
      </section>
    </StoreLayout>
  );
};

const Gallery: FC<{ imageUrls: string[] }> = ({ imageUrls }) => (
  <div class="gallery full-width" role="group" aria-label={useView().strings.product.photos} tabindex={0}>
    {imageUrls.length === 0 && <Picture url={null} shape="square" />}
    {imageUrls.map((imageUrl, index) => (
      <Picture url={imageUrl} shape="square">
        {imageUrls.length > 1 && (
          <span class="pill pill-dark">
            {index + 1} / {imageUrls.length}
          </span>
        )}
      </Picture>
    ))}
  </div>
);

export const ProductDetailPage: FC<{ product: Product }> = ({ product }) => {
  const strings = useView().strings.product;
  const { store } = useSite();
  return (
    <StoreLayout
      title={product.name}
      description={formatPriceRange(toPublicProduct(product))}
      imageUrl={product.images[0]}
    >
      <Gallery imageUrls={product.images} />
      <section class="section">
        <div class="column product-heading">
          <h1>{product.name}</h1>
          <p class="price-line">
            <Price product={product} />
            <LowStockPill product={product} />
          </p>
        </div>
        {(product.description || product.options.length > 0) && (
          <div class="card stack">
            <h2>{strings.details}</h2>
            {product.description && <p class="description">{product.description}</p>}
            {product.options.length > 0 && (
              <dl class="facts">
                {product.options.map((option) => (
                  <Fact label={option.name}>{option.values.join(', ')}</Fact>
                ))}
              </dl>
            )}
          </div>
        )}
        <div class="card stack">
          <h2>{strings.returnsTitle}</h2>
          <p class="muted">
            {strings.paymentNote(store.payment_deadline_hours)} {strings.returnsNote}
          </p>
        </div>
      </section>
      <div class="buy-bar row">
        <ShareButton class="button button-tint button-square" />
        <BuyButton product={product} label={strings.buyNow} class="button grow" />
      </div>
    </StoreLayout>
  );
};

export const ClipPage: FC<{ clip: ShortClip; products: Product[] }> = ({ clip, products }) => {
  const { strings } = useView();
  const posterUrl = clip.thumb_url ?? products[0]?.images[0] ?? null;
  return (
    <StoreLayout title={clip.title} imageUrl={posterUrl}>
      <VideoPlayer
        url={clip.video_url}
        posterUrl={posterUrl}
        title={clip.title}
        caption={strings.main.plays(clip.views)}
        clipId={clip.id}
      />
      {products.length > 0 && (
        <section class="section">
          <h2>{strings.product.inVideo}</h2>
          <ProductRows items={products.map((product) => ({ product }))} />
        </section>
      )}
    </StoreLayout>
  );
};
