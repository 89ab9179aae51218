import { SECOND_MS } from '@cuebook/core/time';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { playHaptic } from '../../theme/haptics';
import type { ColorName } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { usePlayback, usePlaybackState } from './usePlayback';

const SKIP_SECONDS = 15;
const RATES = [1, 1.25, 1.5, 2, 0.75];
const BUTTON_CLASS = 'h-11 min-w-11 items-center justify-center active:opacity-50';

export function PlayButton({ size = 44 }: { size?: number }): ReactElement {
  const playback = usePlayback();
  const isPlaying = usePlaybackState((state) => state.isPlaying);
  return (
    <RoundButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      variant="inverse"
      size={size}
      iconSize={size * 0.44}
      onPress={isPlaying ? playback.pause : playback.play}
    />
  );
}

/** Drawn, because Material Symbols has no 15-second glyph. */
export function SkipButton({
  direction,
  color = 'text',
}: {
  direction: 'back' | 'forward';
  color?: ColorName;
}): ReactElement {
  const playback = usePlayback();
  const stroke = useColors()[color];
  const sign = direction === 'back' ? -1 : 1;
  return (
    <Pressable
      role="button"
      aria-label={`Skip ${direction} ${SKIP_SECONDS} seconds`}
      onPress={() => playback.skipBy(sign * SKIP_SECONDS * SECOND_MS)}
      className={BUTTON_CLASS}
    >
      <View className="absolute" style={{ transform: [{ scaleX: -sign }] }}>
        <Svg
          width={28}
          height={28}
          viewBox="0 0 28 28"
          fill="none"
          stroke={stroke}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M3 14a11 11 0 1 0 3.2-7.8L3 9.4M3 3.8v5.6h5.6" />
        </Svg>
      </View>
      <Text
        variant="tabLabel"
        weight="bold"
        color={color}
        allowFontScaling={false}
        className="tracking-tighter"
      >
        {SKIP_SECONDS}
      </Text>
    </Pressable>
  );
}

/** Each tap selects the next speed. */
export function SpeedButton({ color = 'text' }: { color?: ColorName }): ReactElement {
  const playback = usePlayback();
  const rate = usePlaybackState((state) => state.rate);
  return (
    <Pressable
      role="button"
      aria-label={`Playback speed ${rate} times`}
      onPress={() => {
        playHaptic('selection');
        playback.setRate(RATES[(RATES.indexOf(rate) + 1) % RATES.length] ?? 1);
      }}
      className={BUTTON_CLASS}
    >
      <Text variant="label" weight="bold" color={color} maxFontSizeMultiplier={1.2}>
        {rate}×
      </Text>
    </Pressable>
  );
}
