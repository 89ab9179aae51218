import { formatCount } from '@cuebook/core/plurals';
import type { Source } from '@cuebook/core/source';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { CollectionPicker } from '../collections/CollectionPicker';
import { DeleteSourcesSheet } from './DeleteSourcesSheet';
import { useSourceEdits } from './queries';

/** Replaces the Library's title while sources are being selected. */
export function SelectionHeader({
  sources,
  onDone,
}: {
  sources: Source[];
  onDone(): void;
}): ReactElement {
  const { moveSource } = useSourceEdits();
  const [openSheet, setOpenSheet] = useState<'move' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onDone();
        return true;
      });
      return () => subscription.remove();
    }, [onDone]),
  );

  function moveSources(collectionId: string | null): void {
    for (const source of sources) moveSource(source, collectionId);
    showToast(`Moved ${formatCount(sources.length, 'source')}`);
    onDone();
  }

  return (
    <View className="min-h-[58px] flex-row items-center gap-2 px-4 pb-2 pt-1.5">
      <RoundButton icon="close" label="Stop selecting" onPress={onDone} />
      <Text role="heading" variant="sectionTitle" className="flex-1 pl-1">
        {sources.length === 0 ? 'Select sources' : `${sources.length} selected`}
      </Text>
      <RoundButton
        icon="collection"
        label="Move to collection"
        isDisabled={sources.length === 0}
        onPress={() => setOpenSheet('move')}
      />
      <RoundButton
        icon="delete"
        label="Delete selected"
        color="danger"
        isDisabled={sources.length === 0}
        onPress={() => setOpenSheet('delete')}
      />
      <CollectionPicker
        isOpen={openSheet === 'move'}
        onClose={closeSheet}
        title="Move to collection"
        value={undefined}
        onSelect={moveSources}
      />
      <DeleteSourcesSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        sources={sources}
        onDeleted={onDone}
      />
    </View>
  );
}
