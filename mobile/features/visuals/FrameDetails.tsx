import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { usePlayback } from '../player/usePlayback';
import type { FrameItem } from './frameItems';

const TEXT_OPTIONS = [
  { value: 'spoken', label: 'What was said' },
  { value: 'shown', label: 'Text on screen' },
] as const;

/** A frame's title and times, with the words spoken over it or the text on it. */
export function FrameDetails({ item }: { item: FrameItem }): ReactElement {
  const { frame, title, segments, appearanceTimesMs } = item;
  const { playFrom } = usePlayback();
  const [selectedText, setSelectedText] = useState<'spoken' | 'shown'>('spoken');
  const spokenText = segments.map((segment) => segment.text).join(' ');
  const text = selectedText === 'shown' && frame.text ? frame.text : spokenText;
  return (
    <View className="mx-4 h-[36%] min-h-[196px] overflow-hidden rounded-card bg-surface pb-2">
      <ScrollView key={frame.id} contentContainerClassName="gap-2.5 p-3.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-2.5">
          <Text role="heading" variant="headline" className="mr-auto shrink">
            {title}
          </Text>
          {appearanceTimesMs.map((timeMs) => (
            <TimestampChip key={timeMs} timeMs={timeMs} onPress={playFrom} />
          ))}
        </View>
        {frame.text ? (
          <SegmentedControl
            options={TEXT_OPTIONS}
            value={selectedText}
            onChange={(value) => setSelectedText(value)}
          />
        ) : null}
        <Text selectable variant="callout" color={text ? 'textSecondary' : 'textTertiary'}>
          {text || 'Nothing was said while this was on screen.'}
        </Text>
      </ScrollView>
    </View>
  );
}
