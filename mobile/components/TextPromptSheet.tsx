import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { BottomSheet } from './Sheet';
import { TextField } from './TextField';

interface TextPromptSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  label: string;
  initialText: string;
  maxLength: number;
  isMultiline?: boolean;
  allowsEmpty?: boolean;
  submitLabel?: string;
  /** Receives the trimmed text. */
  onSubmit(text: string): void;
  /** Shown below the field. */
  children?: ReactNode;
}

/** Edits one text. Closing with unsaved changes asks first. */
export function TextPromptSheet({
  label,
  initialText,
  maxLength,
  isMultiline = false,
  allowsEmpty = false,
  submitLabel = 'Save',
  onSubmit,
  onClose,
  children,
  ...sheetProps
}: TextPromptSheetProps): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const text = draft ?? initialText;
  const isSubmittable = allowsEmpty || text.trim() !== '';

  function submitText(): void {
    if (!isSubmittable) return;
    onClose();
    onSubmit(text.trim());
  }

  function requestClose(): void {
    if (text === initialText || isConfirmingDiscard) onClose();
    else setIsConfirmingDiscard(true);
  }

  function resetDraft(): void {
    setDraft(null);
    setIsConfirmingDiscard(false);
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClose={requestClose}
      onClosed={resetDraft}
      footer={
        <View className="flex-row gap-2">
          {isConfirmingDiscard && (
            <Button label="Discard changes" variant="danger" className="flex-1" onPress={onClose} />
          )}
          <Button
            label={submitLabel}
            isDisabled={!isSubmittable}
            className="flex-1"
            onPress={submitText}
          />
        </View>
      }
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setDraft}
        maxLength={maxLength}
        multiline={isMultiline}
        autoFocus
        selectTextOnFocus={!isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        onSubmitEditing={isMultiline ? undefined : submitText}
      />
      {children}
    </BottomSheet>
  );
}
