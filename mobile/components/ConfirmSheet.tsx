import type { ReactElement } from 'react';
import { Button } from './Button';
import { BottomSheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  function confirmAction(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button label={confirmLabel} variant="danger" onPress={confirmAction} />
          <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
        </>
      }
    >
      <Text color="textSecondary" className="px-1 pb-1">
        {message}
      </Text>
    </BottomSheet>
  );
}
