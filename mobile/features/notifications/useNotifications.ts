import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { openSource } from '../navigation/navigation';
import { PERMISSION_QUERY_KEY, useDeviceRegistration } from './queries';

/** Mounted once while signed in: registers the phone and opens the source of a tapped notification. */
export function useNotifications(): void {
  const { notifications } = useServices();
  const { queryClient } = useAccount();
  useDeviceRegistration();

  useEffect(() => notifications.subscribeToTaps(openSource), [notifications]);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active')
        void queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    });
    return () => subscription.remove();
  }, [queryClient]);
}
