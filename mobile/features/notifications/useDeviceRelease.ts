import { useEffect } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useIsOnline } from '../offline/useIsOnline';

/**
 * Mounted while signed out. It stops pushes also when the server could not be told of the
 * sign-out, and runs again on reconnection because FCM deletes a token only online.
 */
export function useDeviceRelease(): void {
  const { notifications } = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    notifications.releaseDevice().catch((error: unknown) => {
      console.warn(`Push token release failed with isOnline=${isOnline}`, error);
    });
  }, [notifications, isOnline]);
}
