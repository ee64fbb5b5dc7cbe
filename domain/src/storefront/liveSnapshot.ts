import type { BroadcastState } from '../broadcasts';
import { formatWon } from '../common';
import { getPriceRange, type Product } from '../products';

export interface PublicProduct {
  id: string;
  name: string;
  imageUrl: string | null;
  minPriceKrw: number;
  maxPriceKrw: number;
  isSoldOut: boolean;
}

export interface PublicChatMessage {
  id: string;
  authorName: string;
  body: string;
  isReply: boolean;
}

/** `GET api/live/<broadcastId>`. It is the same for every viewer, and holds no playback URL. */
export interface LiveSnapshot {
  state: BroadcastState;
  isSignalOnline: boolean;
  viewerCount: number;
  pinnedProduct: PublicProduct | null;
  /** The latest messages, oldest first. */
  messages: PublicChatMessage[];
}

export function toPublicProduct(product: Product): PublicProduct {
  const { minKrw, maxKrw } = getPriceRange(product);
  return {
    id: product.id,
    name: product.name,
    imageUrl: product.images[0] ?? null,
    minPriceKrw: minKrw,
    maxPriceKrw: maxKrw,
    isSoldOut: product.status === 'sold_out',
  };
}

/** Returns `₩29,000`, or `₩29,000~` when some variants cost more. */
export function formatPriceRange({ minPriceKrw, maxPriceKrw }: PublicProduct): string {
  return `${formatWon(minPriceKrw)}${maxPriceKrw > minPriceKrw ? '~' : ''}`;
}
