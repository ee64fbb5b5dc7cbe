/** @jsxImportSource hono/jsx */
import type { IdentityProviderName } from '@dangol/domain';
import { raw } from 'hono/html';
import type { Child } from 'hono/jsx';
import { TEST_ACCOUNTS } from './testAccounts';

const PROVIDER_LABELS: Record<IdentityProviderName, string> = { google: 'Google', apple: 'Apple' };

const STYLE_SHEET = `
  * { box-sizing: border-box; font: inherit; }
  body { margin: 0; padding: 32px 16px; background: #F7F8FC; color: #111827; font: 15px/1.5 system-ui, sans-serif; }
  main { max-width: 400px; margin: 0 auto; }
  h1 { margin: 12px 0 4px; font-size: 24px; font-weight: 700; }
  h2 { margin: 24px 0 8px; font-weight: 600; }
  p, small { margin: 0 0 20px; color: #6B7280; }
  small { display: block; margin: 0; font-size: 13px; }
  b { font-weight: 600; }
  mark { padding: 4px 10px; border-radius: 99px; background: #FEF3C7; color: #92400E; font-size: 12px; font-weight: 600; }
  button, input { width: 100%; min-height: 44px; margin-bottom: 10px; padding: 10px 14px; border: 1px solid #E5E7EB; border-radius: 12px; background: #FFF; color: inherit; }
  button { cursor: pointer; }
  .account { display: flex; gap: 12px; align-items: center; text-align: left; }
  .account:hover { border-color: #1E2B6B; }
  .avatar { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 50%; background: #EEF1FF; color: #1E2B6B; font-weight: 700; }
  .primary { border: 0; background: #1E2B6B; color: #FFF; font-weight: 600; }
  .plain { border: 0; background: none; color: #5B4FE0; font-weight: 600; }`;

function renderPage(content: Child): string {
  const document = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Local identity provider</title>
        <style>{raw(STYLE_SHEET)}</style>
      </head>
      <body>
        <main>{content}</main>
      </body>
    </html>
  );
  return `<!doctype html>${String(document)}`;
}

/** Each form posts back to the page's own address, which carries the authorization request. */
export function renderAccountChooser(provider: IdentityProviderName): string {
  return renderPage(
    <>
      <mark>Local stand-in for {PROVIDER_LABELS[provider]}</mark>
      <h1>Choose an account</h1>
      <p>to continue to Dangol</p>
      {Object.values(TEST_ACCOUNTS).map(({ displayName, verifiedEmail, description }) => (
        <form method="post">
          <input type="hidden" name="name" value={displayName} />
          <button class="account" name="email" value={verifiedEmail}>
            <span class="avatar">{displayName.charAt(0)}</span>
            <span>
              <b>{displayName}</b> · {description}
              <small>{verifiedEmail}</small>
            </span>
          </button>
        </form>
      ))}
      <h2>Another account</h2>
      <form method="post">
        <input name="name" aria-label="Name" placeholder="Name" required />
        <input name="email" type="email" aria-label="E-mail" placeholder="E-mail" required />
        <button class="primary">Continue</button>
      </form>
      <form method="post">
        <button class="plain">Cancel</button>
      </form>
    </>,
  );
}

/** The page behind `response_mode=form_post`. */
export function renderFormPost(redirectUri: string, fields: Record<string, string>): string {
  return renderPage(
    <form method="post" action={redirectUri}>
      {Object.entries(fields).map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
      <script>{raw('document.forms[0].submit();')}</script>
    </form>,
  );
}

const APP_RETURN_SCRIPT = `
  const appReturnUrl = document.querySelector('a').href;
  if (window.opener) {
    window.opener.postMessage({ appReturnUrl }, '*');
    window.close();
  } else {
    window.location.replace(appReturnUrl);
  }`;

/** A desktop browser cannot follow the app's scheme, so a pop-up hands the address to the preview that opened it. */
export function renderAppReturn(appReturnUrl: string): string {
  return renderPage(
    <>
      <a href={appReturnUrl}>Return to Dangol</a>
      <script>{raw(APP_RETURN_SCRIPT)}</script>
    </>,
  );
}
