import { SECOND_MS } from '@dangol/domain';
import { z } from 'zod';
import { isPlatformError, PlatformError } from './platformError';
import { appendQuery, ignoredBodySchema } from './platformHttp';
import type { PlatformAuthorization } from './socialPlatform';
import type { YouTubeClient } from './youtubeClient';

export const YOUTUBE_SCOPE = 'https://www.googleapis.com/auth/youtube.force-ssl';

const tokenSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
  refresh_token: z.string().optional(),
  scope: z.string().default(''),
});

// `items` is absent for a Google account without a channel.
const channelListSchema = z.object({
  items: z.array(z.object({ id: z.string(), snippet: z.object({ title: z.string() }) })).default([]),
});

export function createYouTubeAuthorization(client: YouTubeClient): PlatformAuthorization {
  const { settings, sendRequest, callApi } = client;

  function requestToken(grant: Record<string, string>): Promise<z.infer<typeof tokenSchema>> {
    const body = new URLSearchParams({
      ...grant,
      client_id: settings.clientId,
      client_secret: settings.clientSecret,
    });
    return sendRequest(
      { operation: 'token', method: 'POST', url: `${settings.oauthUrl}/token`, body },
      tokenSchema,
    );
  }

  /** Google's own consent screen chooses among the person's channels, so a grant covers one. */
  async function findChannel(
    accessToken: string,
  ): Promise<{ id: string; snippet: { title: string } } | undefined> {
    const query = { part: 'snippet', mine: 'true' };
    const { items } = await callApi(
      accessToken,
      { method: 'GET', path: '/channels', query },
      channelListSchema,
    );
    return items[0];
  }

  /** No field says whether live streaming is enabled, but listing broadcasts fails when it is not. */
  async function canBroadcast(accessToken: string): Promise<boolean> {
    const query = { part: 'id', mine: 'true', maxResults: '1' };
    try {
      await callApi(accessToken, { method: 'GET', path: '/liveBroadcasts', query }, ignoredBodySchema);
      return true;
    } catch (error) {
      if (isPlatformError(error, 'account_ineligible')) return false;
      throw error;
    }
  }

  return {
    getAuthorizationUrl: (state, redirectUri) =>
      appendQuery(settings.authorizationUrl, {
        client_id: settings.clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        scope: YOUTUBE_SCOPE,
        state,
        // Without both, a second consent returns no refresh token.
        access_type: 'offline',
        prompt: 'consent select_account',
      }),

    async authorize(code, redirectUri, nowMs) {
      const token = await requestToken({ grant_type: 'authorization_code', code, redirect_uri: redirectUri });
      if (!token.scope.split(' ').includes(YOUTUBE_SCOPE) || !token.refresh_token) {
        throw new PlatformError('permission_missing', `Grant lacks offline access to scope=${YOUTUBE_SCOPE}`);
      }
      const channel = await findChannel(token.access_token);
      if (!channel) return [];
      const tokens = {
        accessToken: token.access_token,
        accessTokenExpiresAtMs: nowMs + token.expires_in * SECOND_MS,
        grantToken: token.refresh_token,
      };
      const isEligible = await canBroadcast(token.access_token);
      return [{ accountId: channel.id, name: channel.snippet.title, isEligible, tokens }];
    },

    async readAccountName({ accessToken }) {
      return (await findChannel(accessToken))?.snippet.title ?? null;
    },

    async refreshTokens({ grantToken }, nowMs) {
      const token = await requestToken({ grant_type: 'refresh_token', refresh_token: grantToken });
      return {
        accessToken: token.access_token,
        accessTokenExpiresAtMs: nowMs + token.expires_in * SECOND_MS,
        grantToken: token.refresh_token ?? grantToken,
      };
    },

    async revokeTokens({ grantToken }) {
      const body = new URLSearchParams({ token: grantToken });
      await sendRequest(
        { operation: 'revoke', method: 'POST', url: `${settings.oauthUrl}/revoke`, body },
        ignoredBodySchema,
      );
    },
  };
}
