import { expect, it } from 'vitest';
import { getChannelCondition } from './channelCondition';

const connectedFacts = {
  kind: 'video_a',
  channel: { status: 'connected' },
  relay: undefined,
  isConfigured: true,
} as const;

it.each([
  [{}, 'connected'],
  [{ kind: 'store' }, 'always_on'],
  [{ channel: undefined }, 'disconnected'],
  [{ channel: { status: 'disconnected' } }, 'disconnected'],
  [{ channel: { status: 'error' } }, 'needs_reconnect'],
  [{ channel: { status: 'error' }, relay: { status: 'paused', has_remote_broadcast: true } }, 'chat_paused'],
  [{ relay: { status: 'paused', has_remote_broadcast: true } }, 'chat_paused'],
  [{ relay: { status: 'paused', has_remote_broadcast: false } }, 'not_streaming'],
  [{ isConfigured: false }, 'not_configured'],
] as const)('reports a connected channel changed by %j as %s', (changedFacts, expectedCondition) => {
  expect(getChannelCondition({ ...connectedFacts, ...changedFacts })).toBe(expectedCondition);
});
