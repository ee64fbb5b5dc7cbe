import { DAY_MS, SECOND_MS } from '@dangol/domain';
import { getCookie, setCookie } from 'hono/cookie';
import type { StoreRoute } from './storeSite';

const INVITE_COOKIE_NAME = 'dangol_invite';
const INVITE_CODE_PATTERN = /^\w{1,40}$/;

/** Returns the code of the invite link, which a cookie keeps for a friend who browses before joining. */
export function trackInviteCode(route: StoreRoute): string | undefined {
  const inviteCode = route.req.query('invite') ?? '';
  if (!INVITE_CODE_PATTERN.test(inviteCode)) return getCookie(route, INVITE_COOKIE_NAME);
  setCookie(route, INVITE_COOKIE_NAME, inviteCode, {
    path: route.env.basePath || '/',
    httpOnly: true,
    sameSite: 'Lax',
    maxAge: (30 * DAY_MS) / SECOND_MS,
  });
  return inviteCode;
}
