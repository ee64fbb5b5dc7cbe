import type { SellerActionOutput } from '@dangol/domain';
import { getStore } from '../core/documents';
import { getStoreUrl } from '../core/publicUrls';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

export async function getStoreAddresses(
  context: ServerContext,
  { storeId }: StaffCaller,
): Promise<SellerActionOutput<'getStoreAddresses'>> {
  const { slug } = await getStore(context, storeId);
  const defaultUrl = getStoreUrl(context, { slug, custom_domain: null });
  return { defaultUrl, routingHostname: new URL(defaultUrl).hostname };
}
