import { getChannelId, getChatRelayId, SOCIAL_CHAT_KINDS, type SocialChatKind } from '@dangol/domain';
import { insertBroadcast } from '../../dev/fixtures/broadcastFixtures';
import { connectFixtureChannels } from '../../dev/fixtures/channelFixtures';
import { createFixtureId, insertStore } from '../../dev/fixtures/storeFixtures';
import { enqueueSimulcastStart } from '../src/channels/simulcast';
import { queryChatMessages } from '../src/chat/queryChatMessages';
import { findDocument, listDocuments } from '../src/core/documents';
import { claimRelayLease } from '../src/relay/relayLease';
import { runRelayStep, type RelayStep } from '../src/relay/runRelayStep';
import { createTestServer } from './createTestServer';

/** A live broadcast that targets both connected platforms. Its relays have not run yet. */
export async function createSimulcastTest(title = 'Winter coat night') {
  const server = await createTestServer();
  const { context, fakes, clock } = server;
  const { store, owner, staff } = await insertStore(context);
  await connectFixtureChannels(context, fakes.social, store.id);
  const broadcast = await insertBroadcast(context, store.id, {
    title,
    state: 'live',
    target_channel_ids: (['store', ...SOCIAL_CHAT_KINDS, 'video_c'] as const).map((kind) =>
      getChannelId(store.id, kind),
    ),
  });
  await context.firestore.runTransaction(async (transaction) =>
    enqueueSimulcastStart(context, transaction, broadcast),
  );
  const latestSteps = new Map<SocialChatKind, RelayStep>();

  /** Runs the relay's next step without waiting, claiming the lease if no earlier step kept it. */
  async function runStep(source: SocialChatKind) {
    const state =
      latestSteps.get(source)?.state ??
      (await claimRelayLease(context, getChatRelayId(broadcast.id, source)));
    const step = state && (await runRelayStep(context, state));
    latestSteps.set(source, step);
    return step;
  }

  const listMessages = async () =>
    (await listDocuments(queryChatMessages(context, store.id, broadcast.id, 'all'))).reverse();

  return {
    ...server,
    store,
    owner,
    staff,
    broadcast,
    runStep,
    listMessages,
    listBodies: async () => (await listMessages()).map(({ body }) => body),
    getRelay: (source: SocialChatKind) =>
      findDocument(context, 'chat_relays', getChatRelayId(broadcast.id, source)),
    getChannel: (source: SocialChatKind) => findDocument(context, 'channels', getChannelId(store.id, source)),
    /** Creates the platform's broadcast and reads its empty chat once. */
    async startRelay(source: SocialChatKind) {
      await runStep(source);
      await runStep(source);
      return fakes.social[source];
    },
    /** Forgets the invocation without releasing its lease. */
    crashInvocation: (source: SocialChatKind) => void latestSteps.delete(source),
    async sendReply(body: string, replyToMessageId: string | null = null) {
      const { messageId } = await server.callAction(owner, 'sendChatReply', {
        broadcastId: broadcast.id,
        replyId: createFixtureId('reply'),
        body,
        replyToMessageId,
        expiresAtMs: clock.getNowMs() + 60_000,
      });
      return messageId;
    },
    getDeliveries: async (messageId: string) =>
      (await findDocument(context, 'chat_messages', messageId))?.deliveries,
  };
}
