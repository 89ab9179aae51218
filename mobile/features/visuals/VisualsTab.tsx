import { frameKindSchema, type FrameKind } from '@cuebook/core/visuals';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBottomBarInset } from '../../components/BottomBar';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { useActiveIndex, usePlayback } from '../player/usePlayback';
import type { SourceTabProps } from '../source/sourceTab';
import { FrameCard, getCardPosition } from './FrameCard';
import { createFrameItems, FRAME_KINDS, listAppearances, type FrameItem } from './frameItems';
import { FrameViewer } from './FrameViewer';
import { NoVisuals } from './NoVisuals';

interface KindFilterProps {
  items: FrameItem[];
  selectedKind: FrameKind | null;
  onSelect(kind: FrameKind | null): void;
}

function KindFilter({ items, selectedKind, onSelect }: KindFilterProps): ReactElement {
  const kindCounts = frameKindSchema.options
    .map((kind) => ({ kind, count: items.filter(({ frame }) => frame.kind === kind).length }))
    .filter(({ count }) => count > 0);
  if (kindCounts.length < 2) return <View className="h-4" />;
  return (
    <FilterChipRow>
      <FilterChip
        label={`All ${items.length}`}
        isSelected={selectedKind === null}
        onPress={() => onSelect(null)}
      />
      {kindCounts.map(({ kind, count }) => (
        <FilterChip
          key={kind}
          label={`${FRAME_KINDS[kind].pluralLabel} ${count}`}
          isSelected={selectedKind === kind}
          onPress={() => onSelect(kind)}
        />
      ))}
    </FilterChipRow>
  );
}

export function VisualsTab({
  source,
  content,
  segments,
  onScroll,
  showInTranscript,
}: SourceTabProps): ReactElement {
  const { seekTo } = usePlayback();
  const paddingBottom = useBottomBarInset();
  const [selectedKind, setSelectedKind] = useState<FrameKind | null>(null);
  const [openedFrameId, setOpenedFrameId] = useState<string | null>(null);
  const allItems = useMemo(
    () => createFrameItems(content.frames, segments),
    [content.frames, segments],
  );
  const items = useMemo(
    () => allItems.filter(({ frame }) => selectedKind === null || frame.kind === selectedKind),
    [allItems, selectedKind],
  );
  const appearances = useMemo(() => listAppearances(allItems), [allItems]);
  const activeFrameId = appearances[useActiveIndex(appearances)]?.frameId;
  const openFrame = useCallback(
    ({ frame }: FrameItem) => {
      seekTo(frame.timeMs);
      setOpenedFrameId(frame.id);
    },
    [seekTo],
  );

  if (allItems.length === 0)
    return <NoVisuals source={source} showInTranscript={showInTranscript} />;
  return (
    <View className="flex-1">
      <KindFilter items={allItems} selectedKind={selectedKind} onSelect={setSelectedKind} />
      <FlashList
        key={selectedKind}
        data={items}
        extraData={activeFrameId}
        keyExtractor={({ frame }) => frame.id}
        getItemType={(_, index) => (index === 0 ? 'featured' : 'row')}
        onScroll={onScroll}
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
        renderItem={({ item, index }) => (
          <FrameCard
            item={item}
            position={getCardPosition(index, items.length)}
            isActive={item.frame.id === activeFrameId}
            onOpen={openFrame}
          />
        )}
      />
      {openedFrameId !== null && (
        <FrameViewer
          items={items}
          initialIndex={items.findIndex(({ frame }) => frame.id === openedFrameId)}
          onClose={() => setOpenedFrameId(null)}
          onShowInTranscript={showInTranscript}
        />
      )}
    </View>
  );
}
