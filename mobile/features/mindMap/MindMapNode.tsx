import { memo, type ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { RADII, SHADOWS, type ColorName, type Colors } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { usePlayback } from '../player/usePlayback';
import { CollapseButton } from './CollapseButton';
import { getTitleVariant, NODE_PADDING, type NodeBox } from './mindMapLayout';
import type { TreeNode } from './mindTree';
import type { NodeProps } from './nodeProps';

/** The largest text scale that the layout makes room for; zooming enlarges further. */
export const MAX_FONT_SCALE = 1.4;

function getFaceStyle(node: TreeNode, isActive: boolean, colors: Colors): ViewStyle {
  if (node.depth === 0) return { backgroundColor: colors.inverse, ...SHADOWS.floating };
  const color = colors[node.color];
  const isSection = node.depth === 1;
  return {
    backgroundColor: isSection ? `${color}12` : colors.surface,
    borderColor: isSection || isActive ? color : `${color}55`,
    borderWidth: (isSection ? 1.5 : 1) + (isActive ? 0.5 : 0),
    ...(isActive && { boxShadow: `0 0 0 4px ${color}2E` }),
  };
}

function getTitleColor({ depth, color }: TreeNode): ColorName {
  if (depth === 0) return 'onInverse';
  return depth === 1 ? color : 'text';
}

export const MindMapNode = memo(function MindMapNode({
  box,
  isActive,
  isCollapsed,
  onOpen,
  onToggle,
}: NodeProps & { box: NodeBox }): ReactElement {
  const { node, lineCount, ...frame } = box;
  const { playFrom } = usePlayback();
  const colors = useColors();
  const isRoot = node.depth === 0;
  const borderRadius = node.depth === 2 ? RADII.thumbnail : RADII.card;
  return (
    <View
      className="absolute justify-center gap-[5px] bg-surface"
      style={{ ...frame, borderRadius, paddingHorizontal: NODE_PADDING }}
    >
      {/* A sibling of the chip, because screen readers cannot reach a button inside a button. */}
      <Pressable
        role="button"
        aria-label={node.title}
        aria-selected={isActive}
        accessibilityHint="Opens the transcript at this point"
        onPress={() => onOpen(node.startMs)}
        className="absolute inset-0 active:opacity-50"
        style={{ borderRadius, ...getFaceStyle(node, isActive, colors) }}
      />
      <View aria-hidden pointerEvents="none">
        <Text
          variant={getTitleVariant(node)}
          weight={node.depth < 2 ? 'bold' : 'semibold'}
          color={getTitleColor(node)}
          numberOfLines={lineCount}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={isRoot ? 'text-center' : ''}
        >
          {node.title}
        </Text>
      </View>
      {!isRoot && (
        <View pointerEvents="box-none" className="flex-row items-center justify-between">
          <TimestampChip timeMs={node.startMs} isActive={isActive} onPress={playFrom} />
          <CollapseButton node={node} isCollapsed={isCollapsed} onToggle={onToggle} />
        </View>
      )}
    </View>
  );
});
