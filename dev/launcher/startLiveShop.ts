import { CHAT_SOURCES, getChannelId } from '@dangol/domain';
import { getCollection } from '../../functions/src/core/documents';
import type { DevEnvironment } from '../backend/startBackend';
import { TEST_ACCOUNTS } from '../fakes/identity/testAccounts';
import { seedShop, type SeededShop } from '../seed/seedShop';
import { createStreamTestSender, type StreamTestSender } from '../simulator/streamTestSender';

interface LiveShop {
  shop: SeededShop;
  sender: StreamTestSender;
  ownerSignInToken: string;
}

/** Seeds Mini Shop for the test accounts, and takes its next broadcast live with a pinned product. */
export async function startLiveShop(environment: DevEnvironment): Promise<LiveShop> {
  const shop = await seedShop(environment, { store: { slug: 'minishop' } });
  const { next: broadcast, endedWithoutReplay } = shop.broadcasts;
  // The identity page's accounts reach these users through their verified addresses.
  const ownerSignInToken = await environment.createSignInToken({ ...shop.owner, ...TEST_ACCOUNTS.owner });
  await environment.createSignInToken({ ...shop.staff, ...TEST_ACCOUNTS.staff });

  // Instagram needs a key for its real servers, and has no local stand-in.
  await getCollection(environment.context, 'broadcasts')
    .doc(broadcast.id)
    .update({ target_channel_ids: CHAT_SOURCES.map((kind) => getChannelId(shop.store.id, kind)) });

  const sender = createStreamTestSender(environment, [endedWithoutReplay.id]);
  await sender.startEncoder(broadcast);
  await environment.callAction(shop.owner, 'pinProduct', {
    broadcastId: broadcast.id,
    productId: shop.products.coat.id,
  });
  return { shop, sender, ownerSignInToken };
}
