import { getSentenceSeparator, getTextDirection, type SpokenLanguage } from '../languages';
import { getSpeakerName, type Segment, type Speaker } from '../transcript';
import { listIncludedFrames, type ExportInput } from './exportInput';
import { joinHtml, markup, type Html } from './html';
import { SPEAKER_COLORS } from './palette';
import {
  renderFigure,
  renderGallery,
  renderTimestamp,
  renderUnderHeading,
  renderUserText,
  type GetImageSource,
} from './renderElements';
import { layOutTranscript, type Paragraph, type Scene } from './transcriptLayout';

/** About the speech whose text is as tall as a slide. A translation doubles the text. */
const BESIDE_SLIDE_DURATION_MS = 25_000;

/** The paragraphs that are printed beside the slide; later ones take the page's full width. */
function countParagraphsBesideSlide(paragraphs: readonly Paragraph[]): number {
  let durationMs = 0;
  const fittingParagraphs = paragraphs.filter(({ segments }) => {
    for (const { startMs, endMs, translatedText } of segments) {
      durationMs += (endMs - startMs) * (translatedText === null ? 1 : 2);
    }
    return durationMs <= BESIDE_SLIDE_DURATION_MS;
  });
  return Math.max(1, fittingParagraphs.length);
}

export function renderLanguageAttributes(language: SpokenLanguage): Html {
  const languageTag = language === 'auto' ? 'und' : language;
  return markup`lang="${languageTag}" dir="${getTextDirection(language)}"`;
}

/** Empty for a single unnamed speaker, whose label would say nothing. */
export function listLabeledSpeakers({ content: { speakers } }: ExportInput): Speaker[] {
  return speakers.length === 1 && speakers[0]?.displayName === null ? [] : speakers;
}

function renderPassage(texts: (Html | string)[], language: SpokenLanguage, role: string): Html {
  const text = joinHtml(texts, getSentenceSeparator(language));
  return markup`<p class="${role}" ${renderLanguageAttributes(language)}>${text}</p>`;
}

function renderSpeaker(speaker: Speaker): Html {
  const colorIndex = speaker.index % SPEAKER_COLORS.length;
  return markup`<b class="speaker" data-color="${colorIndex}">${renderUserText(getSpeakerName(speaker))}</b>`;
}

/**
 * A page has two columns. The second one holds the slides when there are any, with each
 * translation under its original; otherwise it holds the translations.
 */
export function renderTranscript(
  input: ExportInput,
  segments: readonly Segment[],
  getImageSource: GetImageSource,
): Html {
  const { source, content, options } = input;
  const frames = listIncludedFrames(input);
  const speakers = listLabeledSpeakers(input);
  const highlightedIds = new Set(input.bookmarks.map(({ segmentId }) => segmentId));
  const hasOriginal = options.parts.includes('transcript');
  const targetLanguage = source.targetLang ?? source.sourceLang;

  function renderPassages(paragraph: Paragraph): Html {
    const renderText = (segment: Segment, text: string): Html | string =>
      highlightedIds.has(segment.id) ? markup`<mark>${text}</mark>` : text;
    if (!hasOriginal) {
      // A segment that still lacks its translation stays in the original, so nothing is omitted.
      const texts = paragraph.segments.map((item) =>
        renderText(item, item.translatedText ?? item.text),
      );
      return renderPassage(texts, targetLanguage, 'passage');
    }
    const texts = paragraph.segments.map((segment) => renderText(segment, segment.text));
    const original = renderPassage(texts, source.sourceLang, 'passage');
    const translatedTexts = paragraph.segments.flatMap((segment) => segment.translatedText ?? []);
    if (translatedTexts.length === 0) return original;
    const translation = renderPassage(translatedTexts, targetLanguage, 'translation');
    const layout = frames.length > 0 ? 'stacked' : 'side-by-side';
    return markup`<div class="${layout}">${original}${translation}</div>`;
  }

  function renderTurn(paragraph: Paragraph): Html {
    const speaker = speakers.find(({ id }) => id === paragraph.speakerId);
    const label = [renderTimestamp(source, paragraph.startMs), speaker && renderSpeaker(speaker)];
    return markup`<div class="turn">${label}${renderPassages(paragraph)}</div>`;
  }

  function renderScene({ frames: sceneFrames, paragraphs }: Scene): Html[] {
    const turns = paragraphs.map(renderTurn);
    const figures = sceneFrames.map((frame) => renderFigure(source, frame, getImageSource));
    // The last slide is the one on screen during the speech; earlier ones passed in silence.
    const slide = figures.pop();
    if (!slide) return turns;
    const besideCount = countParagraphsBesideSlide(paragraphs);
    return [
      ...renderGallery(figures),
      markup`<div class="row scene"><div>${slide}</div><div>${turns.slice(0, besideCount)}</div></div>`,
      ...turns.slice(besideCount),
    ];
  }

  const heading = markup`<h2>${hasOriginal ? 'Transcript' : 'Translation'}</h2>`;
  const chapters = layOutTranscript(segments, content.notes?.sections ?? [], frames).map(
    ({ section, scenes }, index) => {
      const chapterHeading =
        section && markup`<h3>${section.title} ${renderTimestamp(source, section.startMs)}</h3>`;
      const headings = markup`${index === 0 && heading}${chapterHeading}`;
      return renderUnderHeading(headings, scenes.flatMap(renderScene));
    },
  );
  return markup`${chapters}`;
}
