import type { ReactElement } from 'react';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useStrings } from '../../hooks/useStrings';
import { ListGroup, ListRow } from '../common';

export function ShareStoreRow(): ReactElement {
  const strings = useStrings().home;
  const { shareText } = useDeviceActions();
  const getStoreAddress = useSellerAction('getStoreAddress');

  async function shareStore(): Promise<void> {
    const result = await getStoreAddress.run({});
    if (result.isSuccess) shareText(result.output.url);
  }

  return (
    <ListGroup>
      <ListRow
        icon="storefront-outline"
        tone="accent"
        title={strings.shareStore}
        subtitle={strings.shareStoreSubtitle}
        onPress={() => void shareStore()}
        isDisabled={getStoreAddress.isDisabled}
      />
    </ListGroup>
  );
}
