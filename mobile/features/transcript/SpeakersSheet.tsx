import { MAX_NAME_LENGTH } from '@cuebook/core/limits';
import type { Source } from '@cuebook/core/source';
import { formatDuration, SECOND_MS } from '@cuebook/core/time';
import { getSpeakerName, type Segment, type Speaker } from '@cuebook/core/transcript';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { BottomSheet } from '../../components/Sheet';
import { SpeakerAvatar, SpeakerLabel } from '../../components/SpeakerLabel';
import { Text } from '../../components/Text';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { useSheet, type SheetState } from '../../components/useSheet';
import { getPaletteColor } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useTranscriptEdits } from './queries';

export function RenameSpeakerSheet({
  source,
  sheet,
}: {
  source: Source;
  sheet: SheetState<Speaker>;
}): ReactElement | null {
  const { editTranscript } = useTranscriptEdits(source);
  const speaker = sheet.subject;
  if (!speaker) return null;
  return (
    <TextPromptSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title="Rename speaker"
      subtitle="The name changes on every line by this speaker."
      label="Speaker name"
      initialText={getSpeakerName(speaker)}
      maxLength={MAX_NAME_LENGTH}
      allowsEmpty
      onSubmit={(name) =>
        editTranscript({ type: 'renameSpeaker', speakerId: speaker.id, displayName: name || null })
      }
    />
  );
}

interface SpeakerPickerProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  speakers: Speaker[];
  onSelect(speaker: Speaker): void;
}

export function SpeakerPicker({
  speakers,
  onSelect,
  ...sheetProps
}: SpeakerPickerProps): ReactElement {
  const actions = speakers.map((speaker) => ({
    label: getSpeakerName(speaker),
    leading: (
      <SpeakerAvatar name={getSpeakerName(speaker)} color={getPaletteColor(speaker.index)} />
    ),
    onPress: () => onSelect(speaker),
  }));
  return <ActionSheet {...sheetProps} actionGroups={[actions]} />;
}

/** When a speaker talks, across the whole duration. */
function SpeakerTimeline({
  speaker,
  segments,
  durationSec,
}: {
  speaker: Speaker;
  segments: Segment[];
  durationSec: number;
}): ReactElement {
  const path = segments
    .map(
      ({ startMs, endMs }) =>
        `M${startMs / SECOND_MS} 0H${endMs / SECOND_MS}V1H${startMs / SECOND_MS}Z`,
    )
    .join('');
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-fill">
      <Svg width="100%" height="100%" viewBox={`0 0 ${durationSec} 1`} preserveAspectRatio="none">
        <Path d={path} fill={useColors()[getPaletteColor(speaker.index)]} />
      </Svg>
    </View>
  );
}

interface SpeakersSheetProps {
  isOpen: boolean;
  onClose(): void;
  source: Source;
  speakers: Speaker[];
  segments: Segment[];
}

function getSpokenMs(segments: Segment[]): number {
  return segments.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
}

function SpeakerList({
  source,
  speakers,
  segments,
}: Omit<SpeakersSheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { editTranscript } = useTranscriptEdits(source);
  const renameSheet = useSheet<Speaker>();
  const mergeSheet = useSheet<Speaker>();
  const [totalSpokenMs] = useState(() => Math.max(1, getSpokenMs(segments)));
  const mergedSpeaker = mergeSheet.subject;
  return (
    <>
      <GroupedList separatorInset={14}>
        {speakers.map((speaker) => {
          const name = getSpeakerName(speaker);
          const ownSegments = segments.filter(({ speakerId }) => speakerId === speaker.id);
          const spokenMs = getSpokenMs(ownSegments);
          return (
            <View key={speaker.id} className="gap-3 p-3.5">
              <View className="flex-row items-center justify-between gap-3">
                <SpeakerLabel name={name} color={getPaletteColor(speaker.index)} />
                <Text variant="footnote" color="textTertiary" isTabular>
                  {formatDuration(spokenMs / SECOND_MS)} ·{' '}
                  {Math.round((spokenMs / totalSpokenMs) * 100)}%
                </Text>
              </View>
              <SpeakerTimeline
                speaker={speaker}
                segments={ownSegments}
                durationSec={source.durationSec}
              />
              <View className="flex-row gap-2">
                <Button
                  label="Rename"
                  accessibilityLabel={`Rename ${name}`}
                  icon="edit"
                  variant="tinted"
                  size="small"
                  onPress={() => renameSheet.open(speaker)}
                />
                {speakers.length > 1 && (
                  <Button
                    label="Merge"
                    accessibilityLabel={`Merge ${name}`}
                    icon="merge"
                    variant="tinted"
                    size="small"
                    onPress={() => mergeSheet.open(speaker)}
                  />
                )}
              </View>
            </View>
          );
        })}
      </GroupedList>
      <RenameSpeakerSheet source={source} sheet={renameSheet} />
      {mergedSpeaker && (
        <SpeakerPicker
          isOpen={mergeSheet.isOpen}
          onClose={mergeSheet.close}
          title={`Merge ${getSpeakerName(mergedSpeaker)} into`}
          subtitle="Use this when one person was split in two. It can't be undone."
          speakers={speakers.filter(({ id }) => id !== mergedSpeaker.id)}
          onSelect={(target) =>
            editTranscript({
              type: 'mergeSpeakers',
              speakerId: mergedSpeaker.id,
              targetSpeakerId: target.id,
            })
          }
        />
      )}
    </>
  );
}

export function SpeakersSheet({ isOpen, onClose, ...listProps }: SpeakersSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title="Speakers">
      <SpeakerList {...listProps} />
    </BottomSheet>
  );
}
