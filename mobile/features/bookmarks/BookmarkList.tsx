import { formatSpokenTime } from '@cuebook/core/time';
import type { StoredSegment } from '@cuebook/core/transcript';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { SectionHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { usePlayback } from '../player/usePlayback';
import { MOMENT_ROW_INSET } from '../summary/MomentRow';
import { useBookmarkEditor } from './BookmarkEditor';
import { findBookmarkSegment } from './bookmarkSegments';
import { useBookmarks } from './queries';

interface BookmarkListProps {
  sourceId: string;
  segments: readonly StoredSegment[];
}

/** The Summary tab's section with its header. Without bookmarks it shows nothing. */
export function BookmarkList({ sourceId, segments }: BookmarkListProps): ReactElement {
  const bookmarks = useBookmarks(sourceId);
  const { playFrom } = usePlayback();
  const { editBookmark, bookmarkSheet } = useBookmarkEditor(sourceId, segments);
  return (
    <>
      {bookmarks.length > 0 && (
        <>
          <SectionHeader title="Bookmarks" detail={String(bookmarks.length)} />
          <GroupedList separatorInset={MOMENT_ROW_INSET}>
            {bookmarks.map((bookmark) => {
              const quote = findBookmarkSegment(bookmark, segments)?.text;
              return (
                <View key={bookmark.id} className="flex-row items-start gap-3 pl-3.5">
                  <View className="pt-3">
                    <TimestampChip timeMs={bookmark.startMs} onPress={playFrom} />
                  </View>
                  <Pressable
                    role="button"
                    accessibilityHint={`Edits the bookmark at ${formatSpokenTime(bookmark.startMs)}`}
                    onPress={() => editBookmark(bookmark)}
                    className="min-h-12 flex-1 flex-row gap-3 py-3 pr-3.5 active:opacity-60"
                  >
                    <View className="flex-1 gap-0.5">
                      {bookmark.note ? <Text>{bookmark.note}</Text> : null}
                      {quote ? (
                        <Text
                          variant={bookmark.note ? 'footnote' : 'body'}
                          color={bookmark.note ? 'textTertiary' : 'textSecondary'}
                          numberOfLines={bookmark.note ? 2 : 3}
                        >
                          “{quote}”
                        </Text>
                      ) : null}
                    </View>
                    <View className="pt-0.5">
                      <Icon name="edit" size={18} color="textTertiary" />
                    </View>
                  </Pressable>
                </View>
              );
            })}
          </GroupedList>
        </>
      )}
      {bookmarkSheet}
    </>
  );
}
