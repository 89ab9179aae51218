import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { memo, useMemo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useBottomBarInset } from '../../components/BottomBar';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { usePlayback } from '../player/usePlayback';
import type { SourceTabProps } from '../source/sourceTab';
import { CollapseButton } from './CollapseButton';
import { listVisibleNodes, type TreeNode } from './mindTree';
import type { NodeProps } from './nodeProps';
import type { MindMap } from './useMindMap';

interface OutlineRowProps extends NodeProps {
  node: TreeNode;
  isLastOfSection: boolean;
}

/** The rows of one section form a card. */
const OutlineRow = memo(function OutlineRow(props: OutlineRowProps): ReactElement {
  const { node, isLastOfSection, isActive, isCollapsed, onOpen, onToggle } = props;
  const { playFrom } = usePlayback();
  const isSection = node.depth === 1;
  return (
    <View
      className={clsx(
        'flex-row items-center gap-3 px-3.5',
        isActive ? 'bg-activeRow' : 'bg-surface',
        isSection && 'rounded-t-card',
        isLastOfSection && 'mb-2.5 rounded-b-card',
      )}
    >
      <Pressable
        role="button"
        aria-label={node.title}
        aria-selected={isActive}
        accessibilityHint="Opens the transcript at this point"
        onPress={() => onOpen(node.startMs)}
        className={clsx(
          'min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-50',
          isSection ? 'py-3.5' : 'py-2.5',
        )}
        style={{ paddingStart: (node.depth - 1) * 14 }}
      >
        <View
          className={clsx(
            `rounded-full bg-${node.color}`,
            isSection ? 'w-1 self-stretch' : 'h-1.5 w-1.5',
          )}
        />
        <Text
          variant={isSection ? 'headline' : 'callout'}
          color={isSection ? node.color : 'text'}
          className="flex-1"
        >
          {node.title}
        </Text>
      </Pressable>
      <CollapseButton node={node} isCollapsed={isCollapsed} onToggle={onToggle} />
      <TimestampChip timeMs={node.startMs} isActive={isActive} onPress={playFrom} />
    </View>
  );
});

interface MindMapOutlineProps extends Pick<SourceTabProps, 'onScroll'> {
  mindMap: MindMap;
  onOpen(startMs: number): void;
}

export function MindMapOutline({ mindMap, onOpen, onScroll }: MindMapOutlineProps): ReactElement {
  const { root, collapsedIds, activeIds, toggleNode } = mindMap;
  const paddingBottom = useBottomBarInset();
  const nodes = useMemo(() => listVisibleNodes(root, collapsedIds).slice(1), [root, collapsedIds]);
  return (
    <FlashList
      data={nodes}
      extraData={activeIds}
      keyExtractor={(node) => node.id}
      getItemType={(node) => node.depth}
      onScroll={onScroll}
      scrollEventThrottle={32}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
      renderItem={({ item: node, index }) => (
        <OutlineRow
          node={node}
          isLastOfSection={(nodes[index + 1]?.depth ?? 1) === 1}
          isActive={activeIds.includes(node.id)}
          isCollapsed={collapsedIds.has(node.id)}
          onOpen={onOpen}
          onToggle={toggleNode}
        />
      )}
    />
  );
}
