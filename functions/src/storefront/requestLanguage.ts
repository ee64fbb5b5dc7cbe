import { DAY_MS, LANGUAGES, SECOND_MS, type Language } from '@dangol/domain';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { getCookie, setCookie } from 'hono/cookie';

const LANGUAGE_COOKIE_NAME = 'dangol_language';

function findLanguage(languageTag: string | undefined): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag?.toLowerCase().split('-')[0]);
}

/** The buyer's explicit choice, else their browser's preference, else `defaultLanguage`. */
export function getRequestLanguage(route: Context, defaultLanguage: Language): Language {
  const browserLanguage = accepts(route, {
    header: 'Accept-Language',
    supports: [...LANGUAGES],
    default: defaultLanguage,
    match: (preferences) => preferences.find(({ type }) => findLanguage(type))?.type ?? defaultLanguage,
  });
  return (
    findLanguage(route.req.query('lang')) ??
    findLanguage(getCookie(route, LANGUAGE_COOKIE_NAME)) ??
    findLanguage(browserLanguage) ??
    defaultLanguage
  );
}

/** Remembers a `?lang=` choice for later requests. */
export function saveLanguageChoice(route: Context): void {
  const language = findLanguage(route.req.query('lang'));
  if (!language) return;
  setCookie(route, LANGUAGE_COOKIE_NAME, language, { sameSite: 'Lax', maxAge: (365 * DAY_MS) / SECOND_MS });
}
