import { useStore } from 'zustand';
import { useServices } from '../../providers/ServicesProvider';

export function useIsOnline(): boolean {
  return useStore(useServices().connectivity, (state) => state.isOnline);
}
