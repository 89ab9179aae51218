import type { NotionFailure, NotionSync } from '@cuebook/core/api/notion';
import type { Source } from '@cuebook/core/source';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge';
import { InlineError } from '../../components/InlineError';
import { ProgressBar } from '../../components/ProgressBar';
import { SourceCover } from '../../components/SourceCover';
import { Text } from '../../components/Text';

const FAILURE_MESSAGES: Record<NotionFailure, string> = {
  revoked: 'Cuebook lost access to Notion before it finished. Send again to continue.',
  parentMissing: "The page you chose was deleted or isn't shared any more. Choose another one.",
  refused: "Notion wouldn't allow this. Check that you can edit the page and your plan has room.",
  interrupted: 'Notion stopped answering. Send again to pick up where it left off.',
};

function getBadge(sync: NotionSync | null): BadgeProps {
  switch (sync?.status) {
    case 'sending':
      return {
        label: `Sending ${Math.round(sync.progress * 100)}%`,
        icon: 'arrowUp',
        tone: 'accent',
      };
    case 'sent':
      return { label: 'In Notion', icon: 'check', tone: 'success' };
    case 'failed':
      return { label: 'Not finished', icon: 'error', tone: 'danger' };
    default:
      return { label: 'Not sent yet', tone: 'neutral' };
  }
}

export function SyncCard({
  source,
  sync,
}: {
  source: Source;
  sync: NotionSync | null;
}): ReactElement {
  return (
    <View className="gap-3 rounded-card bg-surface p-3.5">
      <View className="flex-row items-center gap-3">
        <SourceCover source={source} />
        <View className="flex-1 gap-1.5">
          <Text variant="headline" numberOfLines={2}>
            {source.title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2">
            <Badge {...getBadge(sync)} />
            {sync?.status === 'sent' && sync.sentAt !== null && (
              <Text variant="footnote" color="textTertiary">
                {format(sync.sentAt, 'MMM d, p')}
              </Text>
            )}
          </View>
        </View>
      </View>
      {sync?.status === 'sending' && (
        <>
          <ProgressBar fraction={sync.progress} label="Sending to Notion" />
          <Text variant="footnote" color="textTertiary">
            Sending continues if you leave this screen.
          </Text>
        </>
      )}
      {sync?.failure && <InlineError message={FAILURE_MESSAGES[sync.failure]} />}
    </View>
  );
}
