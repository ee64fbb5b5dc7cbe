import { openJoinedSource } from '../../services/database/listSources';
import { createLiveList, type LiveListState } from '../../services/database/liveList';
import type { DocumentOf, ReadableCollection, StoreQuery } from '../../services/database/storeQuery';
import type { AppThunk } from '../appStore';
import { openStoreDatabase } from '../serverAccess';

/** Reports the device's copy of `query` and then its live result. Returns the function that stops it. */
export function subscribeToFeed<Name extends ReadableCollection>(
  storeId: string,
  query: StoreQuery<Name>,
  onChange: (list: LiveListState<DocumentOf<Name>>) => void,
): AppThunk<() => void> {
  return (dispatch) => {
    const database = dispatch(openStoreDatabase(storeId));
    const list = createLiveList<DocumentOf<Name>>(`${storeId}:feed:${JSON.stringify(query)}`, (observer) =>
      openJoinedSource(database, [query], observer),
    );
    return list.subscribe(() => onChange(list.getState()));
  };
}
