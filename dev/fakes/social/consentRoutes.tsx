/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import { raw } from 'hono/html';
import { DEV_SOCIAL_CLIENT } from './devSocialClient';
import type { FakePlatformState } from './fakePlatformState';

const STYLE_SHEET = `
  body { max-width: 400px; margin: 32px auto; padding: 0 16px; background: #F7F8FC; font: 15px/1.5 system-ui, sans-serif; }
  mark { padding: 4px 10px; border-radius: 99px; background: #FEF3C7; color: #92400E; font-size: 12px; }
  li { color: #374151; overflow-wrap: anywhere; }
  button { width: 100%; min-height: 44px; margin-top: 10px; border: 1px solid #E5E7EB; border-radius: 12px; background: #FFF; font: inherit; cursor: pointer; }
  button[value=approve] { background: #1E2B6B; color: #FFF; }`;

function parseScopes(scopeText = ''): string[] {
  return scopeText.split(/[ ,]/);
}

function renderConsentPage(platformName: string, scopes: string[]): string {
  const page = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{platformName} consent</title>
        <style>{raw(STYLE_SHEET)}</style>
      </head>
      <body>
        <mark>Local stand-in for {platformName}</mark>
        <h1>Dangol asks for access</h1>
        <ul>
          {scopes.map((scope) => (
            <li>{scope}</li>
          ))}
        </ul>
        <form method="post">
          <button name="decision" value="approve">
            Allow all
          </button>
          <button name="decision" value="partial">
            Allow only some
          </button>
          <button name="decision" value="deny">
            Deny
          </button>
        </form>
      </body>
    </html>
  );
  return `<!doctype html>${String(page)}`;
}

/** The authorization endpoint. Its form posts back to the page's own address, which carries the request. */
export function createConsentRoutes(platformName: string, state: FakePlatformState): Hono {
  return new Hono()
    .use(async (route, next) =>
      route.req.query('client_id') === DEV_SOCIAL_CLIENT.clientId
        ? next()
        : route.text('Unknown client_id', 400),
    )
    .get('/', (route) => route.html(renderConsentPage(platformName, parseScopes(route.req.query('scope')))))
    .post('/', async (route) => {
      const { redirect_uri: redirectUri = '', state: oauthState = '', scope } = route.req.query();
      const { decision } = await route.req.parseBody();
      const grantedScopes = decision === 'partial' ? parseScopes(scope).slice(0, -1) : parseScopes(scope);
      const result: Record<string, string> =
        decision === 'deny'
          ? { error: 'access_denied' }
          : { code: state.issueAuthorizationCode(redirectUri, grantedScopes) };
      return route.redirect(
        `${redirectUri}?${new URLSearchParams({ ...result, state: oauthState }).toString()}`,
        303,
      );
    });
}
