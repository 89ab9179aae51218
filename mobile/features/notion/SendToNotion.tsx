import { getUserMessage } from '@cuebook/core/errors';
import type { Source } from '@cuebook/core/source';
import { openURL } from 'expo-linking';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { SkeletonList } from '../../components/Skeleton';
import { createExportOptions } from '../export/exportSettings';
import { PartSwitches } from '../export/PartSwitches';
import { useIncludedParts } from '../export/useIncludedParts';
import { useIsOnline } from '../offline/useIsOnline';
import { NotionLayout } from './NotionLayout';
import { useNotionSync, useSendToNotion } from './queries';
import { SyncCard } from './SyncCard';

interface SendToNotionProps {
  source: Source;
  /** The connection's rows. */
  children: ReactNode;
  /** Replaces the send button until a parent page is chosen. */
  pendingAction: ReactNode;
}

export function SendToNotion({ source, children, pendingAction }: SendToNotionProps): ReactElement {
  const isOnline = useIsOnline();
  const included = useIncludedParts([source]);
  const { data: sync = null, error, isLoading, refetch } = useNotionSync(source.id);
  const send = useSendToNotion(source.id);
  const isSending = send.isPending || sync?.status === 'sending';
  const sentUrl = sync?.status === 'sent' ? sync.pageUrl : null;

  function getSendLabel(): string {
    if (isSending) return 'Sending';
    if (sentUrl) return 'Update page';
    return sync ? 'Send again' : 'Send to Notion';
  }

  const footer = (
    <>
      {send.error && <InlineError message={getUserMessage(send.error)} />}
      {sentUrl ? (
        <Button label="Open in Notion" icon="external" onPress={() => void openURL(sentUrl)} />
      ) : null}
      {pendingAction || (
        <Button
          label={getSendLabel()}
          icon={sentUrl ? 'sync' : 'send'}
          variant={sentUrl ? 'secondary' : 'primary'}
          isLoading={isSending}
          isDisabled={!isOnline || isLoading || included.parts.length === 0}
          onPress={() => send.mutate(createExportOptions(included.parts))}
        />
      )}
    </>
  );
  return (
    <NotionLayout footer={footer}>
      {error && <InlineError message={getUserMessage(error)} onRetry={() => void refetch()} />}
      {isLoading ? (
        <SkeletonList rowCount={1} hasThumbnails />
      ) : (
        <SyncCard source={source} sync={sync} />
      )}
      {children}
      <PartSwitches {...included} isDisabled={isSending} />
    </NotionLayout>
  );
}
