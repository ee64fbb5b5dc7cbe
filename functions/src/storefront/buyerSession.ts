import { DAY_MS, SECOND_MS, type Member } from '@dangol/domain';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { findDocument } from '../core/documents';
import { areSecretsEqual, computeKeyedHash } from '../core/encryption';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';
import type { StoreRoute } from './storeSite';

export const SESSION_COOKIE_NAME = 'dangol_session';
export const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** Returns `<member id>.<expiry>.<signature>`. The signature covers the store, so no other store accepts it. */
export function createSessionToken(context: ServerContext, member: Pick<Member, 'id' | 'store_id'>): string {
  const expiresAt = String(context.clock.getNowMs() + SESSION_LIFETIME_MS);
  const signature = computeKeyedHash(context, 'buyer_session', member.store_id, member.id, expiresAt);
  return `${member.id}.${expiresAt}.${signature}`;
}

export function startSession(context: ServerContext, route: StoreRoute, member: Member): void {
  setCookie(route, SESSION_COOKIE_NAME, createSessionToken(context, member), {
    path: route.env.basePath || '/',
    httpOnly: true,
    secure: route.env.isHttps,
    // Strict would sign the buyer out whenever they arrive from a messenger's purchase link.
    sameSite: 'Lax',
    maxAge: SESSION_LIFETIME_MS / SECOND_MS,
  });
}

export function endSession(route: StoreRoute): void {
  deleteCookie(route, SESSION_COOKIE_NAME, { path: route.env.basePath || '/' });
}

function findSessionMemberId(context: ServerContext, route: StoreRoute): string | null {
  const sessionToken = getCookie(route, SESSION_COOKIE_NAME) ?? '';
  const [memberId = '', expiresAt = '', signature = ''] = sessionToken.split('.');
  const expectedSignature = computeKeyedHash(
    context,
    'buyer_session',
    route.env.store.id,
    memberId,
    expiresAt,
  );
  const isValid =
    areSecretsEqual(signature, expectedSignature) && Number(expiresAt) > context.clock.getNowMs();
  return isValid ? memberId : null;
}

function createUnauthenticatedError(route: StoreRoute): RequestError {
  return new RequestError('unauthenticated', `No valid buyer session: storeId=${route.env.store.id}`);
}

/** Costs no read. The caller must refuse a member who has since been erased. */
export function requireSessionMemberId(context: ServerContext, route: StoreRoute): string {
  const memberId = findSessionMemberId(context, route);
  if (memberId === null) throw createUnauthenticatedError(route);
  return memberId;
}

export async function findSessionMember(context: ServerContext, route: StoreRoute): Promise<Member | null> {
  const memberId = findSessionMemberId(context, route);
  const member = memberId === null ? null : await findDocument(context, 'members', memberId);
  return member?.erased_at === null ? member : null;
}

export async function requireSessionMember(context: ServerContext, route: StoreRoute): Promise<Member> {
  const member = await findSessionMember(context, route);
  if (member === null) throw createUnauthenticatedError(route);
  return member;
}
