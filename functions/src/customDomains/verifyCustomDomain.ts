import { getVerificationRecord, MINUTE_MS, type CustomDomain, type EmptyObject } from '@dangol/domain';
import { getCollection, getStore } from '../core/documents';
import { enforceRateLimit, type RateLimit } from '../core/rateLimit';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { assertHostnameAvailable } from './assertHostnameAvailable';

const VERIFICATION_LIMIT: RateLimit = { name: 'domain_verification', maxRequests: 10, windowMs: MINUTE_MS };

async function assertRecordPublished(context: ServerContext, domain: CustomDomain): Promise<void> {
  const { name, value } = getVerificationRecord(domain);
  const publishedValues = await context.dnsResolver.resolveTxtRecords(name).catch((error: unknown) => {
    throw new RequestError('service_unavailable', `DNS lookup failed: name=${name}, cause=${String(error)}`);
  });
  if (!publishedValues.some((publishedValue) => publishedValue.trim() === value)) {
    throw new RequestError('domain_record_missing', `No TXT record has the store's token: name=${name}`);
  }
}

export async function verifyCustomDomain(
  context: ServerContext,
  { storeId }: StaffCaller,
): Promise<EmptyObject> {
  const { custom_domain: domain } = await getStore(context, storeId);
  if (!domain) throw new RequestError('not_found', `Store has no custom domain: storeId=${storeId}`);
  if (domain.verified) return {};
  await enforceRateLimit(context, VERIFICATION_LIMIT, storeId);
  await assertRecordPublished(context, domain);

  await context.firestore.runTransaction(async (transaction) => {
    const store = await getStore(context, storeId, transaction);
    if (store.custom_domain?.hostname !== domain.hostname) {
      throw new RequestError(
        'domain_record_missing',
        `Custom domain changed during the lookup: storeId=${storeId}`,
      );
    }
    await assertHostnameAvailable(context, transaction, storeId, domain.hostname);
    transaction.update(getCollection(context, 'stores').doc(storeId), {
      custom_domain: { ...domain, verified: true },
    });
  });
  return {};
}
