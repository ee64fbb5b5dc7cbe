import { z } from 'zod';
import { nextPageCursorSchema, type FacebookClient } from './facebookClient';
import { PlatformError } from './platformError';
import { appendQuery, ignoredBodySchema } from './platformHttp';
import type { PlatformAccount, PlatformAuthorization } from './socialPlatform';

export const FACEBOOK_PERMISSIONS = [
  'pages_show_list',
  'pages_manage_posts',
  'pages_read_engagement',
  'pages_read_user_content',
  'pages_manage_engagement',
];
const MIN_FOLLOWER_COUNT = 100;
const MAX_PAGE_COUNT = 200;

const tokenSchema = z.object({ access_token: z.string() });
const permissionListSchema = z.object({
  data: z.array(z.object({ permission: z.string(), status: z.string() })),
});
const pageSchema = z.object({
  id: z.string(),
  name: z.string(),
  // Absent when the person's role on the Page grants no token.
  access_token: z.string().default(''),
  tasks: z.array(z.string()).default([]),
  followers_count: z.number().optional(),
});
const pageListSchema = z.object({ data: z.array(pageSchema), paging: nextPageCursorSchema });

function toPlatformAccount(page: z.infer<typeof pageSchema>, userToken: string): PlatformAccount {
  const hasTooFewFollowers = page.followers_count !== undefined && page.followers_count < MIN_FOLLOWER_COUNT;
  return {
    accountId: page.id,
    name: page.name,
    isEligible: page.access_token !== '' && page.tasks.includes('CREATE_CONTENT') && !hasTooFewFollowers,
    tokens: { accessToken: page.access_token, accessTokenExpiresAtMs: null, grantToken: userToken },
  };
}

export function createFacebookAuthorization({ settings, callGraph }: FacebookClient): PlatformAuthorization {
  async function requestUserToken(grant: Record<string, string>): Promise<string> {
    const query = { ...grant, client_id: settings.clientId, client_secret: settings.clientSecret };
    const token = await callGraph(
      { operation: 'token', method: 'GET', path: '/oauth/access_token', query },
      tokenSchema,
    );
    return token.access_token;
  }

  async function assertPermissionsGranted(accessToken: string): Promise<void> {
    const { data } = await callGraph(
      { operation: 'list permissions', method: 'GET', path: '/me/permissions', accessToken },
      permissionListSchema,
    );
    const missingPermissions = FACEBOOK_PERMISSIONS.filter(
      (permission) => !data.some((entry) => entry.permission === permission && entry.status === 'granted'),
    );
    if (missingPermissions.length === 0) return;
    throw new PlatformError('permission_missing', `Grant lacks permissions=${missingPermissions.join(' ')}`);
  }

  async function listPages(accessToken: string): Promise<PlatformAccount[]> {
    const accounts: PlatformAccount[] = [];
    let after: string | null = null;
    do {
      const query: Record<string, string> = {
        fields: 'id,name,access_token,tasks,followers_count',
        ...(after !== null && { after }),
      };
      const { data, paging } = await callGraph(
        { operation: 'list pages', method: 'GET', path: '/me/accounts', query, accessToken },
        pageListSchema,
      );
      accounts.push(...data.map((page) => toPlatformAccount(page, accessToken)));
      after = paging;
    } while (after !== null && accounts.length < MAX_PAGE_COUNT);
    return accounts;
  }

  return {
    getAuthorizationUrl: (state, redirectUri) =>
      appendQuery(settings.authorizationUrl, {
        client_id: settings.clientId,
        redirect_uri: redirectUri,
        scope: FACEBOOK_PERMISSIONS.join(','),
        state,
        // Without it, the dialog never asks again for a permission that was once declined.
        auth_type: 'rerequest',
      }),

    async authorize(code, redirectUri) {
      const shortLivedToken = await requestUserToken({ code, redirect_uri: redirectUri });
      // Only Page tokens that come from a long-lived user token have no expiry.
      const userToken = await requestUserToken({
        grant_type: 'fb_exchange_token',
        fb_exchange_token: shortLivedToken,
      });
      await assertPermissionsGranted(userToken);
      return listPages(userToken);
    },

    refreshTokens: () =>
      Promise.reject(
        new PlatformError('token_expired', 'Facebook invalidated a Page token, which has no refresh'),
      ),

    async revokeTokens({ grantToken }) {
      await callGraph(
        { operation: 'revoke', method: 'DELETE', path: '/me/permissions', accessToken: grantToken },
        ignoredBodySchema,
      );
    },
  };
}
