import { useEffect } from 'react';
import { resumeQueuedReplies } from '../../state/console/replyThunks';
import { useAppDispatch } from '../useAppState';

/** Mounted with the tabs, so that a restart sends queued replies before the seller reopens the console. */
export function useResumeQueuedReplies(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(resumeQueuedReplies());
  }, [dispatch]);
}
