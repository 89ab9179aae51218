import { CuebookError, hasErrorCode } from '@cuebook/core/errors';
import type { LanguageCode, SpokenLanguage } from '@cuebook/core/languages';
import { fitSubtitles, parseSubtitles } from '@cuebook/core/subtitles';
import type { TimedText } from '@cuebook/core/transcript';
import type { ServerContext } from '../../context';
import { extractSubtitles } from '../../media/extractStreams';
import type { MediaInfo, MediaStream } from '../../media/probeMedia';
import type { Captions } from '../../ports/videoSite';
import type { StepJob } from './commitStep';
import { detectTextLanguage, parseLanguageTag } from './detectLanguage';
import type { OpenedMedia } from './openMedia';
import { isTranscriptTooLong } from './requirements';
import { ATTACHED_SUBTITLES_FILE, readWorkFile } from './workFiles';

function getStreamLanguage(stream: MediaStream | null): LanguageCode | null {
  return parseLanguageTag(stream?.tags?.language);
}

/** Null when the spoken language is unknown and the tracks are in several languages. */
function selectTrack(media: MediaInfo, language: SpokenLanguage): MediaStream | null {
  const tracks = media.subtitles;
  if (language === 'auto') {
    const trackLanguages = new Set(tracks.map(getStreamLanguage));
    return trackLanguages.size === 1 ? (tracks[0] ?? null) : null;
  }
  return (
    tracks.find((track) => getStreamLanguage(track) === language) ??
    tracks.find((track) => getStreamLanguage(track) === null) ??
    null
  );
}

/** Throws `invalid_subtitles` when `sentences` cannot be the speech of media of `durationSec`. */
function fitCaptions(sentences: TimedText[], durationSec: number): TimedText[] {
  if (isTranscriptTooLong(sentences, durationSec)) {
    throw new CuebookError('invalid_subtitles', `Subtitle text is too long for ${durationSec} s`, {
      userMessage:
        'These subtitles have more text than fits in the recording. Retry to continue without them.',
    });
  }
  return fitSubtitles(sentences, durationSec);
}

async function readEmbeddedCaptions(
  context: ServerContext,
  { url, media }: OpenedMedia,
  sourceLang: SpokenLanguage,
  durationSec: number,
): Promise<Captions | null> {
  const spokenLanguage =
    sourceLang === 'auto' ? (getStreamLanguage(media.audio) ?? 'auto') : sourceLang;
  const track = selectTrack(media, spokenLanguage);
  if (!track) return null;
  try {
    const text = await extractSubtitles(context.programs, url, track);
    const sentences = fitCaptions(parseSubtitles(text), durationSec);
    const language = getStreamLanguage(track) ?? detectTextLanguage(sentences);
    const isSpoken = language !== null && [language, 'auto'].includes(spokenLanguage);
    return isSpoken ? { language, sentences } : null;
  } catch (error) {
    // The user did not choose this track, so recognition replaces an empty or partial one.
    if (hasErrorCode(error, 'invalid_subtitles')) return null;
    throw error;
  }
}

async function readAttachedCaptions(
  context: ServerContext,
  { address, source }: StepJob,
  durationSec: number,
): Promise<Captions> {
  const attachedSentences = await readWorkFile(context, address, ATTACHED_SUBTITLES_FILE);
  const sentences = fitCaptions(attachedSentences, durationSec);
  const language = source.sourceLang === 'auto' ? detectTextLanguage(sentences) : source.sourceLang;
  if (language === null) {
    throw new CuebookError('language_unsupported', 'Subtitles are in no supported language', {
      userMessage: "These subtitles are in a language that isn't available yet.",
    });
  }
  return { language, sentences };
}

/** The attached subtitles, or else a text track in the spoken language, or else null. */
export function findFileCaptions(
  context: ServerContext,
  job: StepJob,
  input: OpenedMedia,
  durationSec: number,
): Promise<Captions | null> {
  return job.run.hasAttachedSubtitles
    ? readAttachedCaptions(context, job, durationSec)
    : readEmbeddedCaptions(context, input, job.source.sourceLang, durationSec);
}
