/** @jsxImportSource hono/jsx */
import type { Language } from '@dangol/domain';
import type { Context } from 'hono';
import type { Child } from 'hono/jsx';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { createRandomToken } from '../core/identifiers';
import { getStoreUrl } from '../core/publicUrls';
import type { ServerContext } from '../core/serverContext';
import { ViewContext, type View } from './components/viewContext';
import { en, type Strings } from './locales/en';
import { ko } from './locales/ko';
import { getRequestLanguage, saveLanguageChoice } from './requestLanguage';
import { getFunctionPath, type StoreRoute, type StoreSite } from './storeSite';

const STRINGS: Record<Language, Strings> = { en, ko };

export function getRouteStrings(route: StoreRoute): Strings {
  return STRINGS[getRequestLanguage(route, route.env.store.language)];
}

function createContentSecurityPolicy(context: ServerContext, styleNonce: string): string {
  // Media and the video relay are on hosts of the operator's choice, so only their scheme is fixed.
  const scheme = new URL(context.settings.storefrontUrl).protocol;
  return [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' 'nonce-${styleNonce}'`,
    `img-src ${scheme} data:`,
    `media-src ${scheme} blob:`,
    `connect-src ${scheme}`,
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Renders a page or a sheet fragment in the buyer's language. `site` is null when no store is known. */
export function renderView(
  context: ServerContext,
  route: Context,
  site: StoreSite | null,
  content: Child,
  status: ContentfulStatusCode = 200,
): Response | Promise<Response> {
  const language = getRequestLanguage(route, site?.store.language ?? 'ko');
  const view: View = {
    language,
    strings: STRINGS[language],
    nowMs: context.clock.getNowMs(),
    styleNonce: createRandomToken(),
    functionPath: getFunctionPath(context, new URL(route.req.url)),
    site: site && { ...site, storeUrl: getStoreUrl(context, site.store) },
  };
  saveLanguageChoice(route);
  return route.html(<ViewContext.Provider value={view}>{content}</ViewContext.Provider>, status, {
    'content-security-policy': createContentSecurityPolicy(context, view.styleNonce),
    // Pages hold a member's address and orders, and current stock.
    'cache-control': 'no-store',
  });
}
