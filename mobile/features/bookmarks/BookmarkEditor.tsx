import type { Bookmark } from '@cuebook/core/annotations';
import { MAX_NOTE_LENGTH } from '@cuebook/core/limits';
import { formatTimestamp, SECOND_MS } from '@cuebook/core/time';
import type { StoredSegment } from '@cuebook/core/transcript';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FormSheet } from '../../components/FormSheet';
import { RemoveButton } from '../../components/RemoveButton';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { playHaptic } from '../../theme/haptics';
import { findBookmarkSegment } from './bookmarkSegments';
import { useBookmarkEdits, useBookmarks } from './queries';

interface BookmarkSheetProps {
  bookmark: Bookmark;
  quote: string | undefined;
  onClosed(): void;
}

function BookmarkSheet({ bookmark, quote, onClosed }: BookmarkSheetProps): ReactElement {
  const { saveBookmark, deleteBookmark } = useBookmarkEdits();
  const [isOpen, setIsOpen] = useState(true);
  const [note, setNote] = useState(bookmark.note);
  const hasChanges = note.trim() !== bookmark.note;
  const kindName = bookmark.segmentId === null ? 'Bookmark' : 'Highlight';
  return (
    <FormSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
      title={kindName}
      subtitle={`Saved at ${formatTimestamp(bookmark.startMs)}`}
      hasChanges={hasChanges}
      isValid
      submitLabel={hasChanges ? 'Save' : 'Done'}
      onSubmit={() => hasChanges && saveBookmark({ ...bookmark, note: note.trim() })}
    >
      {quote ? (
        <View className="flex-row gap-3 rounded-card bg-surface p-3.5">
          <View className="w-[3px] rounded-full bg-currentMatch" />
          <Text variant="callout" color="textSecondary" numberOfLines={4} className="flex-1">
            {quote}
          </Text>
        </View>
      ) : null}
      <TextField
        label="Note"
        placeholder="Add a note (optional)"
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <RemoveButton
        label={`Remove ${kindName.toLowerCase()}`}
        onRemove={() => {
          setIsOpen(false);
          deleteBookmark(bookmark);
        }}
      />
    </FormSheet>
  );
}

interface BookmarkEditor {
  /** Saves a bookmark at once, then offers a note. `segmentId` makes it a highlight. */
  addBookmark(startMs: number, segmentId?: string): void;
  editBookmark(bookmark: Bookmark): void;
  /** Render it once, anywhere on the screen. */
  bookmarkSheet: ReactElement | null;
}

export function useBookmarkEditor(
  sourceId: string,
  segments: readonly StoredSegment[],
): BookmarkEditor {
  const bookmarks = useBookmarks(sourceId);
  const { saveBookmark } = useBookmarkEdits();
  const [openBookmark, setOpenBookmark] = useState<Bookmark | null>(null);

  function addBookmark(startMs: number, segmentId?: string): void {
    playHaptic('medium');
    const existingBookmark = bookmarks.find(
      (bookmark) =>
        bookmark.segmentId === (segmentId ?? null) &&
        Math.abs(bookmark.startMs - startMs) < SECOND_MS,
    );
    if (existingBookmark) return setOpenBookmark(existingBookmark);
    const bookmark = {
      id: randomUUID(),
      sourceId,
      startMs: Math.round(startMs),
      segmentId: segmentId ?? null,
      note: '',
      createdAt: Date.now(),
    };
    saveBookmark(bookmark);
    setOpenBookmark(bookmark);
  }

  return {
    addBookmark,
    editBookmark: setOpenBookmark,
    bookmarkSheet: openBookmark && (
      <BookmarkSheet
        key={openBookmark.id}
        bookmark={openBookmark}
        quote={findBookmarkSegment(openBookmark, segments)?.text}
        onClosed={() => setOpenBookmark(null)}
      />
    ),
  };
}
