import { bookmarkSchema, type Bookmark } from '@cuebook/core/annotations';
import { formatTimestamp } from '@cuebook/core/time';
import { useMemo } from 'react';
import { useUserCollection } from '../offline/queries';
import { useDocumentWrites } from '../offline/useDocumentWrites';

/** The bookmarks of one source, in time order. */
export function useBookmarks(sourceId: string): Bookmark[] {
  const { data } = useUserCollection('bookmarks', bookmarkSchema);
  return useMemo(
    () =>
      data
        .filter((bookmark) => bookmark.sourceId === sourceId)
        .sort((first, second) => first.startMs - second.startMs),
    [data, sourceId],
  );
}

interface BookmarkEdits {
  saveBookmark(bookmark: Bookmark): void;
  deleteBookmark(bookmark: Bookmark): void;
}

export function useBookmarkEdits(): BookmarkEdits {
  const { saveDocument, deleteDocument } = useDocumentWrites<Bookmark>('bookmarks');
  return {
    saveBookmark: (bookmark) =>
      saveDocument(bookmark, `Save the bookmark at ${formatTimestamp(bookmark.startMs)}`),
    deleteBookmark: ({ id, startMs }) =>
      deleteDocument(id, `Remove the bookmark at ${formatTimestamp(startMs)}`),
  };
}
