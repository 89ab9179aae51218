import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Connectivity } from '../../services/connectivity';
import { getStoragePrefix, listStorageKeys } from './storageLayout';
import { isTransientError, writeSchema, type Write } from './writes';

const queuedWriteSchema = z.object({
  sequenceNumber: z.number(),
  write: writeSchema,
  /** What the user did, in their words. Shown when the server rejects the write. */
  description: z.string(),
  isRejected: z.boolean(),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

/** Persists edits and sends them in order whenever the phone is online. */
export interface WriteQueue {
  store: StoreApi<{ entries: QueuedWrite[] }>;
  /** Queries reflect the write at once. Resolves when it is persisted, which is before it is sent. */
  enqueue(write: Write, description: string): Promise<void>;
  retryRejected(): Promise<void>;
  discardRejected(): Promise<void>;
  stop(): void;
}

interface WriteQueueOptions {
  userId: string;
  connectivity: Connectivity;
  sendWrite(write: Write): Promise<void>;
}

const RETRY_DELAY_MS = 5000;

export async function openWriteQueue({
  userId,
  connectivity,
  sendWrite,
}: WriteQueueOptions): Promise<WriteQueue> {
  const keyPrefix = `${getStoragePrefix(userId, 'outbox')}/writes`;
  const storedValues = await AsyncStorage.multiGet(await listStorageKeys(keyPrefix));
  const storedEntries = storedValues
    .map(([, value]) => queuedWriteSchema.parse(JSON.parse(String(value))))
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  const store = createStore(() => ({ entries: storedEntries }));
  let lastSequenceNumber = storedEntries.at(-1)?.sequenceNumber ?? 0;
  let isSending = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function saveEntry(entry: QueuedWrite): Promise<void> {
    store.setState(({ entries }) => ({
      entries: [
        ...entries.filter(({ sequenceNumber }) => sequenceNumber !== entry.sequenceNumber),
        entry,
      ].sort((first, second) => first.sequenceNumber - second.sequenceNumber),
    }));
    return AsyncStorage.setItem(`${keyPrefix}/${entry.sequenceNumber}`, JSON.stringify(entry));
  }

  function removeEntry(entry: QueuedWrite): Promise<void> {
    store.setState(({ entries }) => ({ entries: entries.filter((other) => other !== entry) }));
    return AsyncStorage.removeItem(`${keyPrefix}/${entry.sequenceNumber}`);
  }

  function findNextEntry(): QueuedWrite | undefined {
    if (isStopped || !connectivity.getState().isOnline) return undefined;
    return store.getState().entries.find((entry) => !entry.isRejected);
  }

  async function sendEntries(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
        try {
          await sendWrite(entry.write);
          await removeEntry(entry);
        } catch (error) {
          if (isStopped) return;
          if (isTransientError(error)) {
            retryTimer = setTimeout(sendEntries, RETRY_DELAY_MS);
            return;
          }
          await saveEntry({ ...entry, isRejected: true });
        }
      }
    } finally {
      isSending = false;
    }
  }

  function getRejectedEntries(): QueuedWrite[] {
    return store.getState().entries.filter((entry) => entry.isRejected);
  }

  const unsubscribe = connectivity.subscribe(sendEntries);
  void sendEntries();

  return {
    store,
    async enqueue(write, description) {
      lastSequenceNumber += 1;
      try {
        await saveEntry({
          sequenceNumber: lastSequenceNumber,
          write,
          description,
          isRejected: false,
        });
      } finally {
        void sendEntries();
      }
    },
    async retryRejected() {
      await Promise.all(
        getRejectedEntries().map((entry) => saveEntry({ ...entry, isRejected: false })),
      );
      void sendEntries();
    },
    async discardRejected() {
      await Promise.all(getRejectedEntries().map(removeEntry));
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
