import type { ReactElement } from 'react';
import { QueryFallback, Screen, SkeletonList } from '../../components/common';
import { CustomDomainForm } from '../../components/customDomain/CustomDomainForm';
import { CustomDomainStatus } from '../../components/customDomain/CustomDomainStatus';
import { useSellerQuery } from '../../hooks/useSellerQuery';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';

export function CustomDomainScreen(): ReactElement {
  const strings = useStrings().customDomain;
  const domain = useStore().custom_domain;
  const addressQuery = useSellerQuery('getStoreAddresses', {});
  const addresses = addressQuery.output;

  if (!addresses) {
    return (
      <Screen title={strings.title} subtitle={strings.subtitle} isScrollable={false}>
        <QueryFallback query={addressQuery} skeleton={<SkeletonList rowCount={2} />} />
      </Screen>
    );
  }
  if (!domain) return <CustomDomainForm defaultUrl={addresses.defaultUrl} />;
  return <CustomDomainStatus domain={domain} routingHostname={addresses.routingHostname} />;
}
