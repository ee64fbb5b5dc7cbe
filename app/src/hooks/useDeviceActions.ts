import { showToast } from '../components/common';
import { useServices } from './useServices';
import { useStrings } from './useStrings';

interface DeviceActions {
  openUrl: (url: string) => void;
  shareText: (text: string) => void;
}

/** For buttons that open the browser, the dialer or the share sheet. A failure is shown as a toast. */
export function useDeviceActions(): DeviceActions {
  const { openUrl, shareText } = useServices();
  const { errors } = useStrings().common;

  function showFailure(): void {
    showToast(errors.unknown, 'error');
  }

  return {
    openUrl: (url) => void openUrl(url).catch(showFailure),
    shareText: (text) => void shareText(text).catch(showFailure),
  };
}
