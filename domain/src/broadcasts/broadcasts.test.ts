import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../common';
import { MAX_BROADCAST_TITLE_LENGTH, validateBroadcastInput } from './broadcastInput';
import { canTransitionBroadcast, getStreamState } from './broadcastState';

const NOW_MS = Date.parse('2027-01-10T11:00:00Z');
const VALID_INPUT = { title: '겨울 코트 특집', scheduledAt: NOW_MS, featuredProductIds: [] };

describe('broadcast states', () => {
  it('allows only start, end, failure and rescheduling', () => {
    const states = ['scheduled', 'live', 'ended', 'failed'] as const;

    const transitions = states.flatMap((fromState) =>
      states
        .filter((toState) => canTransitionBroadcast(fromState, toState))
        .map((toState) => [fromState, toState]),
    );

    expect(transitions).toEqual([
      ['scheduled', 'live'],
      ['scheduled', 'failed'],
      ['live', 'ended'],
      ['failed', 'scheduled'],
    ]);
  });

  it.each([
    { isOnline: true, silenceMs: 2 * SECOND_MS, expected: 'live' },
    { isOnline: false, silenceMs: 0, expected: 'signal_lost' },
    { isOnline: true, silenceMs: MINUTE_MS, expected: 'signal_lost' },
  ])('is $expected with isOnline=$isOnline and silenceMs=$silenceMs', ({ isOnline, silenceMs, expected }) => {
    const status = { is_ingest_online: isOnline, last_ingest_at: NOW_MS - silenceMs };

    expect(getStreamState({ state: 'live' }, status, NOW_MS)).toBe(expected);
  });
});

describe('validateBroadcastInput', () => {
  it.each([
    [{}, {}],
    [{ title: '  ' }, { title: 'required' }],
    [{ title: '한'.normalize('NFD').repeat(MAX_BROADCAST_TITLE_LENGTH) }, {}],
    [{ title: 'a'.repeat(MAX_BROADCAST_TITLE_LENGTH + 1) }, { title: 'too_long' }],
    [{ scheduledAt: NOW_MS - 5 * MINUTE_MS }, {}],
    [{ scheduledAt: NOW_MS - DAY_MS }, { scheduledAt: 'in_past' }],
    [{ scheduledAt: NOW_MS + 400 * DAY_MS }, { scheduledAt: 'too_distant' }],
  ])('validates case %#', (overrides, expectedErrors) => {
    expect(validateBroadcastInput({ ...VALID_INPUT, ...overrides }, null, NOW_MS)).toEqual(expectedErrors);
  });

  it('lets a late scheduled broadcast keep its time', () => {
    const savedBroadcast = { state: 'scheduled', scheduled_at: NOW_MS } as const;

    expect(validateBroadcastInput(VALID_INPUT, savedBroadcast, NOW_MS + 50 * MINUTE_MS)).toEqual({});
  });

  it('requires a new time for a failed broadcast', () => {
    const savedBroadcast = { state: 'failed', scheduled_at: NOW_MS } as const;

    expect(validateBroadcastInput(VALID_INPUT, savedBroadcast, NOW_MS + 61 * MINUTE_MS)).toEqual({
      scheduledAt: 'in_past',
    });
  });
});
