/** @jsxImportSource hono/jsx */
import { raw } from 'hono/html';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { getAssetUrl } from '../assets';
import { getBrandPalette } from '../brandPalette';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { useView } from './viewContext';

export interface DocumentProps {
  /** Omitted on the main page, whose title is the store's name. */
  title?: string;
  description?: string;
  imageUrl?: string | null;
}

/** The tags from which messengers build a link preview. */
const LinkPreview: FC<DocumentProps> = ({ title, description, imageUrl }) => {
  const { site, strings } = useView();
  if (!site) return null;
  const { store } = site;
  const summary = description ?? strings.common.description(store.name);
  const previewImageUrl = imageUrl ?? store.logo_url;
  return (
    <>
      <meta name="description" content={summary} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={store.name} />
      <meta property="og:title" content={title ?? store.name} />
      <meta property="og:description" content={summary} />
      {previewImageUrl && <meta property="og:image" content={previewImageUrl} />}
      <link rel="canonical" href={`${site.storeUrl}${site.path}`} />
    </>
  );
};

/** The one bottom sheet. browser/sheet.ts fills it with a server-rendered fragment. */
const Sheet: FC = () => {
  const { strings } = useView();
  return (
    <dialog id="sheet" class="sheet" aria-labelledby="sheet-title">
      <button
        type="button"
        class="icon-button sheet-close"
        data-close-sheet
        aria-label={strings.common.close}
      >
        <Icon name="close" />
      </button>
      <div id="sheet-content" tabindex={-1} />
      <template id="sheet-loading">
        <div class="sheet-skeleton" role="status">
          <span id="sheet-title" class="visually-hidden">
            {strings.common.loading}
          </span>
          <span class="skeleton" />
          <span class="skeleton" />
          <span class="skeleton" />
        </div>
      </template>
      <template id="sheet-error">
        <div id="sheet-title">
          <Notice icon="alert" title={strings.notice.errorTitle} message={strings.errors.network}>
            <button type="button" class="button" data-reload-sheet>
              {strings.common.retry}
            </button>
          </Notice>
        </div>
      </template>
    </dialog>
  );
};

export const Document: FC<PropsWithChildren<DocumentProps>> = ({ children, ...preview }) => {
  const { language, strings, styleNonce, functionPath, site } = useView();
  const { brand, onBrand, brandText, brandTint } = getBrandPalette(site?.store.brand_color);
  return (
    <>
      {raw('<!doctype html>')}
      <html lang={language}>
        <head>
          <meta charset="utf-8" />
          <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
          />
          <meta name="theme-color" content={brand} />
          <title>{[preview.title, site?.store.name].filter(Boolean).join(' · ')}</title>
          <LinkPreview {...preview} />
          <link rel="icon" href={site?.store.logo_url ?? 'data:,'} />
          <link rel="stylesheet" href={getAssetUrl(functionPath, 'styles.css')} />
          <style nonce={styleNonce}>
            {`:root{--brand:${brand};--on-brand:${onBrand};--brand-text:${brandText};--brand-tint:${brandTint}}`}
          </style>
          {site && <script type="module" src={getAssetUrl(functionPath, 'store.js')} />}
        </head>
        <body
          data-base-path={site?.basePath}
          data-errors={JSON.stringify(strings.errors)}
          data-copied={strings.common.copied}
        >
          <noscript class="banner">{strings.common.needsScript}</noscript>
          {children}
          {site && <Sheet />}
        </body>
      </html>
    </>
  );
};
