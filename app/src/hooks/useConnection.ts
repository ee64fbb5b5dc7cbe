import type { ConnectionStatus } from '../services/connectivity';
import { selectConnectionStatus } from '../state/connectionSlice';
import { useAppSelector } from './useAppState';

export function useConnectionStatus(): ConnectionStatus {
  return useAppSelector(selectConnectionStatus);
}

export function useIsOffline(): boolean {
  return useAppSelector((state) => selectConnectionStatus(state) === 'offline');
}
