import { domainToASCII } from 'node:url';
import { parseHostname, type CustomDomain, type EmptyObject } from '@dangol/domain';
import { getCollection, getStore } from '../core/documents';
import { computeKeyedHash } from '../core/encryption';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { assertHostnameAvailable } from './assertHostnameAvailable';

function isPlatformHostname({ settings }: ServerContext, hostname: string): boolean {
  const platformHostnames = [new URL(settings.storefrontUrl).hostname, settings.storefrontBaseDomain];
  return platformHostnames.some(
    (platformHostname) => platformHostname && `.${hostname}`.endsWith(`.${platformHostname}`),
  );
}

export async function setCustomDomain(
  context: ServerContext,
  { storeId }: StaffCaller,
  input: { hostname: string },
): Promise<EmptyObject> {
  // Browsers send a Hangul domain in its ASCII form, so that form is stored.
  const hostname = parseHostname(domainToASCII(parseHostname(input.hostname) ?? ''));
  if (hostname === null || isPlatformHostname(context, hostname)) {
    throw new RequestError('domain_invalid', 'hostname is not a domain name that a seller can own');
  }
  const customDomain: CustomDomain = {
    hostname,
    // Derived and not random, so that the seller's TXT record stays valid if they remove and add the domain.
    verification_token: computeKeyedHash(context, 'custom_domain', storeId, hostname).slice(0, 20),
    verified: false,
  };
  await context.firestore.runTransaction(async (transaction) => {
    const store = await getStore(context, storeId, transaction);
    if (store.custom_domain?.hostname === hostname) return;
    await assertHostnameAvailable(context, transaction, storeId, hostname);
    transaction.update(getCollection(context, 'stores').doc(storeId), { custom_domain: customDomain });
  });
  return {};
}
