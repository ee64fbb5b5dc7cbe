import {
  cleanText,
  findCardPaymentUrlProblem,
  findEmailProblem,
  findTextProblem,
  formatRegistrationNumber,
  LANGUAGES,
  MAX_DISPLAY_NAME_LENGTH,
  normalizeEmail,
  PAYMENT_DEADLINE_HOUR_OPTIONS,
  validateBankAccount,
  validateBranding,
  validateBusinessDetails,
} from '@dangol/domain';
import { z } from 'zod';

/** Turns one of the domain's form validators into a refinement, so that form and server share their rules. */
function createRefinement<Fields>(
  validate: (fields: Fields) => Record<string, string | null>,
): (fields: Fields, refinement: z.RefinementCtx) => void {
  return (fields, refinement) => {
    for (const [fieldName, problem] of Object.entries(validate(fields))) {
      if (problem) refinement.addIssue({ code: 'custom', message: problem, path: [fieldName] });
    }
  };
}

const textSchema = z.string().max(1000).overwrite(cleanText);

export const slugSchema = z.string().max(1000);

export const emailSchema = textSchema
  .overwrite(normalizeEmail)
  .refine((email) => findEmailProblem(email) === null, 'invalid_email');

export const displayNameSchema = textSchema.refine(
  (name) => findTextProblem(name, MAX_DISPLAY_NAME_LENGTH) === null,
  `Expected 1 to ${MAX_DISPLAY_NAME_LENGTH} characters`,
);

export const newStoreSchema = z
  .strictObject({
    name: textSchema,
    brandColor: textSchema,
    senderNickname: textSchema,
    slug: slugSchema,
    ownerName: displayNameSchema,
    language: z.enum(LANGUAGES),
    statementEmail: emailSchema.nullable(),
  })
  .superRefine(createRefinement(validateBranding));

export const paymentSettingsSchema = z.strictObject({
  bankAccount: z
    .strictObject({ bank_name: textSchema, account_number: textSchema, holder_name: textSchema })
    .superRefine(createRefinement(validateBankAccount))
    .nullable(),
  cardPaymentUrl: textSchema
    .refine((url) => findCardPaymentUrlProblem(url) === null, 'invalid_url')
    .nullable(),
  paymentDeadlineHours: z.literal(PAYMENT_DEADLINE_HOUR_OPTIONS),
});

export const businessDetailsSchema = z
  .strictObject({
    trade_name: textSchema,
    representative_name: textSchema,
    address: textSchema,
    phone: textSchema,
    email: emailSchema,
    registration_number: textSchema.overwrite(formatRegistrationNumber),
    mail_order_number: textSchema,
  })
  .superRefine(createRefinement(validateBusinessDetails));
