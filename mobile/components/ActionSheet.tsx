import { useRef, type ComponentProps, type ReactElement } from 'react';
import { GroupedList } from './GroupedList';
import { ListRow } from './ListRow';
import { BottomSheet } from './Sheet';

export interface SheetAction extends Omit<ComponentProps<typeof ListRow>, 'onPress'> {
  onPress(): void;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  /** Each group is one card. */
  actionGroups: SheetAction[][];
}

/** A menu. The chosen action runs after the sheet has closed, so it can open another sheet. */
export function ActionSheet({ actionGroups, ...sheetProps }: ActionSheetProps): ReactElement {
  const chosenAction = useRef<SheetAction | null>(null);

  function runChosenAction(): void {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet {...sheetProps} onClosed={runChosenAction}>
      {actionGroups
        .filter((actions) => actions.length > 0)
        .map((actions, groupIndex) => (
          <GroupedList
            key={groupIndex}
            separatorInset={actions[0]?.icon || actions[0]?.leading ? undefined : 14}
          >
            {actions.map((action, actionIndex) => (
              <ListRow
                key={actionIndex}
                {...action}
                onPress={() => {
                  chosenAction.current = action;
                  sheetProps.onClose();
                }}
              />
            ))}
          </GroupedList>
        ))}
    </BottomSheet>
  );
}
