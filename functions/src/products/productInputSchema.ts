import {
  countCharacters,
  countVariants,
  EDITABLE_PRODUCT_STATUSES,
  expandOptionValues,
  getVariantKey,
  hasRepeatedText,
  MAX_OPTION_TEXT_LENGTH,
  MAX_PRICE_KRW,
  MAX_PRODUCT_DESCRIPTION_LENGTH,
  MAX_PRODUCT_IMAGES,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_PRODUCT_OPTIONS,
  MAX_PRODUCT_VARIANTS,
  MAX_STOCK,
  normalizeText,
  type ProductInput,
} from '@dangol/domain';
import { z } from 'zod';
import { mediaUrlSchema } from '../media/mediaUrls';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, `Must have at most ${maxLength} characters`);
}

export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine((text) => normalizeText(text) !== '', 'Must not be blank');
}

export const priceSchema = z.int().min(0).max(MAX_PRICE_KRW);
export const stockDeltaSchema = z.int().min(-MAX_STOCK).max(MAX_STOCK);

const optionTextSchema = createNameSchema(MAX_OPTION_TEXT_LENGTH);

const optionSchema = z.object({
  name: optionTextSchema,
  values: z
    .array(optionTextSchema)
    .min(1)
    .max(MAX_PRODUCT_VARIANTS)
    .refine((values) => !hasRepeatedText(values), 'Values must be distinct'),
});

function hasOneVariantPerCombination({ options, variants }: ProductInput): boolean {
  // Counting first keeps an oversized set of options from being expanded.
  if (countVariants(options) !== variants.length) return false;
  const expectedKeys = expandOptionValues(options).map(getVariantKey);
  return variants.every((variant, index) => getVariantKey(variant.optionValues) === expectedKeys[index]);
}

export const productInputSchema = z
  .object({
    name: createNameSchema(MAX_PRODUCT_NAME_LENGTH),
    description: createTextSchema(MAX_PRODUCT_DESCRIPTION_LENGTH),
    priceKrw: priceSchema,
    stockDelta: stockDeltaSchema,
    status: z.enum(EDITABLE_PRODUCT_STATUSES),
    images: z.array(mediaUrlSchema).max(MAX_PRODUCT_IMAGES),
    options: z
      .array(optionSchema)
      .max(MAX_PRODUCT_OPTIONS)
      .refine((options) => !hasRepeatedText(options.map(({ name }) => name)), 'Names must be distinct'),
    variants: z
      .array(
        z.object({
          optionValues: z.array(optionTextSchema),
          stockDelta: stockDeltaSchema,
          priceKrw: priceSchema.nullable(),
        }),
      )
      .max(MAX_PRODUCT_VARIANTS),
  })
  .refine(hasOneVariantPerCombination, 'variants must list each combination of options once, in order');
