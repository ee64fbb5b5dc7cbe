import { countCharacters, parseWholeNumber } from '../common';

export const MAX_POINT_ADJUSTMENT = 1_000_000;
export const MAX_POINT_NOTE_LENGTH = 100;

export interface PointAdjustmentDraft {
  direction: 'add' | 'deduct';
  amountText: string;
  note: string;
}

export type PointAdjustmentProblem = 'invalid_amount' | 'exceeds_balance' | 'note_too_long';

/** Returns the signed change, or null if `amountText` is not a whole number from 1 to MAX_POINT_ADJUSTMENT. */
export function parsePointDelta({ direction, amountText }: PointAdjustmentDraft): number | null {
  const amount = parseWholeNumber(amountText);
  if (!amount || amount > MAX_POINT_ADJUSTMENT) return null;
  return direction === 'add' ? amount : -amount;
}

/** Only a reversed invite award makes a balance negative. A seller's deduction may not. */
export function canAdjustPoints(balance: number, delta: number): boolean {
  return delta > 0 || balance + delta >= 0;
}

export function isValidPointNote(note: string): boolean {
  return countCharacters(note.trim()) <= MAX_POINT_NOTE_LENGTH;
}

export function validatePointAdjustment(
  draft: PointAdjustmentDraft,
  balance: number,
): Record<'amountText' | 'note', PointAdjustmentProblem | null> {
  const delta = parsePointDelta(draft);
  const note = isValidPointNote(draft.note) ? null : 'note_too_long';
  if (delta === null) return { amountText: 'invalid_amount', note };
  return { amountText: canAdjustPoints(balance, delta) ? null : 'exceeds_balance', note };
}
