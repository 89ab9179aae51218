import type { Source } from '../source';
import { formatTimestamp } from '../time';
import type { VisualFrame } from '../visuals';
import { getMomentUrl } from './exportInput';
import { joinHtml, markup, type Html } from './html';

/** The `src` of a frame's image, or null when the image is unavailable. */
export type GetImageSource = (frame: VisualFrame) => Html | string | null;

export function renderTimestamp(source: Source, timeMs: number): Html {
  const url = getMomentUrl(source, timeMs);
  return markup`<a class="timestamp" href="${url}">${formatTimestamp(timeMs)}</a>`;
}

/** Text that can be in any language: its direction is isolated and its line breaks are kept. */
export function renderUserText(text: string): Html {
  return markup`<bdi>${joinHtml(text.trim().split(/\s*\n\s*/), markup`<br>`)}</bdi>`;
}

export function renderFigure(
  source: Source,
  frame: VisualFrame,
  getImageSource: GetImageSource,
): Html {
  const imageSource = getImageSource(frame);
  const image =
    imageSource !== null &&
    markup`<img src="${imageSource}" alt="${frame.caption}" width="${frame.width}" height="${frame.height}">`;
  const caption = markup`${renderTimestamp(source, frame.timeMs)} ${renderUserText(frame.caption)}`;
  return markup`<figure>${image}<figcaption>${caption}</figcaption></figure>`;
}

/** WebKit ignores `break-after: avoid`, so a heading shares a box with the element after it. */
export function renderUnderHeading(heading: Html, elements: readonly Html[]): Html {
  const [firstElement, ...otherElements] = elements;
  return markup`<div class="unbroken">${heading}${firstElement}</div>\n${joinHtml(otherElements, '\n')}\n`;
}

export function renderGallery(figures: readonly Html[]): Html[] {
  const rows: Html[] = [];
  for (let index = 0; index < figures.length; index += 2) {
    rows.push(
      markup`<div class="row gallery"><div>${figures[index]}</div><div>${figures[index + 1]}</div></div>`,
    );
  }
  return rows;
}
