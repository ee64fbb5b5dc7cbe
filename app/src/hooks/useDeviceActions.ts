import { showToast } from '../components/common/Toast';
import { useServices } from './useServices';
import { useStrings } from './useStrings';

interface DeviceActions {
  openUrl: (url: string) => void;
  shareText: (text: string) => void;
  openSystemSettings: () => void;
}

/** For buttons that open the browser, the dialer, the share sheet or Settings. A failure is shown as a toast. */
export function useDeviceActions(): DeviceActions {
  const { openUrl, shareText, openSystemSettings } = useServices();
  const { errors } = useStrings().common;

  function showFailure(): void {
    showToast(errors.unknown, 'error');
  }

  return {
    openUrl: (url) => void openUrl(url).catch(showFailure),
    shareText: (text) => void shareText(text).catch(showFailure),
    openSystemSettings: () => void openSystemSettings().catch(showFailure),
  };
}
