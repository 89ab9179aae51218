import { registerDeviceEndpoint } from '@cuebook/core/api/notifications';
import { DAY_MS } from '@cuebook/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import type { NotificationPermission } from '../../services/notifications';
import { useUser } from '../offline/queries';
import { useIsOnline } from '../offline/useIsOnline';

export const PERMISSION_QUERY_KEY = ['notificationPermission'];
/** Belongs to the phone, not to an account. Android would show its dialog a second time. */
const PROMPT_STORAGE_KEY = 'notificationPromptShown';

export function getRegisteredDeviceKey(userId: string): string[] {
  return [userId, 'registeredDevice'];
}

/** Undefined until the phone has answered. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: notifications.getPermission }).data;
}

/** Shows the system's permission dialog. */
export function useRequestPermission(): () => void {
  const { notifications } = useServices();
  const { queryClient } = useAccount();
  return useMutation({
    mutationFn: notifications.requestPermission,
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  }).mutate;
}

/** Call after each Add: it asks for the permission the first time and does nothing afterwards. */
export function useNotificationPrompt(): () => void {
  const permission = useNotificationPermission();
  const requestPermission = useRequestPermission();
  const isEnabled = useUser().data?.notificationsEnabled ?? true;
  return useMutation({
    async mutationFn() {
      if (!isEnabled || permission !== 'requestable') return;
      if (await AsyncStorage.getItem(PROMPT_STORAGE_KEY)) return;
      await AsyncStorage.setItem(PROMPT_STORAGE_KEY, 'true');
      requestPermission();
    },
  }).mutate;
}

/** Sends the phone's push token to the server at each start, since tokens change. */
export function useDeviceRegistration(): void {
  const { notifications } = useServices();
  const { api, userId } = useAccount();
  const isOnline = useIsOnline();
  const permission = useNotificationPermission();
  useQuery({
    queryKey: getRegisteredDeviceKey(userId),
    async queryFn() {
      const device = await notifications.getDevice();
      await api.call(registerDeviceEndpoint, device);
      return device;
    },
    enabled: isOnline && permission === 'granted',
    staleTime: DAY_MS,
  });
}
