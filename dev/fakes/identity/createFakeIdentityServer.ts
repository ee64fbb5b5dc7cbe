import { createHash, createPublicKey, randomUUID } from 'node:crypto';
import { IDENTITY_PROVIDER_NAMES, type IdentityProviderName } from '@dangol/domain';
import { Hono } from 'hono';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { DEV_IDENTITY_CLIENTS, ID_TOKEN_ISSUERS } from './devIdentityClients';
import { renderAccountChooser, renderAppReturn, renderFormPost } from './identityPages';

type FormFields = Record<string, string | undefined>;

interface Authorization {
  provider: IdentityProviderName;
  request: FormFields;
  email: string;
  name: string;
}

export interface FakeIdentityServer {
  routes: Hono;
  revokedTokens: string[];
  /** Replaces claims in every later ID token, so that a test can issue an invalid one. */
  overrideClaims(claims: JWTPayload): void;
}

// Generating an RSA key is slow, so it happens on first use and once per process.
let signingKeyPair: ReturnType<typeof generateKeyPair> | undefined;

function getSigningKeyPair(): ReturnType<typeof generateKeyPair> {
  return (signingKeyPair ??= generateKeyPair('RS256'));
}

const SIGNING_KEY_ID = randomUUID();

async function parseForm(request: Request): Promise<FormFields> {
  return Object.fromEntries(new URLSearchParams(await request.text()));
}

async function isClientAuthenticated(provider: IdentityProviderName, form: FormFields): Promise<boolean> {
  if (form.client_id !== DEV_IDENTITY_CLIENTS[provider].clientId) return false;
  if (provider === 'google') return form.client_secret === DEV_IDENTITY_CLIENTS.google.clientSecret;
  const { clientId, teamId, privateKey } = DEV_IDENTITY_CLIENTS.apple;
  const expectedClaims = {
    issuer: teamId,
    subject: clientId,
    audience: ID_TOKEN_ISSUERS.apple,
    requiredClaims: ['iat', 'exp'],
  };
  return jwtVerify(form.client_secret ?? '', createPublicKey(privateKey), expectedClaims).then(
    () => true,
    () => false,
  );
}

function matchesAuthorization({ request }: Authorization, form: FormFields): boolean {
  const codeChallenge =
    form.code_verifier && createHash('sha256').update(form.code_verifier).digest('base64url');
  return (
    form.grant_type === 'authorization_code' &&
    form.redirect_uri === request.redirect_uri &&
    codeChallenge === request.code_challenge
  );
}

async function signIdToken(
  { provider, request, email, name }: Authorization,
  overrides: JWTPayload,
): Promise<string> {
  const nowSeconds = Math.floor(Date.now() / 1000);
  const claims = {
    iss: ID_TOKEN_ISSUERS[provider],
    aud: request.client_id,
    sub: createHash('sha256').update(`${provider}:${email}`).digest('hex').slice(0, 21),
    iat: nowSeconds,
    exp: nowSeconds + 3600,
    nonce: request.nonce,
    email,
    email_verified: true,
    ...(provider === 'google' && { name }),
  };
  const { privateKey } = await getSigningKeyPair();
  return new SignJWT({ ...claims, ...overrides })
    .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
    .sign(privateKey);
}

/** An OpenID Connect provider with Google's wire format under `/google` and Apple's under `/apple`. */
export function createFakeIdentityServer(): FakeIdentityServer {
  const authorizationsByCode = new Map<string, Authorization>();
  const revokedTokens: string[] = [];
  let claimOverrides: JWTPayload = {};
  const routes = new Hono();

  function authorizeAccount(
    provider: IdentityProviderName,
    request: FormFields,
    { email, name = '' }: FormFields,
  ): Record<string, string> {
    if (!email) return { error: provider === 'google' ? 'access_denied' : 'user_cancelled_authorize' };
    const code = randomUUID();
    authorizationsByCode.set(code, { provider, request, email, name });
    return provider === 'google'
      ? { code }
      : { code, user: JSON.stringify({ name: { firstName: name, lastName: '' }, email }) };
  }

  for (const provider of IDENTITY_PROVIDER_NAMES) {
    routes.get(`/${provider}/authorize`, (route) => route.html(renderAccountChooser(provider)));

    routes.post(`/${provider}/authorize`, async (route) => {
      const request = route.req.query();
      const { redirect_uri: redirectUri = '', state = '' } = request;
      const fields = { ...authorizeAccount(provider, request, await parseForm(route.req.raw)), state };
      if (request.response_mode === 'form_post') return route.html(renderFormPost(redirectUri, fields));
      return route.redirect(`${redirectUri}?${new URLSearchParams(fields)}`, 303);
    });

    routes.post(`/${provider}/token`, async (route) => {
      const form = await parseForm(route.req.raw);
      if (!(await isClientAuthenticated(provider, form))) return route.json({ error: 'invalid_client' }, 401);
      const authorization = authorizationsByCode.get(form.code ?? '');
      authorizationsByCode.delete(form.code ?? '');
      if (authorization?.provider !== provider || !matchesAuthorization(authorization, form)) {
        return route.json({ error: 'invalid_grant' }, 400);
      }
      return route.json({
        access_token: randomUUID(),
        token_type: 'Bearer',
        expires_in: 3600,
        id_token: await signIdToken(authorization, claimOverrides),
        ...(provider === 'apple' && { refresh_token: randomUUID() }),
      });
    });
  }

  routes.post('/apple/revoke', async (route) => {
    const form = await parseForm(route.req.raw);
    if (!(await isClientAuthenticated('apple', form))) return route.json({ error: 'invalid_client' }, 400);
    revokedTokens.push(form.token ?? '');
    return route.body(null);
  });

  routes.get('/keys', async (route) => {
    const publicKey = await exportJWK((await getSigningKeyPair()).publicKey);
    return route.json({ keys: [{ ...publicKey, kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }] });
  });

  routes.get('/app/:path', (route) =>
    route.html(renderAppReturn(`dangol://${route.req.param('path')}${new URL(route.req.url).search}`)),
  );

  return {
    routes,
    revokedTokens,
    overrideClaims(claims) {
      claimOverrides = claims;
    },
  };
}
