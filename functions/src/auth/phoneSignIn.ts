import type { SellerActionInput, SellerActionOutput } from '@dangol/domain';
import { formatPhoneNumber, requirePhoneNumber } from '../core/phoneNumber';
import type { AnonymousCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { consumeVerificationCode, sendVerificationCode } from '../verification/verificationCodes';

export async function sendSignInCode(
  context: ServerContext,
  caller: AnonymousCaller,
  input: SellerActionInput<'sendSignInCode'>,
): Promise<SellerActionOutput<'sendSignInCode'>> {
  const phoneNumber = requirePhoneNumber(input.phoneNumber);
  const delivery = { senderName: 'Dangol', language: input.language, ipAddress: caller.ipAddress };
  await sendVerificationCode(context, { storeId: null, phoneNumber }, delivery);
  return { formattedPhoneNumber: formatPhoneNumber(phoneNumber) };
}

export async function verifySignInCode(
  context: ServerContext,
  _caller: AnonymousCaller,
  input: SellerActionInput<'verifySignInCode'>,
): Promise<SellerActionOutput<'verifySignInCode'>> {
  const phoneNumber = requirePhoneNumber(input.phoneNumber);
  // The code is single use, so two requests never race to create the account.
  await consumeVerificationCode(context, { storeId: null, phoneNumber }, input.code);
  const { users } = await context.auth.getUsers([{ phoneNumber }]);
  const user = users[0] ?? (await context.auth.createUser({ phoneNumber }));
  return { customToken: await context.auth.createCustomToken(user.uid) };
}
