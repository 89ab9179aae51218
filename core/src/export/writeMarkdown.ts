import type { ExportDocument, LinearBlock, ListItem, TextRun } from './documentModel';
import { flattenBlocks } from './flattenBlocks';

/**
 * Inline syntax of CommonMark and GFM, and Obsidian's tags, math, block IDs, highlights and
 * comments. `&` matters only where it starts an entity.
 */
const INLINE_SYNTAX = /[\\`*_[\]<>#|~$^]|=(?==)|%(?=%)|&(?=\w+;)/g;

/** At the start of a line these begin a list, a rule or a heading's underline. */
const LINE_START_SYNTAX = /^([-+]|=$)|^(\d+)([.)])(?=\s|$)/;

function escapeText(text: string): string {
  return text.replace(INLINE_SYNTAX, '\\$&');
}

function escapeLineStart(line: string): string {
  return line
    .trim()
    .replace(LINE_START_SYNTAX, (_match, marker, digits = '', delimiter) =>
      marker ? `\\${marker}` : `${digits}\\${delimiter}`,
    );
}

function writeRun({ text, url, isBold, isHighlighted, isMuted }: TextRun): string {
  const escapedText = escapeText(text);
  if (url) return `[${escapedText}](${url})`;
  if (isBold) return `**${escapedText.trim()}**`;
  if (isHighlighted) return `==${escapedText.trim()}==`;
  return isMuted ? `(${escapedText})` : escapedText;
}

function writeRuns(runs: readonly TextRun[], linePrefix = ''): string {
  const lines = runs.map(writeRun).join('').split('\n');
  return lines.map(escapeLineStart).join(`  \n${linePrefix}`);
}

function writeListItem(item: ListItem, indentation = ''): string {
  const checkbox = item.isChecked === null ? '' : `[${item.isChecked ? 'x' : ' '}] `;
  return [
    `${indentation}- ${checkbox}${writeRuns(item.runs, `${indentation}  `)}`,
    ...item.children.map((child) => writeListItem(child, `${indentation}    `)),
  ].join('\n');
}

function writeBlock(block: LinearBlock): string {
  switch (block.type) {
    case 'heading':
      return `${'#'.repeat(block.level + 1)} ${writeRuns(block.runs)}`;
    case 'listItem':
      return writeListItem(block);
    case 'quote':
      return `> ${writeRuns(block.runs, '> ')}`;
    case 'figure': {
      const caption = writeRuns(block.caption);
      if (!block.image) return caption;
      const description = escapeText(block.image.description.replace(/\s+/g, ' '));
      return `![${description}](${encodeURI(block.image.source)})  \n${caption}`;
    }
    case 'footer':
      return `---\n\n${writeRuns(block.runs)}`;
    default:
      return writeRuns(block.runs);
  }
}

/** An Obsidian tag has no spaces or punctuation, and needs a character that is not a digit. */
function createTag(name: string): string {
  const words = name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.join('-').replace(/^\d+$/, 'collection-$&');
}

function writeFrontMatter({ title, properties }: ExportDocument): string {
  const tagNames = ['cuebook', properties.get('type'), properties.get('collection')].flat();
  const fields = {
    title,
    ...Object.fromEntries(
      [...properties].map(([name, values]) => [name, name === 'speakers' ? values : values[0]]),
    ),
    tags: [...new Set(tagNames.map((name) => createTag(name ?? '')))].filter(Boolean),
  };
  // JSON is valid YAML, and its quoting keeps any title a string.
  const lines = Object.entries(fields).map(([name, value]) => `${name}: ${JSON.stringify(value)}`);
  return ['---', ...lines, '---'].join('\n');
}

export function writeMarkdown(document: ExportDocument): string {
  const blocks = flattenBlocks(document.blocks);
  const body = blocks.map((block, index) => {
    const continuesList = block.type === 'listItem' && blocks[index - 1]?.type === 'listItem';
    return `${continuesList ? '\n' : '\n\n'}${writeBlock(block)}`;
  });
  return `${writeFrontMatter(document)}\n\n# ${escapeText(document.title)}${body.join('')}\n`;
}
