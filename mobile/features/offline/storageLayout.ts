import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FileStore } from '../../services/fileStore';

/**
 * `cache` holds copies of server data and is removed at sign-out. `outbox` holds unsent
 * recordings and edits, which stay until they are sent or the account is deleted.
 */
export type StorageArea = 'cache' | 'outbox';

/** The prefix of both file paths and AsyncStorage keys. `v1` is the stored format's version. */
export function getStoragePrefix(userId: string, area: StorageArea): string {
  return `v1/${userId}/${area}`;
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${prefix}/`));
}

export async function removeStorageArea(
  files: FileStore,
  userId: string,
  area: StorageArea,
): Promise<void> {
  const prefix = getStoragePrefix(userId, area);
  await files.remove(prefix);
  await AsyncStorage.multiRemove(await listStorageKeys(prefix));
}
