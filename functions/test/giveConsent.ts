import type { SocialChatKind } from '@dangol/domain';
import type { FixtureUser } from '../../dev/fixtures/storeFixtures';
import type { TestServer } from './createTestServer';

type Decision = 'approve' | 'partial' | 'deny';

/** Submits the fake platform's consent page, and returns the callback address that it redirects to. */
export async function submitConsentPage(authorizationUrl: string, decision: Decision): Promise<URL> {
  const response = await fetch(authorizationUrl, {
    method: 'POST',
    body: new URLSearchParams({ decision }),
    redirect: 'manual',
  });
  return new URL(response.headers.get('location')!);
}

/** Returns the parameters with which the callback sends the browser back to the app. */
export async function followCallback(server: TestServer, callbackUrl: URL): Promise<Record<string, string>> {
  const response = await server.webhookApp.request(`/channels/callback${callbackUrl.search}`);
  return Object.fromEntries(new URL(response.headers.get('location')!).searchParams);
}

/** Does what the seller's browser does between `startChannelConnection` and `completeChannelConnection`. */
export async function giveConsent(
  server: TestServer,
  owner: FixtureUser,
  kind: SocialChatKind,
  decision: Decision = 'approve',
) {
  const { authorizationUrl } = await server.callAction(owner, 'startChannelConnection', { kind });
  const { code = '', error } = await followCallback(
    server,
    await submitConsentPage(authorizationUrl, decision),
  );
  return { connectionCode: code, error };
}
