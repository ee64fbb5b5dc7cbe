import { showToast } from '../../components/common';
import { useServices } from '../useServices';
import { useStore } from '../useSession';
import { useStrings } from '../useStrings';

/** Returns a function that opens a stored video in the in-app browser. */
export function usePlayClip(): (videoUrl: string) => void {
  const { openUrl, getMediaStore } = useServices();
  const storeId = useStore().id;
  const { playFailed } = useStrings().marketing.clips;
  return (videoUrl) => {
    openUrl(getMediaStore(storeId).getPlaybackUrl(videoUrl)).catch(() => showToast(playFailed, 'error'));
  };
}
