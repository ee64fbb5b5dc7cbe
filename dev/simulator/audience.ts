import { randomInt } from 'node:crypto';
import { PAY_METHODS, VIEWER_LEASE_RENEWAL_INTERVAL_MS, type Broadcast, type Store } from '@dangol/domain';
import { findDocument, findStoreDocuments } from '../../functions/src/core/documents';
import { getStoreUrl } from '../../functions/src/core/publicUrls';
import { RefusedRequestError } from '../backend/functionsClient';
import type { DevEnvironment } from '../backend/startBackend';
import { createBuyerClient, type BuyerClient } from '../buyer/createBuyerClient';
import { FIXTURE_RECEIVING_NUMBER } from '../fixtures/channelFixtures';
import { getCustomer, type Customer } from '../seed/customers';
import { pickCyclically } from '../seed/seedContext';
import { CHAT_LINES, SOCIAL_AUTHOR_NAMES } from './chatLines';

/** More than the seed's members, so that returning and first-time buyers both appear. */
const CUSTOMER_COUNT = 40;
const MAX_JOINS_PER_UPDATE = 15;
const MAX_CONCURRENT_LEASE_REQUESTS = 4;
const PAYING_BUYER_PERCENT = 70;

/** The people watching one broadcast. Everything that they do goes through a public interface. */
export interface Audience {
  broadcastId: string;
  /** Renews leases, and moves the number of viewers towards `targetCount`. */
  updateViewers: (targetCount: number) => Promise<void>;
  postChatMessage: () => Promise<void>;
  placeOrder: () => Promise<void>;
  payOldestOrder: () => Promise<void>;
  sendNicknameText: () => Promise<void>;
}

function pickRandomly<Item>(items: readonly Item[]): Item {
  return pickCyclically(items, randomInt(items.length));
}

/** Being muted, or finding a product sold out, is part of a normal broadcast. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof RefusedRequestError) || error.code === 'internal') throw error;
}

export function createAudience(environment: DevEnvironment, store: Store, broadcastId: string): Audience {
  const { context, fakes } = environment;
  const storeUrl = getStoreUrl(context, store);
  const viewers: { client: BuyerClient; renewAtMs: number }[] = [];
  const clientsByPhoneNumber = new Map<string, BuyerClient>();
  const unpaidOrders: { orderId: string; amountKrw: number }[] = [];

  async function signIn({ name, phoneNumber }: Customer): Promise<BuyerClient> {
    const knownClient = clientsByPhoneNumber.get(phoneNumber);
    if (knownClient) return knownClient;
    const client = createBuyerClient(storeUrl);
    await client.sendCode(phoneNumber);
    const { joinToken } = await client.verify(phoneNumber, fakes.gateway.getLatestCode(phoneNumber));
    if (joinToken) await client.join({ joinToken, name });
    clientsByPhoneNumber.set(phoneNumber, client);
    return client;
  }

  async function updateViewers(targetCount: number): Promise<void> {
    for (const { client } of viewers.splice(targetCount, MAX_JOINS_PER_UPDATE))
      await client.releaseLease(broadcastId);
    const joinCount = Math.min(MAX_JOINS_PER_UPDATE, Math.max(0, targetCount - viewers.length));
    viewers.push(
      ...Array.from({ length: joinCount }, () => ({ client: createBuyerClient(storeUrl), renewAtMs: 0 })),
    );
    const dueViewers = viewers.filter(({ renewAtMs }) => renewAtMs <= Date.now());
    while (dueViewers.length > 0) {
      const renewals = dueViewers.splice(0, MAX_CONCURRENT_LEASE_REQUESTS).map(async (viewer) => {
        await viewer.client.acquireLease(broadcastId);
        viewer.renewAtMs = Date.now() + VIEWER_LEASE_RENEWAL_INTERVAL_MS;
      });
      await Promise.all(renewals);
    }
  }

  async function postChatMessage(): Promise<void> {
    const body = pickRandomly(CHAT_LINES);
    const platform = pickRandomly([fakes.social.video_a, fakes.social.video_b, null]);
    if (platform?.postComment({ authorName: pickRandomly(SOCIAL_AUTHOR_NAMES), body })) return;
    const client = await signIn(getCustomer(randomInt(CUSTOMER_COUNT)));
    await client.postChatMessage(broadcastId, body);
  }

  /** Half of the orders are for the pinned product. */
  function listCandidateProductIds(broadcast: Broadcast): string[] {
    return broadcast.pinned_product_id && randomInt(2) === 0
      ? [broadcast.pinned_product_id]
      : broadcast.featured_product_ids;
  }

  async function placeOrder(): Promise<void> {
    const broadcast = await findDocument(context, 'broadcasts', broadcastId);
    const productsById = await findStoreDocuments(
      context,
      'products',
      store.id,
      broadcast ? listCandidateProductIds(broadcast) : [],
    );
    const products = [...productsById.values()].filter(({ status }) => status === 'on_sale');
    if (products.length === 0) return;
    const product = pickRandomly(products);
    const variants = product.variants.filter(({ stock }) => stock > 0);
    const customer = getCustomer(randomInt(CUSTOMER_COUNT));
    const payMethod = pickRandomly(PAY_METHODS);
    const order = await (
      await signIn(customer)
    ).placeOrder({
      lines: [
        {
          productId: product.id,
          variantId: variants.length > 0 ? pickRandomly(variants).id : null,
          quantity: 1,
        },
      ],
      payMethod,
      depositorName: payMethod === 'bank_transfer' ? customer.name : null,
      address: customer.address,
    });
    if (randomInt(100) < PAYING_BUYER_PERCENT)
      unpaidOrders.push({ orderId: order.id, amountKrw: order.totalKrw });
  }

  async function payOldestOrder(): Promise<void> {
    const payment = unpaidOrders.shift();
    if (payment) await environment.postWebhook('payment', { storeId: store.id, ...payment });
  }

  async function sendNicknameText(): Promise<void> {
    const fromNumber = getCustomer(randomInt(CUSTOMER_COUNT)).phoneNumber;
    await environment.postWebhook('inbound-text', {
      receivingNumber: FIXTURE_RECEIVING_NUMBER,
      fromNumber,
      text: store.sender_nickname,
    });
  }

  return {
    broadcastId,
    updateViewers,
    postChatMessage: () => postChatMessage().catch(ignoreRefusal),
    placeOrder: () => placeOrder().catch(ignoreRefusal),
    payOldestOrder: () => payOldestOrder().catch(ignoreRefusal),
    sendNicknameText,
  };
}
