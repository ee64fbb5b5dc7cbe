import type { Broadcast } from '@dangol/domain';
import { useRef, useState } from 'react';
import { delay } from '../../lib/delay';
import { playHaptic } from '../../lib/haptics';
import { useSellerAction } from '../useSellerAction';

/** The response can arrive before the listener reports the change that it describes. */
const LISTENER_LAG_MS = 1500;

interface PinnedProduct {
  pinnedProductId: string | null;
  /** Null unpins. A refusal restores the previous pin and shows its reason. */
  pinProduct: (productId: string | null) => void;
}

export function usePinnedProduct(broadcast: Broadcast): PinnedProduct {
  const pinAction = useSellerAction('pinProduct');
  const [latestRequest, setLatestRequest] = useState<{ productId: string | null } | null>(null);
  const lastCall = useRef<Promise<unknown>>(undefined);

  async function sendPin(productId: string | null): Promise<void> {
    const request = { productId };
    setLatestRequest(request);
    playHaptic('selection');
    // Chained, so that quick taps on Next reach the server in order.
    const call = Promise.resolve(lastCall.current).then(() =>
      pinAction.run({ broadcastId: broadcast.id, productId }),
    );
    lastCall.current = call;
    if ((await call).isSuccess) await delay(LISTENER_LAG_MS);
    setLatestRequest((currentRequest) => (currentRequest === request ? null : currentRequest));
  }

  return {
    pinnedProductId: latestRequest ? latestRequest.productId : broadcast.pinned_product_id,
    pinProduct: (productId) => void sendPin(productId),
  };
}
