import { Hono } from 'hono';
import { FACEBOOK_PERMISSIONS } from '../../../functions/src/adapters/social/facebookAccounts';
import { createConsentRoutes } from './consentRoutes';
import { isDevSocialClient } from './devSocialClient';
import { createFacebookLiveRoutes } from './facebookLiveRoutes';
import { createGraphError, createGraphFaultResponse, toGraphPage } from './facebookResponses';
import {
  createFakePlatformState,
  getBearerToken,
  waitForAbort,
  type FakeGrant,
  type FakePlatform,
  type FakePlatformState,
} from './fakePlatformState';

function createGraphRoutes(state: FakePlatformState): Hono<{ Variables: { grant: FakeGrant } }> {
  return new Hono<{ Variables: { grant: FakeGrant } }>()
    .use(async (route, next) => {
      if (state.fault === 'stall') await waitForAbort(route.req.raw);
      else if (!state.fault) return next();
      return createGraphFaultResponse(state.fault ?? 'outage');
    })
    .get('/oauth/access_token', (route) => {
      const query = route.req.query();
      if (!isDevSocialClient(query))
        return createGraphError({ code: 1, message: 'Error validating client secret.' });
      const grant =
        query.grant_type === 'fb_exchange_token'
          ? state.findGrant(query.fb_exchange_token, 'access')
          : state.redeemAuthorizationCode(query.code, query.redirect_uri);
      if (!grant) return createGraphError({ code: 100, message: 'This authorization code has been used.' });
      return route.json({
        access_token: state.issueToken('EAAU', grant, 'access'),
        token_type: 'bearer',
        expires_in: 5_183_944,
      });
    })
    .use(async (route, next) => {
      const token = getBearerToken(route.req.raw);
      const grant = state.findGrant(token, 'access');
      // The message quotes the token, so that a test notices if a platform's text ever reaches a log.
      if (!grant)
        return createGraphError({
          code: 190,
          error_subcode: 460,
          message: `Error validating access token ${token}`,
        });
      route.set('grant', grant);
      return next();
    })
    .get('/me/permissions', (route) => {
      const data = FACEBOOK_PERMISSIONS.map((permission) => ({
        permission,
        status: route.var.grant.scopes.includes(permission) ? 'granted' : 'declined',
      }));
      return route.json({ data });
    })
    .delete('/me/permissions', (route) => {
      route.var.grant.isRevoked = true;
      return route.json({ success: true });
    })
    .get('/me/accounts', (route) => {
      const pages = state.accounts.map(({ id, name, isEligible }) => ({
        id,
        name,
        access_token: state.issueToken('EAAP', route.var.grant, 'access'),
        tasks: ['ANALYZE', 'MODERATE', 'CREATE_CONTENT'],
        followers_count: isEligible ? 4200 : 37,
      }));
      return route.json(toGraphPage(pages, route.req.query('after'), state.maxPageSize));
    })
    .route('/', createFacebookLiveRoutes(state));
}

export function createFakeFacebook(): { routes: Hono; platform: FakePlatform } {
  const state = createFakePlatformState(
    { id: '100000000000001', name: 'Mini Shop Page', isEligible: true },
    FACEBOOK_PERMISSIONS,
  );
  const routes = new Hono()
    .route('/authorize', createConsentRoutes('Facebook', state))
    .route('/graph', createGraphRoutes(state));
  return { routes, platform: state };
}
