import type { ChatMute } from '@dangol/domain';
import { showToast } from '../../components/common';
import { useQuery } from '../useQuery';
import { useSellerAction } from '../useSellerAction';
import { useStrings } from '../useStrings';

export function useChatMutes(): ChatMute[] {
  return useQuery({ collection: 'chat_mutes' }).documents;
}

interface MuteAction {
  setMuted: (isMuted: boolean) => void;
  isPending: boolean;
  isDisabled: boolean;
}

export function useMuteAction(memberId: string, memberName: string): MuteAction {
  const { chat } = useStrings().console;
  const { run, isPending, isDisabled } = useSellerAction('setViewerMuted');

  async function setMuted(isMuted: boolean): Promise<void> {
    const { isSuccess } = await run({ memberId, isMuted });
    if (isSuccess) showToast(isMuted ? chat.mutedToast(memberName) : chat.unmutedToast(memberName));
  }

  return { setMuted: (isMuted) => void setMuted(isMuted), isPending, isDisabled };
}
