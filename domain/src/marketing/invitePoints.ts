import { normalizeText, parseWonAmount } from '../common';

export const MAX_INVITE_POINTS = 100_000;

export function isValidInvitePoints(points: number): boolean {
  return Number.isInteger(points) && points >= 1 && points <= MAX_INVITE_POINTS;
}

/** A point is worth one won, so sellers type both alike: "1,000P", "2천". */
export function parseInvitePoints(pointsText: string): number | null {
  const points = parseWonAmount(normalizeText(pointsText).replace(/(p|포인트|점)$/, ''));
  return points !== null && isValidInvitePoints(points) ? points : null;
}
