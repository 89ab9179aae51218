import type { SourceContent } from '@cuebook/core/content';
import type { Source } from '@cuebook/core/source';
import type { Segment } from '@cuebook/core/transcript';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** What Source Detail gives each tab. A tab is shown once its processing step is done. */
export interface SourceTabProps {
  source: Source;
  content: SourceContent;
  segments: Segment[];
  /** For the tab's scroll view, with `scrollEventThrottle={32}`; scrolling collapses the header player. */
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** Plays from `timeMs` and opens the Transcript tab scrolled to that moment. */
  showInTranscript(timeMs: number): void;
}
