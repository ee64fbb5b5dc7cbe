import {
  IDENTITY_PROVIDER_NAMES,
  SIGN_IN_CALLBACK_ERRORS,
  SIGN_IN_RETURN_URL,
  type IdentityProviderName,
} from '@dangol/domain';
import { Hono } from 'hono';
import { z } from 'zod';
import { toRequestError } from '../core/errorResponses';
import { parseJsonInput } from '../core/parseInput';
import { getAppUrl } from '../core/publicUrls';
import type { ServerContext } from '../core/serverContext';
import { acceptProviderResponse } from './providerSignIn';

const appleUserSchema = z.object({
  name: z
    .object({ firstName: z.string().max(100).optional(), lastName: z.string().max(100).optional() })
    .optional(),
});

/** Apple posts the name as JSON in the `user` field, on the first authorization only. */
function parseDisplayName(userJson: string | null): string | null {
  if (!userJson) return null;
  const { firstName = '', lastName = '' } = parseJsonInput(appleUserSchema, userJson).name ?? {};
  const isKoreanName = /[가-힣]/.test(lastName);
  return (isKoreanName ? lastName + firstName : `${firstName} ${lastName}`).trim() || null;
}

async function getReturnParameters(
  context: ServerContext,
  provider: IdentityProviderName,
  fields: URLSearchParams,
): Promise<Record<string, string>> {
  try {
    const response = {
      provider,
      state: fields.get('state') ?? '',
      code: fields.get('code'),
      displayName: parseDisplayName(fields.get('user')),
    };
    return { code: await acceptProviderResponse(context, response) };
  } catch (error) {
    const { code } = toRequestError(error);
    return {
      error: SIGN_IN_CALLBACK_ERRORS.find((callbackError) => callbackError === code) ?? 'sign_in_failed',
    };
  }
}

/** Every outcome returns to the app's fixed address, which never carries a token. Google uses GET, Apple POST. */
export function createSignInCallbackRoutes(context: ServerContext): Hono {
  const routes = new Hono();
  for (const provider of IDENTITY_PROVIDER_NAMES) {
    routes.on(['GET', 'POST'], `/${provider}`, async (route) => {
      const fields = new URLSearchParams(
        route.req.method === 'POST' ? await route.req.text() : route.req.query(),
      );
      const query = new URLSearchParams(await getReturnParameters(context, provider, fields));
      route.header('cache-control', 'no-store');
      return route.redirect(getAppUrl(context, `${SIGN_IN_RETURN_URL}?${query}`), 303);
    });
  }
  return routes;
}
