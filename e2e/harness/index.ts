import { basename } from 'node:path';
import type { Language } from '@dangol/domain';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { startBackend, type Backend } from '../../dev/backend/startBackend';
import type { FixtureUser } from '../../dev/fixtures/storeFixtures';
import { createIndexChecker } from '../../dev/indexes/indexChecker';
import { seedShop, type SeededShop } from '../../dev/seed/seedShop';
import { createStreamTestSender, type StreamTestSender } from '../../dev/simulator/streamTestSender';
import { captureScreenshots } from './screenshots';

export { expect };

interface OpenAppOptions {
  /** Omitted to open the app signed out. */
  user?: FixtureUser;
  path?: string;
  language?: Language;
  /** Defaults to the test's `page`. */
  page?: Page;
}

export interface HarnessOptions {
  language: Language;
}

interface HarnessFixtures {
  /** This test's own server, Firestore project and fake services. */
  backend: Backend;
  /** Mini Shop with its full history. A test that needs less uses dev/fixtures, which is faster. */
  shop: SeededShop;
  streamTestSender: StreamTestSender;
  openApp: (options?: OpenAppOptions) => Promise<Page>;
  /** Opens a page with its own storage, for a second seller or a buyer. */
  createPhonePage: () => Promise<Page>;
  /** Saves the page as `<test file>-<stateName>.png` at both phone sizes. */
  capture: (stateName: string, options?: { page?: Page; fullPage?: boolean }) => Promise<void>;
  /** Fails the test on an uncaught page error or a query without its index. */
  watchBrowserContext: (browserContext: BrowserContext) => void;
}

export const test = base.extend<HarnessOptions & HarnessFixtures>({
  language: ['en', { option: true }],

  locale: ({ language }, use) => use(language === 'ko' ? 'ko-KR' : 'en-US'),

  backend: async ({}, use) => {
    const backend = await startBackend();
    await use(backend);
    await backend.stop();
  },

  shop: async ({ backend, language }, use) => use(await seedShop(backend, { language })),

  streamTestSender: async ({ backend }, use) => {
    const sender = createStreamTestSender(backend);
    await use(sender);
    await sender.stop();
  },

  // Depends on `backend` so that pages close before their server stops.
  watchBrowserContext: async ({ backend }, use) => {
    const pageErrors: string[] = [];
    const indexChecker = createIndexChecker();
    indexChecker.watchAdminQueries();
    await use((browserContext) => {
      browserContext.on('weberror', (webError) =>
        pageErrors.push(webError.error().stack ?? String(webError.error())),
      );
      browserContext.on('request', (request) => {
        const isFirestoreRequest = new URL(request.url()).port === String(backend.appConfig.firestorePort);
        if (isFirestoreRequest) indexChecker.checkWebRequest(request.postData() ?? '');
      });
    });
    indexChecker.assertNoMissingIndexes();
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  page: async ({ watchBrowserContext, page }, use) => {
    watchBrowserContext(page.context());
    await use(page);
  },

  createPhonePage: async ({ browser, watchBrowserContext }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const page = await (await browser.newContext()).newPage();
      watchBrowserContext(page.context());
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },

  openApp: ({ backend, page: defaultPage, language: defaultLanguage }, use) =>
    use(async ({ user, path = '/', language = defaultLanguage, page = defaultPage } = {}) => {
      const url = new URL(path, process.env.DANGOL_WEB_URL);
      url.searchParams.set('backend', backend.url);
      url.searchParams.set('language', language);
      if (user) url.searchParams.set('token', await backend.createSignInToken(user));
      await page.goto(url.href);
      return page;
    }),

  capture: ({ page: defaultPage, language }, use, testInfo) =>
    use((stateName, { page = defaultPage, fullPage = false } = {}) =>
      captureScreenshots(page, language, `${basename(testInfo.file, '.shots.ts')}-${stateName}`, fullPage),
    ),
});
