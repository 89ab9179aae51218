import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useBottomBarInset } from '../../components/BottomBar';
import type { SourceTabProps } from '../source/sourceTab';
import { PodcastEpisode } from './PodcastEpisode';
import { PodcastProgress } from './PodcastProgress';
import { PodcastPrompt } from './PodcastPrompt';

export function PodcastTab({ source, content, onScroll }: SourceTabProps): ReactElement {
  const paddingBottom = useBottomBarInset();
  const { podcast } = content;
  if (podcast?.audioKey) {
    return (
      <PodcastEpisode
        source={source}
        podcast={podcast}
        audioKey={podcast.audioKey}
        isExtractive={content.notes?.summary.generator === 'extractive'}
        onScroll={onScroll}
      />
    );
  }
  return (
    <ScrollView
      onScroll={onScroll}
      scrollEventThrottle={32}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', paddingBottom }}
    >
      {podcast?.status === 'generating' ? (
        <PodcastProgress synthesisProgress={podcast.synthesisProgress} />
      ) : (
        <PodcastPrompt source={source} hasFailed={podcast?.status === 'failed'} />
      )}
    </ScrollView>
  );
}
