import { z } from 'zod';
import { RequestError } from './requestError';

/** A Firestore document id. The pattern excludes path separators and Firestore's reserved `__name__` form. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

export const emptyInputSchema = z.strictObject({});

export function parseInput<Input>(schema: z.ZodType<Input>, rawInput: unknown): Input {
  const result = schema.safeParse(rawInput);
  if (result.success) return result.data;
  throw new RequestError('invalid_request', `Invalid input: ${z.prettifyError(result.error)}`);
}

export function parseJsonInput<Input>(schema: z.ZodType<Input>, jsonText: string): Input {
  let rawInput: unknown;
  try {
    rawInput = JSON.parse(jsonText);
  } catch {
    throw new RequestError('invalid_request', 'Request body is not valid JSON');
  }
  return parseInput(schema, rawInput);
}
