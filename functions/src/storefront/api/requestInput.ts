import { countCharacters } from '@dangol/domain';
import { z } from 'zod';
import { getClientAddress } from '../../core/clientAddress';
import { documentIdSchema, parseJsonInput } from '../../core/parseInput';
import { RequestError } from '../../core/requestError';
import type { ServerContext } from '../../core/serverContext';
import type { StoreRoute } from '../storeSite';

/** One line of a buyer's text, trimmed and composed. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .regex(/^\P{Cc}*$/u, 'Expected no control characters')
    .refine(
      (text) => countCharacters(text) >= minLength && countCharacters(text) <= maxLength,
      `Expected ${minLength} to ${maxLength} characters`,
    );
}

export async function readJsonBody<Input>(route: StoreRoute, schema: z.ZodType<Input>): Promise<Input> {
  return parseJsonInput(schema, await route.req.text());
}

/** Returns the `:id` path parameter. One that cannot be a document id is `not_found`. */
export function getPathId(route: StoreRoute): string {
  const result = documentIdSchema.safeParse(route.req.param('id'));
  if (!result.success) throw new RequestError('not_found', 'The id in the path is not a document id');
  return result.data;
}

export function getBuyerAddress(context: ServerContext, route: StoreRoute): string {
  return getClientAddress(context, route.req.header('x-forwarded-for'));
}
