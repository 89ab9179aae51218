import type { NotionConnection } from '@cuebook/core/api/notion';
import { getUserMessage } from '@cuebook/core/errors';
import { isFeatureIncluded } from '@cuebook/core/plans';
import type { Source } from '@cuebook/core/source';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { SkeletonList } from '../../components/Skeleton';
import { NoteToolLogo } from '../export/NoteToolLogo';
import { openFeaturePaywall, useActivePlan } from '../export/proFeatures';
import { useSources } from '../library/SourcesProvider';
import { goBack } from '../navigation/navigation';
import { useIsOnline } from '../offline/useIsOnline';
import { DisconnectButton } from './DisconnectButton';
import { NotionIntro } from './NotionIntro';
import { NotionLayout } from './NotionLayout';
import { PageIcon } from './PageIcon';
import { ParentPageSheet } from './ParentPageSheet';
import { useConnectNotion, useNotionConnection } from './queries';
import { SendToNotion } from './SendToNotion';

const INTRO = {
  title: 'Your notes, in Notion',
  message: 'Connect once, then send your notes to your workspace with a tap.',
};

const RECONNECT_INTRO = {
  title: 'Reconnect to Notion',
  message: 'Cuebook no longer has access to your workspace. Your pages are safe.',
  isBroken: true,
};

interface ConnectedProps {
  connection: NotionConnection;
  source: Source | undefined;
  connectError: ReactNode;
  onShareMore(): void;
}

function Connected({
  connection,
  source,
  connectError,
  onShareMore,
}: ConnectedProps): ReactElement {
  const { workspaceName, parentPage } = connection;
  const isOnline = useIsOnline();
  const [isChoosing, setIsChoosing] = useState(parentPage === null);
  const chooseButton = !parentPage && (
    <Button label="Choose a page" isDisabled={!isOnline} onPress={() => setIsChoosing(true)} />
  );
  const rows = (
    <>
      {connectError}
      <GroupedList>
        <ListRow
          leading={<NoteToolLogo tool="notion" />}
          label={workspaceName ?? 'Your workspace'}
          trailing={<Badge label="Connected" tone="success" />}
        />
        <ListRow
          leading={<PageIcon page={parentPage} />}
          label="New pages go in"
          value={parentPage?.title ?? 'Choose'}
          hasChevron
          isDisabled={!isOnline}
          onPress={() => setIsChoosing(true)}
        />
      </GroupedList>
      <ParentPageSheet
        isOpen={isChoosing}
        selectedPageId={parentPage?.id}
        onClose={() => setIsChoosing(false)}
        onShareMore={onShareMore}
      />
    </>
  );
  if (source) {
    return (
      <SendToNotion source={source} pendingAction={chooseButton}>
        {rows}
      </SendToNotion>
    );
  }
  return (
    <NotionLayout
      footer={
        <>
          {chooseButton}
          <DisconnectButton />
        </>
      }
    >
      <NotionIntro
        title="You're connected"
        message="Choose Send to note tool in the menu of any video or recording."
      >
        {rows}
      </NotionIntro>
    </NotionLayout>
  );
}

/** Manages the connection. With `sourceId`, it also sends that source. */
export function NotionScreen({ sourceId }: { sourceId: string | undefined }): ReactElement {
  const isOnline = useIsOnline();
  const hasNotion = isFeatureIncluded(useActivePlan(), 'notion');
  const source = useSources().data.find(({ id }) => id === sourceId);
  const { data: connection, error, refetch } = useNotionConnection();
  const connect = useConnectNotion(sourceId);
  const connectError = connect.error && <InlineError message={getUserMessage(connect.error)} />;

  if (!connection) {
    return (
      <NotionLayout>
        {!isOnline && <NotionIntro {...INTRO} />}
        {isOnline && error && (
          <InlineError message={getUserMessage(error)} onRetry={() => void refetch()} />
        )}
        {isOnline && !error && <SkeletonList rowCount={2} />}
      </NotionLayout>
    );
  }

  if (connection.state === 'unavailable') {
    return (
      <NotionLayout>
        <EmptyState
          icon="warning"
          tone="warning"
          title="Notion isn't available"
          message="You can export Markdown instead, and import that file into Notion."
        >
          <Button label="Go back" variant="secondary" onPress={goBack} />
        </EmptyState>
      </NotionLayout>
    );
  }

  if (hasNotion && connection.state === 'connected') {
    return (
      <Connected
        connection={connection}
        source={source}
        connectError={connectError}
        onShareMore={() => connect.mutate()}
      />
    );
  }

  const isRevoked = connection.state === 'revoked';
  const footer = (
    <>
      {connectError}
      {hasNotion ? (
        <Button
          label={isRevoked ? 'Reconnect' : 'Connect Notion'}
          isLoading={connect.isPending}
          isDisabled={!isOnline}
          onPress={() => connect.mutate()}
        />
      ) : (
        <Button label="Get Pro to use Notion" onPress={() => openFeaturePaywall('notion')} />
      )}
      {connection.state !== 'disconnected' && <DisconnectButton />}
    </>
  );
  return (
    <NotionLayout footer={footer}>
      <NotionIntro {...(isRevoked ? RECONNECT_INTRO : INTRO)} />
    </NotionLayout>
  );
}
