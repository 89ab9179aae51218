import { MAX_NOTE_LENGTH } from '@cuebook/core/limits';
import { formatSpokenTime, formatTimestamp } from '@cuebook/core/time';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { TimestampChip } from '../../components/TimestampChip';
import type { Mark } from '../uploads/upload';

interface MarkListProps {
  marks: Mark[];
  onChange(marks: Mark[]): void;
  /** Without it the chips are labels. */
  onPlay?(timeMs: number): void;
}

export function MarkList({ marks, onChange, onPlay }: MarkListProps): ReactElement {
  // The mark stays set while its sheet closes.
  const [editor, setEditor] = useState<{ mark: Mark; isOpen: boolean } | null>(null);
  const closeEditor = (): void => setEditor(editor && { ...editor, isOpen: false });

  return (
    <>
      {marks.length > 0 && (
        <GroupedList separatorInset={88}>
          {marks.map((mark) => (
            <View key={mark.id} className="flex-row items-center pl-3.5">
              <TimestampChip timeMs={mark.startMs} onPress={onPlay} />
              <Pressable
                role="button"
                aria-label={`Note at ${formatSpokenTime(mark.startMs)}: ${mark.note || 'Add a note'}`}
                onPress={() => setEditor({ mark, isOpen: true })}
                className="min-h-12 flex-1 flex-row items-center gap-3 py-2 pl-3 pr-3.5 active:opacity-60"
              >
                <Text
                  variant="callout"
                  color={mark.note ? 'text' : 'textTertiary'}
                  numberOfLines={2}
                  className="flex-1"
                >
                  {mark.note || 'Add a note'}
                </Text>
                <Icon name="edit" size={18} color="textTertiary" />
              </Pressable>
            </View>
          ))}
        </GroupedList>
      )}
      {editor && (
        <TextPromptSheet
          isOpen={editor.isOpen}
          onClose={closeEditor}
          title={`Moment at ${formatTimestamp(editor.mark.startMs)}`}
          label="Note"
          initialText={editor.mark.note}
          maxLength={MAX_NOTE_LENGTH}
          isMultiline
          allowsEmpty
          onSubmit={(note) =>
            onChange(marks.map((mark) => (mark.id === editor.mark.id ? { ...mark, note } : mark)))
          }
        >
          <Button
            label="Remove this mark"
            variant="plain"
            size="medium"
            onPress={() => {
              closeEditor();
              onChange(marks.filter(({ id }) => id !== editor.mark.id));
            }}
          />
        </TextPromptSheet>
      )}
    </>
  );
}
