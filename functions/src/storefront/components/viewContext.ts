import type { Language, Store } from '@dangol/domain';
import { createContext, useContext } from 'hono/jsx';
import type { Strings } from '../locales/en';

/** What every component of one response shares. */
export interface View {
  language: Language;
  strings: Strings;
  nowMs: number;
  /** The content security policy's nonce for the style element that holds the brand colours. */
  styleNonce: string;
  functionPath: string;
  /** Null on the page for an unknown address. */
  site: ViewSite | null;
}

export interface ViewSite {
  store: Store;
  basePath: string;
  /** The store's preferred address, for links that leave the page. */
  storeUrl: string;
  path: string;
}

export const ViewContext = createContext<View | null>(null);

export function useView(): View {
  const view = useContext(ViewContext);
  if (!view) throw new Error('useView was called outside ViewContext.Provider');
  return view;
}

export function useSite(): ViewSite {
  const { site } = useView();
  if (!site) throw new Error('useSite was called on a page without a store');
  return site;
}
