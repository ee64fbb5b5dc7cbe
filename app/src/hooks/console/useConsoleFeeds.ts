import type { ChatFilter } from '@dangol/domain';
import { useEffect, useState } from 'react';
import { openChatFeed } from '../../state/console/chatThunks';
import { openOrderFeed } from '../../state/console/orderThunks';
import { useAppDispatch } from '../useAppState';
import { useStore } from '../useSession';

/** Keeps the chat and order feeds open while mounted. Returns a function that reopens both after an error. */
export function useConsoleFeeds(broadcastId: string, chatFilter: ChatFilter): () => void {
  const dispatch = useAppDispatch();
  const storeId = useStore().id;
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(
    () => dispatch(openChatFeed(storeId, broadcastId, chatFilter)),
    [dispatch, storeId, broadcastId, chatFilter, attemptCount],
  );
  useEffect(
    () => dispatch(openOrderFeed(storeId, broadcastId)),
    [dispatch, storeId, broadcastId, attemptCount],
  );

  return () => setAttemptCount((count) => count + 1);
}
