import { getWatchUrl } from '@cuebook/core/links';
import { MAX_SEGMENT_TEXT_LENGTH } from '@cuebook/core/limits';
import type { Source } from '@cuebook/core/source';
import { formatTimestamp } from '@cuebook/core/time';
import { getSpeakerName, type Segment, type Speaker } from '@cuebook/core/transcript';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { showToast } from '../../components/Toast';
import type { SheetState } from '../../components/useSheet';
import { useServices } from '../../providers/ServicesProvider';
import { usePlayback } from '../player/usePlayback';
import { useTranscriptEdits } from './queries';
import { ReplaceTermSheet } from './ReplaceTermSheet';
import { SpeakerPicker } from './SpeakersSheet';

function formatQuote(source: Source, segment: Segment, speaker: Speaker | undefined): string {
  const attribution = [
    speaker && getSpeakerName(speaker),
    source.title,
    formatTimestamp(segment.startMs),
  ]
    .filter(Boolean)
    .join(', ');
  return [
    `“${segment.text}”`,
    `— ${attribution}`,
    source.video && getWatchUrl(source.video, segment.startMs),
  ]
    .filter(Boolean)
    .join('\n');
}

interface SegmentMenuProps {
  sheet: SheetState<Segment>;
  source: Source;
  speakers: Speaker[];
  segments: Segment[];
  onHighlight(segment: Segment): void;
}

export function SegmentMenu({
  sheet,
  source,
  speakers,
  segments,
  onHighlight,
}: SegmentMenuProps): ReactElement | null {
  const { sharing } = useServices();
  const playback = usePlayback();
  const { editTranscript } = useTranscriptEdits(source);
  const [openEditor, setOpenEditor] = useState<'text' | 'speaker' | 'term' | null>(null);
  const segment = sheet.subject;
  if (!segment) return null;

  const speaker = speakers.find(({ id }) => id === segment.speakerId);
  const quote = formatQuote(source, segment, speaker);
  const closeEditor = (): void => setOpenEditor(null);
  const readingActions: SheetAction[] = [
    {
      icon: 'repeat',
      label: 'Repeat this line',
      onPress() {
        playback.playFrom(segment.startMs);
        playback.setRepeatRange({ startMs: segment.startMs, endMs: segment.endMs });
      },
    },
    {
      icon: 'copy',
      label: 'Copy quote',
      onPress: () => void setStringAsync(quote).then(() => showToast('Quote copied')),
    },
    { icon: 'share', label: 'Share quote', onPress: () => void sharing.shareText(quote) },
  ];
  const editingActions: SheetAction[] = [
    { icon: 'bookmarkAdd', label: 'Highlight or add a note', onPress: () => onHighlight(segment) },
    { icon: 'edit', label: 'Correct text', onPress: () => setOpenEditor('text') },
    { icon: 'replace', label: 'Replace a term everywhere', onPress: () => setOpenEditor('term') },
    ...(speakers.length > 1
      ? [
          {
            icon: 'speakers' as const,
            label: 'Change speaker',
            onPress: () => setOpenEditor('speaker'),
          },
        ]
      : []),
  ];

  return (
    <>
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={[speaker && getSpeakerName(speaker), formatTimestamp(segment.startMs)]
          .filter(Boolean)
          .join(' · ')}
        subtitle={segment.text}
        actionGroups={[readingActions, source.status === 'ready' ? editingActions : []]}
      />
      <TextPromptSheet
        isOpen={openEditor === 'text'}
        onClose={closeEditor}
        title="Correct text"
        label="Line text"
        initialText={segment.text}
        maxLength={MAX_SEGMENT_TEXT_LENGTH}
        isMultiline
        onSubmit={(text) => {
          if (text !== segment.text)
            editTranscript({ type: 'correctText', corrections: [{ segmentId: segment.id, text }] });
        }}
      />
      <SpeakerPicker
        isOpen={openEditor === 'speaker'}
        onClose={closeEditor}
        title="Who said this?"
        subtitle={segment.text}
        speakers={speakers}
        onSelect={({ id }) =>
          editTranscript({ type: 'reassignSegment', segmentId: segment.id, speakerId: id })
        }
      />
      <ReplaceTermSheet
        isOpen={openEditor === 'term'}
        onClose={closeEditor}
        source={source}
        segments={segments}
      />
    </>
  );
}
