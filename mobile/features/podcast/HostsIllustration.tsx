import { HOST_NAMES, type Voice } from '@cuebook/core/podcast';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { SHADOWS } from '../../theme/tokens';
import { HOST_COLORS } from './hosts';

const BAR_HEIGHTS: Record<Voice, number[]> = {
  A: [6, 12, 20, 14, 26, 18, 10, 22, 28, 16, 8, 14, 6],
  B: [8, 18, 12, 24, 16, 8, 20, 28, 14, 22, 10, 16, 6],
};

function SpeechBubble({ voice }: { voice: Voice }): ReactElement {
  const color = HOST_COLORS[voice];
  const isLeft = voice === 'A';
  return (
    <View
      className={`items-end gap-2 ${isLeft ? 'flex-row self-start' : 'flex-row-reverse self-end'}`}
    >
      <View className={`h-11 w-11 items-center justify-center rounded-full bg-${color}`}>
        <Text variant="sectionTitle" color="onInverse" allowFontScaling={false}>
          {HOST_NAMES[voice].charAt(0)}
        </Text>
      </View>
      <View
        className={`h-[52px] flex-row items-center gap-[5px] rounded-[22px] bg-raised px-4 ${isLeft ? 'rounded-bl-md' : 'rounded-br-md'}`}
        style={SHADOWS.control}
      >
        {BAR_HEIGHTS[voice].map((height, index) => (
          <View key={index} className={`w-[3px] rounded-full bg-${color}`} style={{ height }} />
        ))}
      </View>
    </View>
  );
}

/** The two hosts in conversation. */
export function HostsIllustration(): ReactElement {
  return (
    <View aria-hidden className="w-60 gap-2.5">
      <SpeechBubble voice="A" />
      <SpeechBubble voice="B" />
    </View>
  );
}
