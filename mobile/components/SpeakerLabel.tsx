import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PaletteColor } from '../theme/tokens';
import { Text } from './Text';

interface SpeakerLabelProps {
  name: string;
  color: PaletteColor;
}

/** The number of "Speaker 2", otherwise the first letter of the name. */
function getInitial(name: string): string {
  return /^Speaker (\d+)$/.exec(name)?.[1] ?? ([...name][0] ?? '').toUpperCase();
}

export function SpeakerAvatar({ name, color }: SpeakerLabelProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`h-[22px] w-[22px] items-center justify-center rounded-full bg-${color}`}
    >
      <Text variant="tabLabel" weight="bold" color="onInverse" allowFontScaling={false}>
        {getInitial(name)}
      </Text>
    </View>
  );
}

export function SpeakerLabel({ name, color }: SpeakerLabelProps): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-2">
      <SpeakerAvatar name={name} color={color} />
      <Text variant="label" color={color} numberOfLines={1} className="shrink">
        {name}
      </Text>
    </View>
  );
}
