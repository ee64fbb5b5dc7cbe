import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AppServices } from '../services/appServices';
import { connectionSlice } from './connectionSlice';
import { consoleReducer } from './console';
import { languageSlice } from './languageSlice';
import { sessionSlice, storeDataCleared } from './sessionSlice';

const combinedReducer = combineReducers({
  session: sessionSlice.reducer,
  connection: connectionSlice.reducer,
  language: languageSlice.reducer,
  console: consoleReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && storeDataCleared.match(action)) {
    const { session, connection, language } = state;
    return combinedReducer({ session, connection, language }, action);
  }
  return combinedReducer(state, action);
}

export function createAppStore(services: AppServices): AppStore {
  return configureStore({
    reducer: reduceRootState,
    // The development checks walk the whole state on every action, which stalls a busy console.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
