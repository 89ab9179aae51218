import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../providers/AccountProvider';
import type { Write } from './writes';

/** The unsent writes whose path starts with `pathPrefix`, oldest first. */
export function usePendingWrites(pathPrefix: string): Write[] {
  return useStore(
    useAccount().writeQueue.store,
    useShallow(({ entries }) =>
      entries
        .filter(({ isRejected, write }) => !isRejected && write.path.startsWith(pathPrefix))
        .map(({ write }) => write),
    ),
  );
}

/** Queues an edit. `description` names it for the user, such as `Rename “Lecture 3”`. */
export function useEnqueueWrite(): (write: Write, description: string) => void {
  const { writeQueue } = useAccount();
  return useCallback(
    (write, description) => {
      writeQueue.enqueue(write, description).catch(() => {
        showToast(
          'Your phone is out of space. Keep Cuebook open until this change is sent.',
          'error',
        );
      });
    },
    [writeQueue],
  );
}
