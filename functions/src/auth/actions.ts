import { IDENTITY_PROVIDER_NAMES, LANGUAGES, type AuthActions } from '@dangol/domain';
import { z } from 'zod';
import { emptyInputSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { deleteAccount } from './deleteAccount';
import { sendSignInCode, verifySignInCode } from './phoneSignIn';
import { finishProviderSignIn, startProviderSignIn } from './providerSignIn';

const shortTextSchema = z.string().max(100);

export const authActions: SellerActionTable<AuthActions> = {
  startProviderSignIn: {
    requiredRole: 'anonymous',
    schema: z.strictObject({ provider: z.enum(IDENTITY_PROVIDER_NAMES) }),
    run: startProviderSignIn,
  },
  finishProviderSignIn: {
    requiredRole: 'anonymous',
    schema: z.strictObject({ exchangeCode: shortTextSchema, secret: shortTextSchema }),
    run: finishProviderSignIn,
  },
  sendSignInCode: {
    requiredRole: 'anonymous',
    schema: z.strictObject({ phoneNumber: shortTextSchema, language: z.enum(LANGUAGES) }),
    run: sendSignInCode,
  },
  verifySignInCode: {
    requiredRole: 'anonymous',
    schema: z.strictObject({ phoneNumber: shortTextSchema, code: shortTextSchema }),
    run: verifySignInCode,
  },
  deleteAccount: { requiredRole: 'signed_in', schema: emptyInputSchema, run: deleteAccount },
};
