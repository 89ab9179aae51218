import { assembleSegments } from '@cuebook/core/content';
import type { Section } from '@cuebook/core/notes';
import { formatCount } from '@cuebook/core/plurals';
import { getSourceTypeLabel, type Source } from '@cuebook/core/source';
import { formatDuration } from '@cuebook/core/time';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Collapsible } from '../../components/Collapsible';
import { ScreenHeader } from '../../components/Headers';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useBookmarkEditor } from '../bookmarks/BookmarkEditor';
import { useBookmarks } from '../bookmarks/queries';
import { SOURCE_TABS, type SourceTab } from '../navigation/navigation';
import { HeaderPlayer } from '../player/HeaderPlayer';
import { PlaybackContext } from '../player/usePlayback';
import { useSourcePlayback } from '../player/useSourcePlayback';
import { FailureCard } from './FailureCard';
import { ProcessingSteps } from './ProcessingSteps';
import { useSourceContent } from './queries';
import { SourceBottomBar } from './SourceBottomBar';
import { SourceMenu } from './SourceMenu';
import { SourceTabContent } from './SourceTabContent';
import { isTabAvailable, SourceTabs } from './SourceTabs';
import { useHeaderCollapse } from './useHeaderCollapse';

const NO_SECTIONS: Section[] = [];

function describeSource(source: Source): string {
  const speakerCount = source.stepsDone.includes('transcript') ? (source.speakerCount ?? 0) : 0;
  return [
    getSourceTypeLabel(source),
    source.durationSec > 0 && formatDuration(source.durationSec),
    speakerCount > 1 && formatCount(speakerCount, 'speaker'),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface SourceDetailProps {
  source: Source;
  startMs: number | undefined;
  initialTab: SourceTab | undefined;
}

export function SourceDetail({ source, startMs, initialTab }: SourceDetailProps): ReactElement {
  const isReady = source.status === 'ready';
  const content = useSourceContent(source);
  const playback = useSourcePlayback(source, startMs);
  const segments = useMemo(
    () => (content.data ? assembleSegments(content.data, source.targetLang) : []),
    [content.data, source.targetLang],
  );
  const bookmarks = useBookmarks(source.id);
  const bookmarkEditor = useBookmarkEditor(source.id, segments);
  const sections = content.data?.notes?.sections ?? NO_SECTIONS;

  const [tab, setTab] = useState(
    initialTab ?? (isReady && startMs === undefined ? 'summary' : 'transcript'),
  );
  const header = useHeaderCollapse(isReady && tab !== 'summary', tab === 'summary' || !isReady);
  const [isPlayerRequested, setIsPlayerRequested] = useState(false);
  const hasPlayer = isReady || segments.length > 0;
  const hasTabs = source.status !== 'failed' || segments.length > 0;
  const isPlayerExpanded = !header.isCollapsed && (isReady || isPlayerRequested);

  function selectTab(nextTab: SourceTab): void {
    setTab(nextTab);
    if (isReady) header.setIsCollapsed(nextTab !== 'summary');
  }

  // Choosing a language in the Translate sheet leads to the translated text.
  const [shownTargetLang, setShownTargetLang] = useState(source.targetLang);
  if (source.targetLang !== shownTargetLang) {
    setShownTargetLang(source.targetLang);
    selectTab('transcript');
  }

  return (
    <PlaybackContext value={playback}>
      <Screen>
        <ScreenHeader
          title={source.title}
          subtitle={describeSource(source)}
          trailing={<SourceMenu source={source} />}
        />
        <OfflineBanner message="Chat and Translate need a connection." className="mx-4 mb-2" />
        {hasPlayer && (
          <HeaderPlayer
            source={source}
            sections={sections}
            bookmarkTimesMs={bookmarks.map((bookmark) => bookmark.startMs)}
            isCollapsed={!isPlayerExpanded}
            onBookmark={() => bookmarkEditor.addBookmark(playback.store.getState().positionMs)}
          />
        )}
        {!isReady && (
          <Collapsible isCollapsed={header.isCollapsed || isPlayerRequested}>
            {source.status === 'failed' ? (
              <FailureCard source={source} />
            ) : (
              <ProcessingSteps source={source} />
            )}
          </Collapsible>
        )}
        {hasTabs && (
          <>
            <SourceTabs
              activeTab={tab}
              markedTabs={
                isReady
                  ? []
                  : SOURCE_TABS.filter((name) => isTabAvailable(source, name, segments.length > 0))
              }
              onSelect={selectTab}
            />
            <View className="flex-1">
              <SourceTabContent
                tab={tab}
                source={source}
                content={content}
                segments={segments}
                bookmarks={bookmarks}
                bookmarkEditor={bookmarkEditor}
                onScroll={header.onScroll}
                showInTranscript={(timeMs) => {
                  playback.playFrom(timeMs);
                  selectTab('transcript');
                }}
              />
            </View>
          </>
        )}
        <SourceBottomBar
          source={source}
          sections={sections}
          hasCompactPlayer={hasPlayer && !isPlayerExpanded}
          isHiddenWhilePaused={tab === 'podcast'}
          onExpandPlayer={() => {
            setIsPlayerRequested(true);
            header.setIsCollapsed(false);
          }}
        />
        {bookmarkEditor.bookmarkSheet}
      </Screen>
    </PlaybackContext>
  );
}
