import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';

interface SuggestionChipProps {
  label: string;
  icon?: IconName;
  onPress(): void;
}

export function SuggestionChip({
  label,
  icon = 'followUp',
  onPress,
}: SuggestionChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 max-w-full flex-row items-center gap-2 self-start rounded-[22px] border border-border py-2 pl-3.5 pr-4 active:bg-fill"
    >
      <Icon name={icon} size={16} color="textTertiary" />
      <Text variant="label" weight="medium" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
