import type { ChatMute } from '@dangol/domain';
import { showToast } from '../../components/common';
import { CHAT_WINDOW_SIZE } from '../../services/chatQueries';
import type { StoreQuery } from '../../services/database/storeQuery';
import { usePagedQuery, useQuery, type QueryResult } from '../useQuery';
import { useSellerAction } from '../useSellerAction';
import { useStrings } from '../useStrings';

const MUTE_QUERY: StoreQuery<'chat_mutes'> = { collection: 'chat_mutes', orderBy: [['created_at', 'desc']] };

/** Newest first. */
export function useChatMutes(): QueryResult<ChatMute> {
  return usePagedQuery(MUTE_QUERY);
}

/** A muted viewer writes no more messages, so the newest mutes cover the authors that the feed shows. */
export function useRecentlyMutedMemberIds(): ReadonlySet<string | null> {
  const { documents } = useQuery({ ...MUTE_QUERY, limit: CHAT_WINDOW_SIZE });
  return new Set(documents.map((mute) => mute.member_id));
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
