import { useState, type ReactElement, type ReactNode } from 'react';
import { FormSheet } from './FormSheet';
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
  const text = draft ?? initialText;
  const isSubmittable = allowsEmpty || text.trim() !== '';

  function submitText(): void {
    if (!isSubmittable) return;
    onClose();
    onSubmit(text.trim());
  }

  return (
    <FormSheet
      {...sheetProps}
      onClose={onClose}
      onClosed={() => setDraft(null)}
      hasChanges={text !== initialText}
      isValid={isSubmittable}
      submitLabel={submitLabel}
      onSubmit={() => onSubmit(text.trim())}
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
    </FormSheet>
  );
}
