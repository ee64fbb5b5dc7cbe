import type { Alert } from '@dangol/domain';
import { useEffect, useState } from 'react';
import { useIsOffline } from '../useConnection';
import { usePagedQuery, type QueryResult } from '../useQuery';
import { useCallSellerAction } from '../useSellerAction';

interface AlertList {
  query: QueryResult<Alert>;
  /** The alerts that were unread at some time since the list opened. They stay marked until it closes. */
  newAlertIds: readonly string[];
}

/** The store's alerts, newest first. Showing them marks them read. */
export function useAlerts(): AlertList {
  const query = usePagedQuery({ collection: 'alerts', orderBy: [['created_at', 'desc']] });
  const callAction = useCallSellerAction();
  const isOffline = useIsOffline();
  const [newAlertIds, setNewAlertIds] = useState<readonly string[]>([]);

  const unseenIds = query.documents
    .filter(({ id, read }) => !read && !newAlertIds.includes(id))
    .map(({ id }) => id);
  if (unseenIds.length > 0) setNewAlertIds([...newAlertIds, ...unseenIds]);

  useEffect(() => {
    // After a failure the alerts stay unread, and the next visit marks them.
    if (newAlertIds.length > 0 && !isOffline) callAction('markAlertsRead', {}).catch(() => undefined);
  }, [newAlertIds, isOffline, callAction]);

  return { query, newAlertIds };
}
