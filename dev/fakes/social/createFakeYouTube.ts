import { Hono } from 'hono';
import { YOUTUBE_SCOPE } from '../../../functions/src/adapters/social/youtubeAccounts';
import { createConsentRoutes } from './consentRoutes';
import { isDevSocialClient } from './devSocialClient';
import {
  createFakePlatformState,
  waitForAbort,
  type FakePlatform,
  type FakePlatformState,
} from './fakePlatformState';
import { createYouTubeApiRoutes } from './youtubeApiRoutes';

function createOAuthRoutes(state: FakePlatformState): Hono {
  return new Hono()
    .use(async (route, next) => (state.fault === 'outage' ? route.text('Service Unavailable', 503) : next()))
    .post('/token', async (route) => {
      const form = await route.req.parseBody<Record<string, string>>();
      if (!isDevSocialClient(form)) return route.json({ error: 'invalid_client' }, 401);
      const isRefresh = form.grant_type === 'refresh_token';
      const grant = isRefresh
        ? state.findGrant(form.refresh_token, 'refresh')
        : state.redeemAuthorizationCode(form.code, form.redirect_uri);
      if (!grant) {
        return route.json(
          { error: 'invalid_grant', error_description: 'Token has been expired or revoked.' },
          400,
        );
      }
      return route.json({
        access_token: state.issueToken('ya29.', grant, 'access'),
        expires_in: 3599,
        scope: grant.scopes.join(' '),
        token_type: 'Bearer',
        ...(!isRefresh && { refresh_token: state.issueToken('1//', grant, 'refresh') }),
      });
    })
    .post('/revoke', async (route) => {
      const { token } = await route.req.parseBody<Record<string, string>>();
      const grant = state.findGrant(token, 'refresh');
      if (!grant) return route.json({ error: 'invalid_token' }, 400);
      grant.isRevoked = true;
      return route.json({});
    });
}

export function createFakeYouTube(): { routes: Hono; platform: FakePlatform } {
  const state = createFakePlatformState({ id: 'UCminishop', name: 'Mini Shop TV', isEligible: true }, [
    YOUTUBE_SCOPE,
  ]);
  const routes = new Hono()
    .route('/authorize', createConsentRoutes('YouTube', state))
    .use(async (route, next) => {
      if (state.fault !== 'stall') return next();
      await waitForAbort(route.req.raw);
      return route.body(null, 504);
    })
    .route('/oauth', createOAuthRoutes(state))
    .route('/v3', createYouTubeApiRoutes(state));
  return { routes, platform: state };
}
