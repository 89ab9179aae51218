import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useBottomBarInset } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { SourceTabProps } from '../source/sourceTab';

const AUDIO_TEXT = {
  icon: 'waveform',
  title: 'This one is audio only',
  message: 'Slides, diagrams and charts appear here for videos.',
} as const;

const VIDEO_TEXT = {
  icon: 'image',
  title: 'No visuals found',
  message:
    "This video has no slides or clear pictures, but everything that's said is in the transcript.",
} as const;

export function NoVisuals({
  source,
  showInTranscript,
}: Pick<SourceTabProps, 'source' | 'showInTranscript'>): ReactElement {
  const paddingBottom = useBottomBarInset();
  const isVideo = source.kind === 'link' || source.mimeType.startsWith('video/');
  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      <EmptyState {...(isVideo ? VIDEO_TEXT : AUDIO_TEXT)}>
        <Button label="Play and read along" variant="tinted" onPress={() => showInTranscript(0)} />
      </EmptyState>
    </ScrollView>
  );
}
