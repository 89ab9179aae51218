import type { Bookmark } from '@cuebook/core/annotations';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

interface BookmarkNoteProps {
  bookmark: Bookmark;
  onPress(bookmark: Bookmark): void;
}

/** A bookmark below the text of its transcript row. */
export function BookmarkNote({ bookmark, onPress }: BookmarkNoteProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityHint="Edits the bookmark"
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={() => onPress(bookmark)}
      className="max-w-full flex-row gap-1.5 self-start rounded-thumbnail bg-warningTint px-2.5 py-[7px] active:opacity-60"
    >
      <View className="pt-0.5">
        <Icon name="bookmarkFilled" size={14} color="warning" />
      </View>
      <Text
        variant="footnote"
        weight="medium"
        color={bookmark.note ? 'text' : 'warning'}
        className="shrink"
      >
        {bookmark.note || 'Add a note'}
      </Text>
    </Pressable>
  );
}
