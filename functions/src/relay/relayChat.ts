import type { ServerContext } from '../core/serverContext';

export const RELAY_TIMEOUT_SECONDS = 540;

export async function relayChat(_context: ServerContext, _relayId: string): Promise<void> {}
