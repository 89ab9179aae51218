import { formatFileSize } from '@cuebook/core/fileSize';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import type { Account } from '../../providers/account';
import { useAccount } from '../../providers/AccountProvider';
import { clearDownloads, getStorageUsage } from '../offline/downloads';
import { getStoragePrefix } from '../offline/storageLayout';

/** The total includes recordings and files that are not uploaded yet. */
async function measureStorage(
  account: Account,
): Promise<{ totalBytes: number; downloadBytes: number }> {
  const { notesBytes, downloadBytes } = await getStorageUsage(account);
  const outboxBytes = await account.files.getSize(getStoragePrefix(account.userId, 'outbox'));
  return { totalBytes: notesBytes + downloadBytes + (outboxBytes ?? 0), downloadBytes };
}

export function StorageList(): ReactElement {
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  // The tab stays mounted, so the sizes are read again whenever it regains focus.
  const { data: usage, refetch } = useQuery({
    queryKey: [account.userId, 'storageUsage'],
    queryFn: () => measureStorage(account),
    subscribed: useIsFocused(),
  });
  const clearing = useMutation({
    mutationFn: () => clearDownloads(account),
    onSuccess: () => showToast('Downloads cleared'),
    onError: () => showToast("We couldn't clear the downloads. Please try again.", 'error'),
    onSettled: () => refetch(),
  });

  return (
    <>
      <GroupedList>
        <ListRow
          icon="storage"
          label="Storage on this phone"
          value={usage && formatFileSize(usage.totalBytes)}
        />
        <ListRow
          icon="download"
          label="Clear downloads"
          value={usage && (usage.downloadBytes > 0 ? formatFileSize(usage.downloadBytes) : 'None')}
          isDisabled={!usage?.downloadBytes || clearing.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </GroupedList>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Clear downloads?"
        message="This removes saved audio, full-size slides and exports from this phone. They download again when you open them. Your notes and transcripts stay available offline."
        confirmLabel="Clear from this phone"
        onConfirm={() => clearing.mutate()}
      />
    </>
  );
}
