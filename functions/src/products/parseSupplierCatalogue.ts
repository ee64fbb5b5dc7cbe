import {
  MAX_PRODUCT_IMAGES,
  MAX_PRODUCT_NAME_LENGTH,
  parseWonAmount,
  type SupplierItem,
} from '@dangol/domain';
import { z } from 'zod';
import { documentIdSchema } from '../core/parseInput';
import { mediaUrlSchema } from '../media/mediaUrls';
import { createNameSchema, priceSchema } from './productInputSchema';

const MAX_BRAND_LENGTH = 40;

// Spreadsheet exports give amounts as text, such as "29,000". Unparsable text stays text and is refused.
const amountSchema = z.preprocess(
  (value) => (typeof value === 'string' ? (parseWonAmount(value) ?? value) : value),
  priceSchema,
);

/** One spelling for texts that look the same, so that a brand is not listed twice. */
function createLineSchema(maxLength: number): z.ZodString {
  return createNameSchema(maxLength)
    .overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' '))
    .refine((text) => !/\p{Cc}/u.test(text), 'Must not hold a control character');
}

// Strict, so that a misspelled optional field is reported and does not silently take its default.
const itemSchema = z.strictObject({
  id: z.preprocess((value) => (typeof value === 'number' ? String(value) : value), documentIdSchema),
  brand: createLineSchema(MAX_BRAND_LENGTH),
  name: createLineSchema(MAX_PRODUCT_NAME_LENGTH),
  wholesale_krw: amountSchema,
  suggested_price_krw: amountSchema,
  images: z.array(mediaUrlSchema).max(MAX_PRODUCT_IMAGES).default([]),
  available: z.boolean().default(true),
});

const catalogueSchema = z
  .array(
    itemSchema.refine(
      (item) => item.wholesale_krw <= item.suggested_price_krw,
      'wholesale_krw is above suggested_price_krw',
    ),
  )
  .min(1)
  .superRefine((items, context) => {
    const seenIds = new Set<string>();
    items.forEach(({ id }, index) => {
      if (seenIds.has(id))
        context.addIssue({ code: 'custom', path: [index, 'id'], message: `Repeated id: id=${id}` });
      seenIds.add(id);
    });
  });

/** Throws an error that names the array index and field of every invalid value. */
export function parseSupplierCatalogue(fileContent: Uint8Array): SupplierItem[] {
  const jsonText = new TextDecoder('utf-8', { fatal: true }).decode(fileContent);
  const result = catalogueSchema.safeParse(JSON.parse(jsonText));
  if (!result.success) throw new Error(`Invalid supplier catalogue:\n${z.prettifyError(result.error)}`);
  return result.data;
}
