import type { ActionItemEdit } from '@cuebook/core/annotations';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@cuebook/core/limits';
import { formatTimestamp } from '@cuebook/core/time';
import { getSpeakerName, type Speaker } from '@cuebook/core/transcript';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { FieldLabel, FormSheet } from '../../components/FormSheet';
import { RemoveButton } from '../../components/RemoveButton';
import { TextField } from '../../components/TextField';
import { useSaveActionItem } from './queries';

interface ActionItemSheetProps {
  item: ActionItemEdit;
  speakers: Speaker[];
  onClosed(): void;
}

export function ActionItemSheet({ item, speakers, onClosed }: ActionItemSheetProps): ReactElement {
  const saveActionItem = useSaveActionItem();
  const [isOpen, setIsOpen] = useState(true);
  const [text, setText] = useState(item.text);
  const [dueText, setDueText] = useState(item.dueText ?? '');
  const [ownerSpeakerId, setOwnerSpeakerId] = useState(item.ownerSpeakerId);
  const isValid = text.trim() !== '';
  return (
    <FormSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
      title="Action item"
      subtitle={`Said at ${formatTimestamp(item.startMs)}`}
      hasChanges={
        text !== item.text ||
        dueText !== (item.dueText ?? '') ||
        ownerSpeakerId !== item.ownerSpeakerId
      }
      isValid={isValid}
      onSubmit={() =>
        saveActionItem({
          ...item,
          text: text.trim(),
          dueText: dueText.trim() || null,
          ownerSpeakerId,
        })
      }
    >
      <FieldLabel>Task</FieldLabel>
      <TextField
        label="Task"
        value={text}
        onChangeText={setText}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        error={isValid ? null : 'Describe the task.'}
      />
      <FieldLabel>Owner</FieldLabel>
      <View className="flex-row flex-wrap gap-x-1.5 gap-y-2.5">
        <FilterChip
          label="No one"
          isSelected={ownerSpeakerId === null}
          onPress={() => setOwnerSpeakerId(null)}
        />
        {speakers.map((speaker) => (
          <FilterChip
            key={speaker.id}
            label={getSpeakerName(speaker)}
            isSelected={ownerSpeakerId === speaker.id}
            onPress={() => setOwnerSpeakerId(speaker.id)}
          />
        ))}
      </View>
      <FieldLabel>Due</FieldLabel>
      <TextField
        label="Due"
        placeholder="Friday, next week…"
        icon="clock"
        value={dueText}
        onChangeText={setDueText}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <RemoveButton
        label="Remove action item"
        onRemove={() => {
          setIsOpen(false);
          saveActionItem({ ...item, isRemoved: true });
        }}
      />
    </FormSheet>
  );
}
