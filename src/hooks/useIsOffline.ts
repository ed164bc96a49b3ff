import { useStore } from 'zustand';
import { useStores } from './useStores';

export function useIsOffline(): boolean {
  return useStore(useStores().connectivity, state => !state.isOnline);
}
