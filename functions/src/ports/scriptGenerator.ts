import type { LanguageCode } from '@cuebook/core/languages';
import type { Notes } from '@cuebook/core/notes';
import type { PodcastLine } from '@cuebook/core/podcast';
import type { StoredSegment } from '@cuebook/core/transcript';

export type ScriptLine = Pick<PodcastLine, 'voice' | 'text' | 'segmentIds'>;

export interface ScriptRequest {
  title: string;
  language: LanguageCode;
  notes: Notes;
  segments: StoredSegment[];
}

export interface ScriptGenerator {
  /** A dialogue in `language` that covers every section. Each line cites segments of the request. */
  generateScript(request: ScriptRequest): Promise<ScriptLine[]>;
}
