import type { Broadcast } from '@dangol/domain';
import { decryptText, encryptText } from '../core/encryption';
import { createRandomToken } from '../core/identifiers';
import type { ServerContext } from '../core/serverContext';

/** Returns a new value for `Broadcast.stream_key`. */
export function createEncryptedStreamKey(context: ServerContext): string {
  return encryptText(context, createRandomToken());
}

export function getStreamSecret(context: ServerContext, broadcast: Pick<Broadcast, 'stream_key'>): string {
  return decryptText(context, broadcast.stream_key);
}
