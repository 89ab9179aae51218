import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { BottomSheet } from './Sheet';
import { Text } from './Text';

interface FormSheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Called once the sheet has left the screen. */
  onClosed(): void;
  title: string;
  subtitle?: string;
  hasChanges: boolean;
  isValid: boolean;
  submitLabel?: string;
  onSubmit(): void;
  children: ReactNode;
}

/** A sheet of fields with a Save button. Closing with unsaved changes asks first. */
export function FormSheet({
  hasChanges,
  isValid,
  submitLabel = 'Save',
  onSubmit,
  onClose,
  onClosed,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <BottomSheet
      {...sheetProps}
      onClose={() =>
        hasChanges && !isConfirmingDiscard ? setIsConfirmingDiscard(true) : onClose()
      }
      onClosed={() => {
        setIsConfirmingDiscard(false);
        onClosed();
      }}
      footer={
        <View className="flex-row gap-2">
          {isConfirmingDiscard && (
            <Button label="Discard changes" variant="danger" className="flex-1" onPress={onClose} />
          )}
          <Button
            label={submitLabel}
            isDisabled={!isValid}
            className="flex-1"
            onPress={() => {
              onClose();
              onSubmit();
            }}
          />
        </View>
      }
    />
  );
}

/** A visible label above a field, which carries the same text for screen readers. */
export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text aria-hidden variant="label" color="textSecondary" className="-mb-1.5 px-1">
      {children}
    </Text>
  );
}
