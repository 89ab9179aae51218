import { PLAN_LIMITS } from '@cuebook/core/plans';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { useIsShortScreen } from '../../theme/screenSize';
import { SHADOWS } from '../../theme/tokens';
import { useUser } from '../offline/queries';
import { useIsOnline } from '../offline/useIsOnline';
import { useStartRecording } from '../recorder/useStartRecording';

const WAVEFORM_HEIGHTS = [16, 34, 52, 28, 44, 22, 12];

function LibraryIllustration(): ReactElement {
  return (
    <View aria-hidden className="h-[190px] w-[264px] items-center">
      <Svg width={264} height={130} viewBox="0 0 264 130">
        <G transform="rotate(-12 58 78)">
          <Rect x={10} y={28} width={96} height={96} rx={20} fill="#1B1F5E" />
          <Path d="M58 44a22 22 0 1 0 22 30 18 18 0 0 1-22-30z" fill="#FFE08A" />
          <Circle cx={28} cy={48} r={1.6} fill="#FFFFFF" />
          <Circle cx={24} cy={84} r={1.2} fill="#FFFFFF" />
        </G>
        <G transform="rotate(12 206 78)">
          <Rect x={158} y={28} width={96} height={96} rx={20} fill="#6B3BD0" />
          {WAVEFORM_HEIGHTS.map((height, index) => (
            <Rect
              key={index}
              x={176 + index * 9.5}
              y={72 - height / 2}
              width={5}
              height={height}
              rx={2.5}
              fill="#E9DFFF"
            />
          ))}
        </G>
        <Rect x={78} y={2} width={108} height={112} rx={22} fill="#123F26" />
        <Path d="M112 88C96 56 114 26 154 18c12 36-2 68-42 70z" fill="#6FCF5B" />
        <Path
          d="M106 102c12-28 26-54 44-78M122 68l-6-20M122 68l22-4M133 50l-3-16M133 50l17-3"
          stroke="#DDF7C9"
          strokeWidth={2.2}
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={163} cy={26} r={13} fill="#FFCB47" />
      </Svg>
      <View
        className="absolute bottom-0 w-[244px] gap-2.5 rounded-card bg-raised p-3.5"
        style={SHADOWS.floating}
      >
        {[42_000, 252_000].map((timeMs, index) => (
          <View key={timeMs} className="flex-row items-center gap-3">
            <TimestampChip timeMs={timeMs} isActive={index === 0} />
            <View className={`h-2.5 rounded-full bg-border ${index === 0 ? 'flex-1' : 'w-24'}`} />
          </View>
        ))}
      </View>
    </View>
  );
}

export function EmptyLibrary(): ReactElement {
  const isOnline = useIsOnline();
  const startRecording = useStartRecording();
  const hasSpaceForIllustration = !useIsShortScreen();
  const isFree = useUser().data?.plan === 'free';
  return (
    <EmptyState
      illustration={hasSpaceForIllustration && <LibraryIllustration />}
      title="Add your first video or recording"
      message="Get a summary, a transcript and a mind map, each line linked to its moment."
    >
      <Button
        label="Add a link or file"
        icon="add"
        isDisabled={!isOnline}
        onPress={() => router.push('/add')}
      />
      <Button
        label="Start recording"
        variant="secondary"
        leading={<Icon name="microphone" color="record" />}
        onPress={() => startRecording()}
      />
      {isFree && (
        <Text variant="footnote" color="textTertiary" className="pt-1.5 text-center">
          {PLAN_LIMITS.free.minutes} free minutes every month
        </Text>
      )}
    </EmptyState>
  );
}
