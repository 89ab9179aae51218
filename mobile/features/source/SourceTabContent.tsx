import type { Bookmark } from '@cuebook/core/annotations';
import type { SourceContent } from '@cuebook/core/content';
import { getUserMessage } from '@cuebook/core/errors';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomBarInset } from '../../components/BottomBar';
import { EmptyState } from '../../components/EmptyState';
import { InlineError } from '../../components/InlineError';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { useBookmarkEditor } from '../bookmarks/BookmarkEditor';
import { MindMapTab } from '../mindMap/MindMapTab';
import type { SourceTab } from '../navigation/navigation';
import type { LiveData } from '../offline/useLiveData';
import { PodcastTab } from '../podcast/PodcastTab';
import { SummaryTab } from '../summary/SummaryTab';
import { TranscriptTab } from '../transcript/TranscriptTab';
import { VisualsTab } from '../visuals/VisualsTab';
import type { SourceTabProps } from './sourceTab';
import { isTabAvailable } from './SourceTabs';

interface SourceTabContentProps extends Omit<SourceTabProps, 'content'> {
  tab: SourceTab;
  content: LiveData<SourceContent | null>;
  bookmarks: Bookmark[];
  bookmarkEditor: ReturnType<typeof useBookmarkEditor>;
}

function Placeholder({
  tab,
  source,
  content,
}: Pick<SourceTabContentProps, 'tab' | 'source' | 'content'>): ReactElement {
  if (source.status === 'failed') {
    return (
      <Text color="textTertiary" className="pt-4 text-center">
        This opens once processing succeeds.
      </Text>
    );
  }
  if (content.error)
    return <InlineError message={getUserMessage(content.error)} onRetry={content.retry} />;
  if (!content.data && !content.isLoading) {
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title="Not on this phone yet"
        message="Connect once, and these notes stay available offline."
      />
    );
  }
  return (
    <View className="gap-3">
      {source.status !== 'ready' && (
        <Text variant="footnote" color="textTertiary" className="text-center">
          This tab fills in as soon as it is ready.
        </Text>
      )}
      <SkeletonList rowCount={3} hasThumbnails={tab === 'visuals'} />
    </View>
  );
}

export function SourceTabContent({
  tab,
  content,
  bookmarks,
  bookmarkEditor,
  ...props
}: SourceTabContentProps): ReactElement {
  const paddingBottom = useBottomBarInset();
  const lacksNotes = (tab === 'summary' || tab === 'mindMap') && !content.data?.notes;
  if (
    !content.data ||
    lacksNotes ||
    !isTabAvailable(props.source, tab, props.segments.length > 0)
  ) {
    return (
      <ScrollView contentContainerStyle={{ padding: 16, paddingBottom }}>
        <Placeholder tab={tab} source={props.source} content={content} />
      </ScrollView>
    );
  }
  const tabProps = { ...props, content: content.data };
  switch (tab) {
    case 'summary':
      return <SummaryTab {...tabProps} />;
    case 'transcript':
      return (
        <TranscriptTab
          {...tabProps}
          bookmarks={bookmarks}
          onAddBookmark={bookmarkEditor.addBookmark}
          onEditBookmark={bookmarkEditor.editBookmark}
        />
      );
    case 'visuals':
      return <VisualsTab {...tabProps} />;
    case 'mindMap':
      return <MindMapTab {...tabProps} />;
    case 'podcast':
      return <PodcastTab {...tabProps} />;
  }
}
