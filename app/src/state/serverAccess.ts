import type { SellerActionInput, SellerActionName, SellerActionOutput } from '@dangol/domain';
import { AppError } from '../lib/appError';
import { createStoreDatabase, type StoreDatabase } from '../services/database/storeDatabase';
import type { SellerCallOptions } from '../services/sellerClient';
import type { AppThunk } from './appStore';
import { listenerDropChanged, selectConnectionStatus } from './connectionSlice';

/** Calls a seller action for the current store. Rejects with an AppError, at once when offline. */
export function callSellerAction<Name extends SellerActionName>(
  name: Name,
  input: SellerActionInput<Name>,
  options?: SellerCallOptions,
): AppThunk<Promise<SellerActionOutput<Name>>> {
  return async (_dispatch, getState, { sellerClient }) => {
    if (selectConnectionStatus(getState()) === 'offline') {
      throw new AppError('offline', `Seller action not sent while offline: action=${name}`);
    }
    return sellerClient.call(name, getState().session.store?.id ?? null, input, options);
  };
}

/** Returns a database whose dropped listeners show the Reconnecting bar. */
export function openStoreDatabase(storeId: string): AppThunk<StoreDatabase> {
  return (dispatch, _getState, { firestore }) =>
    createStoreDatabase(firestore, storeId, (isDropped) => dispatch(listenerDropChanged(isDropped)));
}
