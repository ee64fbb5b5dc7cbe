import { getChannelId, type ChatFilter, type ChatMessage } from '@dangol/domain';
import { insertBroadcast } from '../../dev/fixtures/broadcastFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import {
  appendChatMessages,
  getChatMessageId,
  type IncomingChatMessage,
} from '../src/chat/appendChatMessages';
import { queryChatMessages } from '../src/chat/queryChatMessages';
import { listDocuments } from '../src/core/documents';
import { createTestServer } from './createTestServer';

/** A test server with a live broadcast that targets the store and all three video platforms. */
export async function createChatScenario() {
  const server = await createTestServer();
  const { context } = server;
  const { store, staff } = await insertStore(context);
  const channelKinds = ['store', 'video_a', 'video_b', 'video_c'] as const;
  const broadcast = await insertBroadcast(context, store.id, {
    state: 'live',
    target_channel_ids: channelKinds.map((kind) => getChannelId(store.id, kind)),
  });

  function buildIncoming(
    externalId: string,
    overrides: Partial<IncomingChatMessage> = {},
  ): IncomingChatMessage {
    return {
      broadcastId: broadcast.id,
      source: 'video_a',
      externalId,
      authorName: '민지맘',
      body: externalId,
      sentAtMs: context.clock.getNowMs(),
      ...overrides,
    };
  }

  async function insertMessage(
    externalId: string,
    overrides?: Partial<IncomingChatMessage>,
  ): Promise<string> {
    const incoming = buildIncoming(externalId, overrides);
    await appendChatMessages(context, store.id, [incoming]);
    return getChatMessageId(incoming);
  }

  /** Oldest first. */
  async function listMessages(filter: ChatFilter = 'all'): Promise<ChatMessage[]> {
    return (await listDocuments(queryChatMessages(context, store.id, broadcast.id, filter))).reverse();
  }

  async function listBodies(filter: ChatFilter = 'all'): Promise<string[]> {
    return (await listMessages(filter)).map((message) => message.body);
  }

  return { ...server, store, staff, broadcast, buildIncoming, insertMessage, listMessages, listBodies };
}
