import { MAX_NOTE_LENGTH } from '@cuebook/core/limits';
import { CLOZE_BLANK } from '@cuebook/core/study';
import { useState, type ReactElement } from 'react';
import { FieldLabel, FormSheet } from '../../components/FormSheet';
import { RemoveButton } from '../../components/RemoveButton';
import { TextField } from '../../components/TextField';
import { useSaveCard } from './queries';
import type { StudyCard } from './studyCards';

interface CardSheetProps {
  card: StudyCard;
  onClosed(): void;
}

export function CardSheet({ card, onClosed }: CardSheetProps): ReactElement {
  const saveCard = useSaveCard();
  const [isOpen, setIsOpen] = useState(true);
  const [question, setQuestion] = useState(card.question);
  const [answer, setAnswer] = useState(card.answer);
  const [explanation, setExplanation] = useState(card.explanation);
  const texts = {
    question: question.trim(),
    answer: answer.trim(),
    explanation: explanation.trim(),
  };
  return (
    <FormSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
      title="Edit card"
      subtitle={`Type ${CLOZE_BLANK} in the question to leave a blank.`}
      hasChanges={
        question !== card.question || answer !== card.answer || explanation !== card.explanation
      }
      isValid={texts.question !== '' && texts.answer !== ''}
      onSubmit={() => saveCard({ ...card, ...texts })}
    >
      <FieldLabel>Question</FieldLabel>
      <TextField
        label="Question"
        value={question}
        onChangeText={setQuestion}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        error={texts.question ? null : 'Write a question.'}
      />
      <FieldLabel>Answer</FieldLabel>
      <TextField
        label="Answer"
        value={answer}
        onChangeText={setAnswer}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        error={texts.answer ? null : 'Write the answer.'}
      />
      <FieldLabel>Explanation</FieldLabel>
      <TextField
        label="Explanation"
        placeholder="Optional"
        value={explanation}
        onChangeText={setExplanation}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <RemoveButton
        label="Remove card"
        onRemove={() => {
          setIsOpen(false);
          saveCard({ ...card, isRemoved: true });
        }}
      />
    </FormSheet>
  );
}
