import { mergeActionItems, type ActionItemEdit, type Bookmark } from '../annotations';
import type { CitedText, MindNode } from '../notes';
import { getSpeakerName, type Segment } from '../transcript';
import type { ExportInput } from './exportInput';
import { joinHtml, markup, type Html } from './html';
import { renderTimestamp, renderUnderHeading, renderUserText } from './renderElements';

function renderList(title: string, items: Html[]): Html | null {
  return items.length > 0 ? markup`<h3>${title}</h3><ul>${items}</ul>\n` : null;
}

function renderActionItem({ source, content }: ExportInput, item: ActionItemEdit): Html {
  const owner = content.speakers.find(({ id }) => id === item.ownerSpeakerId);
  const details = [owner && getSpeakerName(owner), item.dueText].flatMap((detail) =>
    detail ? [renderUserText(detail)] : [],
  );
  const detailText = details.length > 0 && markup` <small>${joinHtml(details, ' · ')}</small>`;
  const timestamp = renderTimestamp(source, item.startMs);
  return markup`<li data-checked="${String(item.isDone)}">${renderUserText(item.text)}${detailText} ${timestamp}</li>`;
}

function renderBookmark(input: ExportInput, bookmark: Bookmark, segment?: Segment): Html {
  const lines = [
    segment && markup`<mark>${renderUserText(segment.text)}</mark>`,
    bookmark.note.trim() !== '' && renderUserText(bookmark.note),
  ].filter(Boolean);
  const text = lines.length > 0 ? joinHtml(lines, markup`<br>`) : 'Marked moment';
  return markup`<li>${text} ${renderTimestamp(input.source, bookmark.startMs)}</li>`;
}

/** The overview, key points, insights, action items and bookmarks. */
export function renderSummary(input: ExportInput, segments: readonly Segment[]): Html | null {
  const { source, content } = input;
  const summary = content.notes?.summary;
  if (!summary) return null;

  const renderCitedText = ({ text, startMs }: CitedText): Html =>
    markup`${text} ${renderTimestamp(source, startMs)}`;
  const overview = summary.overview.split(/\n+/).map((text) => markup`<p>${text}</p>`);
  const keyPoints = summary.keyPoints.map((point) => markup`<li>${renderCitedText(point)}</li>`);
  const insights = summary.insights.map(
    (insight) => markup`<blockquote>${renderCitedText(insight)}</blockquote>`,
  );
  const actionItems = mergeActionItems(source.id, summary.actionItems, input.actionItemEdits).map(
    (item) => renderActionItem(input, item),
  );
  const segmentsById = new Map<string | null, Segment>(segments.map((item) => [item.id, item]));
  const bookmarks = [...input.bookmarks]
    .sort((first, second) => first.startMs - second.startMs)
    .map((bookmark) => renderBookmark(input, bookmark, segmentsById.get(bookmark.segmentId)));

  return markup`${[
    renderUnderHeading(markup`<h2>Summary</h2>`, overview),
    renderList('Key points', keyPoints),
    insights.length > 0 && renderUnderHeading(markup`<h3>Insights</h3>`, insights),
    renderList('Action items', actionItems),
    renderList('Bookmarks', bookmarks),
  ]}`;
}

/** The mind map as a nested list, without its root, which repeats the title. */
export function renderOutline({ source, content }: ExportInput): Html | null {
  const nodes = content.notes?.mindNodes ?? [];

  function renderChildren(parent: MindNode): Html[] {
    return nodes
      .filter(({ parentId }) => parentId === parent.id)
      .sort((first, second) => first.order - second.order)
      .map((node) => {
        const title = parent.parentId === null ? markup`<b>${node.title}</b>` : node.title;
        const children = renderChildren(node);
        const childList = children.length > 0 && markup`<ul>${children}</ul>`;
        return markup`<li>${title} ${renderTimestamp(source, node.startMs)}${childList}</li>`;
      });
  }

  const items = nodes.filter(({ parentId }) => parentId === null).flatMap(renderChildren);
  return items.length > 0 ? markup`<h2>Outline</h2><ul class="outline">${items}</ul>\n` : null;
}
