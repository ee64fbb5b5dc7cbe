import {
  MAX_VERIFICATION_ATTEMPTS,
  MAX_VERIFICATION_CODES_PER_HOUR,
  VERIFICATION_CODE_LIFETIME_MS,
  VERIFICATION_RESEND_INTERVAL_MS,
} from '@dangol/domain';
import { expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { getCollection, listDocuments } from '../core/documents';
import { consumeVerificationCode, sendVerificationCode } from './verificationCodes';

const SUBJECT = { storeId: 'store', phoneNumber: '+821023456789' };

async function issueCode() {
  const server = await createTestServer();
  const sendCode = () =>
    sendVerificationCode(server.context, SUBJECT, {
      senderName: 'Mini Shop',
      language: 'ko',
      ipAddress: '127.0.0.1',
    });
  await sendCode();
  const code = server.fakes.gateway.getLatestCode(SUBJECT.phoneNumber);
  const consumeCode = (typedCode, subject = SUBJECT) =>
    consumeVerificationCode(server.context, subject, typedCode);
  return { ...server, code, wrongCode: code === '000000' ? '000001' : '000000', sendCode, consumeCode };
}

it('stores neither the code nor the phone number', async () => {
  const { context, code } = await issueCode();

  const [storedCode] = await listDocuments(getCollection(context, 'verification_codes'));

  expect(
    Object.values(storedCode).filter((value) => value === code || value === SUBJECT.phoneNumber),
  ).toEqual([]);
});

it('refuses a guessed code', async () => {
  const { consumeCode, wrongCode } = await issueCode();

  await expect(consumeCode(wrongCode)).rejects.toMatchObject({ code: 'code_incorrect' });
});

it('refuses a code that has been used', async () => {
  const { consumeCode, code } = await issueCode();
  await consumeCode(code);

  await expect(consumeCode(code)).rejects.toMatchObject({ code: 'code_expired' });
});

it('refuses a code after five minutes', async () => {
  const { consumeCode, code, clock } = await issueCode();
  clock.advance(VERIFICATION_CODE_LIFETIME_MS);

  await expect(consumeCode(code)).rejects.toMatchObject({ code: 'code_expired' });
});

it('refuses the right code after too many guesses', async () => {
  const { consumeCode, code, wrongCode } = await issueCode();
  for (let attempt = 0; attempt < MAX_VERIFICATION_ATTEMPTS; attempt += 1)
    await consumeCode(wrongCode).catch(() => null);

  await expect(consumeCode(code)).rejects.toMatchObject({ code: 'too_many_attempts' });
});

it.each([null, 'otherStore'])("refuses a buyer's code for storeId=%s", async (storeId) => {
  const { consumeCode, code } = await issueCode();

  await expect(consumeCode(code, { ...SUBJECT, storeId })).rejects.toMatchObject({ code: 'code_expired' });
});

it('refuses an immediate resend', async () => {
  const { sendCode } = await issueCode();

  await expect(sendCode()).rejects.toMatchObject({ code: 'rate_limited' });
});

it('limits the codes sent to one phone in an hour', async () => {
  const { sendCode, clock, fakes } = await issueCode();

  for (let resend = 0; resend < MAX_VERIFICATION_CODES_PER_HOUR; resend += 1) {
    clock.advance(VERIFICATION_RESEND_INTERVAL_MS);
    await sendCode().catch(() => null);
  }

  expect(fakes.gateway.smsMessages).toHaveLength(MAX_VERIFICATION_CODES_PER_HOUR);
});
