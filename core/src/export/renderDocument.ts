import { fromByteArray } from 'base64-js';
import { assembleSegments } from '../content';
import { getLanguageName, type LanguageCode } from '../languages';
import { getSourceTypeLabel } from '../source';
import { formatDuration, MINUTE_MS } from '../time';
import { getSpeakerName } from '../transcript';
import {
  getMomentUrl,
  listIncludedFrames,
  type ExportInput,
  type FrameImages,
} from './exportInput';
import { joinHtml, markup, type Html } from './html';
import {
  renderFigure,
  renderGallery,
  renderUnderHeading,
  renderUserText,
  type GetImageSource,
} from './renderElements';
import { renderOutline, renderSummary } from './renderNotes';
import {
  listLabeledSpeakers,
  renderLanguageAttributes,
  renderTranscript,
} from './renderTranscript';
import { STYLESHEET } from './stylesheet';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** Null when the translation is excluded or does not exist. */
function getIncludedTranslation({ source, content, options }: ExportInput): LanguageCode | null {
  const hasTranslation = content.translationPages.some(
    ({ language }) => language === source.targetLang,
  );
  return hasTranslation && options.parts.includes('translation') ? source.targetLang : null;
}

/** Its UTC fields are the reader's calendar date. */
function getLocalDate({ source, options }: ExportInput): Date {
  return new Date(source.createdAt + options.utcOffsetMin * MINUTE_MS);
}

/** Machine-readable metadata, which becomes Markdown's front matter. */
function renderProperties(input: ExportInput): Html[] {
  const { source } = input;
  const translation = getIncludedTranslation(input);
  const properties = {
    source: [getMomentUrl(source, 0)],
    type: [getSourceTypeLabel(source)],
    duration: [formatDuration(source.durationSec)],
    date: [getLocalDate(input).toISOString().slice(0, 10)],
    language: source.sourceLang === 'auto' ? [] : [getLanguageName(source.sourceLang)],
    translation: translation ? [getLanguageName(translation)] : [],
    speakers: listLabeledSpeakers(input).map(getSpeakerName),
    collection: input.collectionName ? [input.collectionName] : [],
  };
  return Object.entries(properties).flatMap(([name, values]) =>
    values.map((value) => markup`<meta name="cuebook:${name}" content="${value}">\n`),
  );
}

function renderHeader(input: ExportInput): Html {
  const { source } = input;
  const languages = [source.sourceLang, getIncludedTranslation(input)].flatMap((language) =>
    language && language !== 'auto' ? [getLanguageName(language)] : [],
  );
  const date = getLocalDate(input).toLocaleDateString('en-US', {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  });
  const facts = [
    markup`<a href="${getMomentUrl(source, 0)}">${getSourceTypeLabel(source)}</a>`,
    formatDuration(source.durationSec),
    date,
    languages.join(' and '),
  ].filter(Boolean);
  const speakers = listLabeledSpeakers(input).map((item) => renderUserText(getSpeakerName(item)));
  return markup`<header><h1>${renderUserText(source.title)}</h1>
<p class="metadata"><bdi>${joinHtml(facts, ' · ')}</bdi></p>
${speakers.length > 0 && markup`<p class="metadata">${joinHtml(speakers, ' · ')}</p>`}</header>\n`;
}

function renderSections(input: ExportInput, getImageSource: GetImageSource): (Html | null)[] {
  const { source, content, options } = input;
  const translation = getIncludedTranslation(input);
  const segments = assembleSegments(content, translation);
  const noteSections = [
    options.parts.includes('summary') ? renderSummary(input, segments) : null,
    options.parts.includes('outline') ? renderOutline(input) : null,
  ];

  if (segments.length > 0 && (options.parts.includes('transcript') || translation)) {
    return [...noteSections, renderTranscript(input, segments, getImageSource)];
  }

  const figures = listIncludedFrames(input).map((frame) =>
    renderFigure(source, frame, getImageSource),
  );
  if (figures.length === 0) return noteSections;
  return [...noteSections, renderUnderHeading(markup`<h2>Visuals</h2>`, renderGallery(figures))];
}

/** The document from which every format derives. `readDocument` reads its vocabulary. */
export function renderDocument(input: ExportInput, getImageSource: GetImageSource): string {
  return markup`<!doctype html>
<html ${renderLanguageAttributes(input.source.sourceLang)}>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderProperties(input)}<title>${input.source.title}</title>
<style>${STYLESHEET}</style>
</head>
<body>
${renderHeader(input)}${renderSections(input, getImageSource)}
<p class="footer"><bdi>Made with Cuebook. Every timestamp links to its moment.</bdi></p>
</body>
</html>
`.markup;
}

/** The document with its images embedded: the HTML export, and what the PDF export prints. */
export function renderStandaloneHtml(input: ExportInput, images: FrameImages): string {
  return renderDocument(input, (frame) => {
    const image = images.get(frame.id);
    // Base64 needs no escaping, and scanning megabytes of it would dominate the rendering time.
    return image ? { markup: `data:image/jpeg;base64,${fromByteArray(image)}` } : null;
  });
}
