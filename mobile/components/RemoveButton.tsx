import { useState, type ReactElement } from 'react';
import { Button } from './Button';

/** Asks for a second tap, because it sits beside a form's Save button. */
export function RemoveButton({
  label,
  onRemove,
}: {
  label: string;
  onRemove(): void;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Button
      label={isConfirming ? 'Tap again to remove' : label}
      icon="delete"
      variant="danger"
      size="medium"
      onPress={isConfirming ? onRemove : () => setIsConfirming(true)}
    />
  );
}
