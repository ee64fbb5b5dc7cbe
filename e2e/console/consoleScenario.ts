import { randomUUID } from 'node:crypto';
import { getChannelId, type Broadcast, type Product, type SocialChatKind } from '@dangol/domain';
import type { Locator, Page } from '@playwright/test';
import type { Backend } from '../../dev/backend/startBackend';
import { insertBroadcast } from '../../dev/fixtures/broadcastFixtures';
import { connectFixtureChannels } from '../../dev/fixtures/channelFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore, type StoreFixture } from '../../dev/fixtures/storeFixtures';
import type { StreamTestSender } from '../../dev/simulator/streamTestSender';
import { appendChatMessages } from '../../functions/src/chat/appendChatMessages';

interface ConsoleScenario extends StoreFixture {
  broadcast: Broadcast;
  /** Pinned, with one unit in stock. */
  coat: Product;
  scarf: Product;
  path: string;
}

/** A small store whose broadcast has gone live through the ingest webhook. */
export async function startConsoleScenario(
  { context, fakes }: Backend,
  streamTestSender: StreamTestSender,
  platforms: SocialChatKind[] = [],
): Promise<ConsoleScenario> {
  const storeFixture = await insertStore(context);
  const storeId = storeFixture.store.id;
  const coat = await insertProduct(context, storeId, {
    name: 'Wool wrap coat',
    price_krw: 129_000,
    stock: 1,
  });
  const scarf = await insertProduct(context, storeId, {
    name: 'Cashmere scarf',
    price_krw: 39_000,
    stock: 50,
  });
  await connectFixtureChannels(context, fakes.social, storeId, platforms);
  const broadcast = await insertBroadcast(context, storeId, {
    featured_product_ids: [coat.id, scarf.id],
    pinned_product_id: coat.id,
    target_channel_ids: (['store', ...platforms] as const).map((kind) => getChannelId(storeId, kind)),
  });
  await streamTestSender.startEncoder(broadcast);
  return { ...storeFixture, broadcast, coat, scarf, path: `/console/${broadcast.id}` };
}

export function insertStoreMessages(
  { context }: Backend,
  broadcast: Broadcast,
  bodies: string[],
): Promise<void> {
  const messages = bodies.map((body) => ({
    broadcastId: broadcast.id,
    source: 'store' as const,
    externalId: randomUUID(),
    authorName: 'Jiwoo',
    body,
    sentAtMs: context.clock.getNowMs(),
  }));
  return appendChatMessages(context, broadcast.store_id, messages);
}

export function getMessage(page: Page, body: string): Locator {
  return page.getByTestId('chat-message').filter({ has: page.getByText(body, { exact: true }) });
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}
