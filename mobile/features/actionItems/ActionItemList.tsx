import type { ActionItemEdit } from '@cuebook/core/annotations';
import type { Summary } from '@cuebook/core/notes';
import type { Speaker } from '@cuebook/core/transcript';
import { useState, type ReactElement } from 'react';
import { GroupedList } from '../../components/GroupedList';
import { SectionHeader } from '../../components/Headers';
import { RoundButton } from '../../components/RoundButton';
import { showToast } from '../../components/Toast';
import { useServices } from '../../providers/ServicesProvider';
import { playHaptic } from '../../theme/haptics';
import { ActionItemRow } from './ActionItemRow';
import { ActionItemSheet } from './ActionItemSheet';
import { formatActionItems } from './actionItemText';
import { useActionItems, useSaveActionItem } from './queries';

interface ActionItemListProps {
  sourceTitle: string;
  summary: Summary;
  speakers: Speaker[];
}

/** The Summary tab's section with its header. Without action items it shows nothing. */
export function ActionItemList({
  sourceTitle,
  summary,
  speakers,
}: ActionItemListProps): ReactElement {
  const { sharing } = useServices();
  const items = useActionItems(summary);
  const saveActionItem = useSaveActionItem();
  const [openItem, setOpenItem] = useState<ActionItemEdit | null>(null);

  function shareItems(): void {
    sharing
      .shareText(formatActionItems(sourceTitle, items, speakers))
      .catch(() => showToast("We couldn't open the share sheet. Please try again.", 'error'));
  }

  function toggleItem(item: ActionItemEdit): void {
    playHaptic('selection');
    saveActionItem({ ...item, isDone: !item.isDone });
  }

  return (
    <>
      {items.length > 0 && (
        <>
          <SectionHeader
            title="Action items"
            detail={`${items.filter(({ isDone }) => isDone).length} of ${items.length} done`}
            trailing={
              <RoundButton
                icon="share"
                label="Share action items"
                variant="plain"
                color="accent"
                size={26}
                iconSize={19}
                onPress={shareItems}
              />
            }
          />
          <GroupedList separatorInset={48}>
            {items.map((item) => (
              <ActionItemRow
                key={item.id}
                item={item}
                owner={speakers.find(({ id }) => id === item.ownerSpeakerId)}
                onToggle={() => toggleItem(item)}
                onEdit={() => setOpenItem(item)}
              />
            ))}
          </GroupedList>
        </>
      )}
      {openItem && (
        <ActionItemSheet item={openItem} speakers={speakers} onClosed={() => setOpenItem(null)} />
      )}
    </>
  );
}
