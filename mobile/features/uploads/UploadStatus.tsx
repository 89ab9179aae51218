import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge, type BadgeProps } from '../../components/Badge';
import { ProgressBar } from '../../components/ProgressBar';
import { useAccount } from '../../providers/AccountProvider';
import { useIsOnline } from '../offline/useIsOnline';
import { needsMinutes, type Upload } from './upload';

/** The status chip of a source whose file is still on this phone, with its progress. */
export function UploadStatus({ upload }: { upload: Upload }): ReactElement {
  const { store } = useAccount().uploadQueue;
  const isOnline = useIsOnline();
  const fraction = useStore(store, ({ transfer }) =>
    transfer?.uploadId === upload.id ? transfer.fraction : null,
  );
  const isWaitingToRetry = useStore(store, (state) => state.isWaitingToRetry);

  function getBadge(): BadgeProps {
    if (needsMinutes(upload))
      return { label: 'Kept on this phone', icon: 'phone', tone: 'warning' };
    if (upload.failure) return { label: 'Failed', icon: 'error', tone: 'danger' };
    if (!isOnline) return { label: "Uploads when you're online", icon: 'clock', tone: 'neutral' };
    if (fraction !== null)
      return { label: `Uploading ${Math.floor(fraction * 100)}%`, icon: 'arrowUp', tone: 'accent' };
    return {
      label: isWaitingToRetry ? 'Reconnecting' : 'Waiting to upload',
      icon: 'clock',
      tone: 'neutral',
    };
  }

  return (
    <View className="flex-row items-center gap-2">
      <Badge {...getBadge()} />
      {fraction !== null && isOnline && (
        <ProgressBar fraction={fraction} label="Upload progress" className="h-1 flex-1" />
      )}
    </View>
  );
}
