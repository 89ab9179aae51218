import { formatCount } from '@cuebook/core/plurals';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAccount } from '../../providers/AccountProvider';

/** Lists the queued edits that the server refused, until the user retries or discards them. */
export function RejectedWritesNotice(): ReactElement | null {
  const { writeQueue } = useAccount();
  const entries = useStore(
    writeQueue.store,
    useShallow((state) => state.entries.filter(({ isRejected }) => isRejected)),
  );
  const [isOpen, setIsOpen] = useState(false);
  if (entries.length === 0) return null;

  function resolveEntries(resolve: () => Promise<void>): void {
    setIsOpen(false);
    void resolve();
  }

  return (
    <View className="mx-4 mb-2.5 flex-row items-center gap-2.5 rounded-card bg-dangerTint py-2.5 pl-3.5 pr-2.5">
      <Icon name="error" color="danger" />
      <Text role="alert" variant="label" color="danger" className="flex-1">
        {`${formatCount(entries.length, 'change')} couldn't be saved`}
      </Text>
      <Button label="Review" variant="secondary" size="small" onPress={() => setIsOpen(true)} />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Unsaved changes"
        subtitle="What they changed may have been deleted on another device."
        footer={
          <>
            <Button label="Try again" onPress={() => resolveEntries(writeQueue.retryRejected)} />
            <Button
              label="Discard"
              variant="danger"
              onPress={() => resolveEntries(writeQueue.discardRejected)}
            />
          </>
        }
      >
        <GroupedList separatorInset={14}>
          {entries.map(({ sequenceNumber, description }) => (
            <ListRow key={sequenceNumber} label={description} />
          ))}
        </GroupedList>
      </BottomSheet>
    </View>
  );
}
