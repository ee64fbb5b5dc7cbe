import { showToast } from '../../components/common';
import { useSellerAction } from '../useSellerAction';
import { useServices } from '../useServices';
import { useStrings } from '../useStrings';

interface OpenStoreState {
  openStore: () => void;
  isPending: boolean;
  isDisabled: boolean;
}

/** Opens the web store in the in-app browser. */
export function useOpenStore(): OpenStoreState {
  const { openUrl } = useServices();
  const { errors } = useStrings().common;
  const { run: getStoreAddress, isPending, isDisabled } = useSellerAction('getStoreAddress');

  function openStore(): void {
    getStoreAddress({})
      .then((result) => (result.isSuccess ? openUrl(result.output.url) : undefined))
      .catch(() => showToast(errors.unknown, 'error'));
  }

  return { openStore, isPending, isDisabled };
}
