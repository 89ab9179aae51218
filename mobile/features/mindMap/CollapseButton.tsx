import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { TreeNode } from './mindTree';
import type { NodeProps } from './nodeProps';

type CollapseButtonProps = Pick<NodeProps, 'isCollapsed' | 'onToggle'> & { node: TreeNode };

/** Shows how many children are hidden. A node without children has none. */
export function CollapseButton({
  node,
  isCollapsed,
  onToggle,
}: CollapseButtonProps): ReactElement | null {
  if (node.children.length === 0) return null;
  return (
    <Pressable
      role="button"
      aria-label={`${isCollapsed ? 'Expand' : 'Collapse'} ${node.title}`}
      aria-expanded={!isCollapsed}
      hitSlop={10}
      onPress={() => onToggle(node.id)}
      className={`min-h-6 min-w-6 items-center justify-center rounded-full px-1 active:opacity-60 ${isCollapsed ? `bg-${node.color}` : 'bg-fill dark:bg-border'}`}
    >
      {isCollapsed ? (
        <Text variant="caption" weight="bold" color="onInverse" maxFontSizeMultiplier={1.2}>
          +{node.children.length}
        </Text>
      ) : (
        <Icon name="minus" size={14} color="textSecondary" />
      )}
    </Pressable>
  );
}
