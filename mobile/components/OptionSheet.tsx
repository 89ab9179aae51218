import type { ReactElement } from 'react';
import { GroupedList } from './GroupedList';
import { ListRow } from './ListRow';
import { BottomSheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose(): void;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

/** A single choice from a list. Closes on selection. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <GroupedList separatorInset={14}>
        {options.map(({ value: optionValue, ...row }) => (
          <ListRow
            key={String(optionValue)}
            {...row}
            isChecked={optionValue === value}
            onPress={() => {
              onSelect(optionValue);
              sheetProps.onClose();
            }}
          />
        ))}
      </GroupedList>
    </BottomSheet>
  );
}
