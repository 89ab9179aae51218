import type { ActionItemEdit } from '@cuebook/core/annotations';
import { getSpeakerName, type Speaker } from '@cuebook/core/transcript';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { getPaletteColor } from '../../theme/tokens';
import { usePlayback } from '../player/usePlayback';

interface ActionItemRowProps {
  item: ActionItemEdit;
  owner: Speaker | undefined;
  onToggle(): void;
  onEdit(): void;
}

export function ActionItemRow({ item, owner, onToggle, onEdit }: ActionItemRowProps): ReactElement {
  const { playFrom } = usePlayback();
  const status = item.isDone ? 'Done' : item.dueText;
  return (
    <View className="flex-row items-center pr-3.5">
      <Pressable
        role="checkbox"
        aria-label={item.text}
        aria-checked={item.isDone}
        onPress={onToggle}
        className="min-h-12 w-12 items-center justify-center self-stretch active:opacity-60"
      >
        <View
          className={clsx(
            'h-[22px] w-[22px] items-center justify-center rounded-full border-[1.5px]',
            item.isDone ? 'border-success bg-success' : 'border-textTertiary',
          )}
        >
          {item.isDone && <Icon name="check" size={15} color="onInverse" />}
        </View>
      </Pressable>
      <Pressable
        role="button"
        accessibilityHint="Edits the action item"
        onPress={onEdit}
        className="min-h-12 flex-1 justify-center py-2.5 pr-3 active:opacity-60"
      >
        <Text
          weight="medium"
          color={item.isDone ? 'textTertiary' : 'text'}
          className={item.isDone ? 'line-through' : 'no-underline'}
        >
          {item.text}
        </Text>
        {(owner || status) && (
          <Text variant="footnote" color="textTertiary">
            {owner && (
              <Text variant="footnote" weight="semibold" color={getPaletteColor(owner.index)}>
                {getSpeakerName(owner)}
              </Text>
            )}
            {owner && status ? ' · ' : ''}
            {status}
          </Text>
        )}
      </Pressable>
      <TimestampChip timeMs={item.startMs} onPress={playFrom} />
    </View>
  );
}
