import { MAX_NAME_LENGTH, MAX_SEGMENT_TEXT_LENGTH } from '@cuebook/core/limits';
import { formatCount } from '@cuebook/core/plurals';
import type { Source } from '@cuebook/core/source';
import type { Segment } from '@cuebook/core/transcript';
import { createTermCorrections } from '@cuebook/core/transcriptEdits';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FieldLabel } from '../../components/FormSheet';
import { BottomSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useTranscriptEdits } from './queries';

interface ReplaceTermSheetProps {
  isOpen: boolean;
  onClose(): void;
  source: Source;
  segments: Segment[];
}

export function ReplaceTermSheet({
  isOpen,
  onClose,
  source,
  segments,
}: ReplaceTermSheetProps): ReactElement {
  const { editTranscript } = useTranscriptEdits(source);
  const [term, setTerm] = useState('');
  const [replacement, setReplacement] = useState('');
  const corrections = useMemo(
    () =>
      createTermCorrections(segments, term, replacement).filter(
        ({ text }) => text.length <= MAX_SEGMENT_TEXT_LENGTH,
      ),
    [segments, term, replacement],
  );
  const lineCount = formatCount(corrections.length, 'line');
  const example = replacement.trim() === '' ? undefined : corrections[0];

  function replaceTerm(): void {
    editTranscript({ type: 'correctText', corrections });
    showToast(`Replaced in ${lineCount}`);
    onClose();
    setTerm('');
    setReplacement('');
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Replace a term"
      subtitle="Fix a misheard name or word everywhere."
      footer={
        <Button
          label={example ? `Replace in ${lineCount}` : 'Replace'}
          isDisabled={!example}
          onPress={replaceTerm}
        />
      }
    >
      <FieldLabel>Misheard term</FieldLabel>
      <TextField
        label="Misheard term"
        placeholder=""
        icon="search"
        value={term}
        onChangeText={setTerm}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <FieldLabel>Correct term</FieldLabel>
      <TextField
        label="Correct term"
        placeholder=""
        icon="edit"
        value={replacement}
        onChangeText={setReplacement}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {term.trim() !== '' && (
        <Text variant="footnote" color="textTertiary" numberOfLines={3} className="px-1">
          {example ? `For example: “${example.text}”` : `Found in ${lineCount}.`}
        </Text>
      )}
    </BottomSheet>
  );
}
