import {
  MAX_VERIFICATION_ATTEMPTS,
  VERIFICATION_CODE_LIFETIME_MS,
  VERIFICATION_RESEND_INTERVAL_MS,
} from '@dangol/domain';
import { decodeJwt } from 'jose';
import { expect, it } from 'vitest';
import { createTestServer, type TestServer } from '../../test/createTestServer';
import { sendVerificationCode } from '../verification/verificationCodes';

const PHONE_NUMBER = '+821023456789';

async function requestCode(server: TestServer, phoneNumber = PHONE_NUMBER): Promise<string> {
  await server.callAction(null, 'sendSignInCode', { phoneNumber, language: 'ko' });
  return server.fakes.gateway.getLatestCode(PHONE_NUMBER);
}

async function signIn(server: TestServer, code: string): Promise<string> {
  const { customToken } = await server.callAction(null, 'verifySignInCode', {
    phoneNumber: PHONE_NUMBER,
    code,
  });
  return decodeJwt(customToken).uid as string;
}

function getOtherCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

it('creates an account for a new number', async () => {
  const server = await createTestServer();

  const userId = await signIn(server, await requestCode(server));

  expect((await server.context.auth.getUser(userId)).phoneNumber).toBe(PHONE_NUMBER);
});

it('reaches the same account however the number is written', async () => {
  const server = await createTestServer();
  const userId = await signIn(server, await requestCode(server, '010-2345-6789'));
  server.clock.advance(VERIFICATION_RESEND_INTERVAL_MS);

  expect(await signIn(server, await requestCode(server, '+82 10 2345 6789'))).toBe(userId);
});

it('refuses a landline number', async () => {
  await expect(requestCode(await createTestServer(), '02-345-6789')).rejects.toMatchObject({
    code: 'invalid_phone',
  });
});

it('refuses a guessed code', async () => {
  const server = await createTestServer();
  const code = await requestCode(server);

  await expect(signIn(server, getOtherCode(code))).rejects.toMatchObject({ code: 'code_incorrect' });
});

it('refuses the correct code after too many guesses', async () => {
  const server = await createTestServer();
  const code = await requestCode(server);
  for (let attemptCount = 0; attemptCount < MAX_VERIFICATION_ATTEMPTS; attemptCount += 1) {
    await expect(signIn(server, getOtherCode(code))).rejects.toThrow();
  }

  await expect(signIn(server, code)).rejects.toMatchObject({ code: 'too_many_attempts' });
});

it('refuses a reused code', async () => {
  const server = await createTestServer();
  const code = await requestCode(server);
  await signIn(server, code);

  await expect(signIn(server, code)).rejects.toMatchObject({ code: 'code_expired' });
});

it('refuses an expired code', async () => {
  const server = await createTestServer();
  const code = await requestCode(server);
  server.clock.advance(VERIFICATION_CODE_LIFETIME_MS);

  await expect(signIn(server, code)).rejects.toMatchObject({ code: 'code_expired' });
});

it("refuses a buyer's code", async () => {
  const server = await createTestServer();
  const delivery = { senderName: 'Mini Shop', language: 'en', ipAddress: '127.0.0.1' } as const;
  await sendVerificationCode(server.context, { storeId: 'store1', phoneNumber: PHONE_NUMBER }, delivery);

  await expect(signIn(server, server.fakes.gateway.getLatestCode(PHONE_NUMBER))).rejects.toMatchObject({
    code: 'code_expired',
  });
});

it('refuses an immediate resend', async () => {
  const server = await createTestServer();
  await requestCode(server);

  await expect(requestCode(server)).rejects.toMatchObject({ code: 'rate_limited' });
});
