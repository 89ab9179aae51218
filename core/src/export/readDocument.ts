import { DomUtils, ElementType, parseDocument } from 'htmlparser2';
import { parseLanguage, type SpokenLanguage } from '../languages';
import type {
  Block,
  ExportDocument,
  Figure,
  ListItem,
  Passage,
  TextRun,
  TextStyle,
  Turn,
} from './documentModel';

type Element = ReturnType<typeof DomUtils.findAll>[number];
type ChildNode = Element['children'][number];

const PROPERTY_PREFIX = 'cuebook:';

function hasClass(element: Element, className: string): boolean {
  return element.attribs.class?.split(' ').includes(className) ?? false;
}

function isElement(node: ChildNode): node is Element {
  return node.type === ElementType.Tag;
}

function listChildElements(element: Element | null): Element[] {
  return element?.children.filter(isElement) ?? [];
}

function findByTag(parent: Element, tagName: string): Element | null {
  return DomUtils.findOne(({ name }) => name === tagName, parent.children);
}

function findByClass(parent: Element, className: string): Element | null {
  return DomUtils.findOne((element) => hasClass(element, className), parent.children);
}

function readLanguage(element: Element): SpokenLanguage {
  return parseLanguage(element.attribs.lang ?? '') ?? 'auto';
}

function readStyle(element: Element): TextStyle | null {
  switch (element.name) {
    case 'a':
      return { url: element.attribs.href, isTimestamp: hasClass(element, 'timestamp') };
    case 'b':
      return hasClass(element, 'speaker')
        ? { isBold: true, speakerColorIndex: Number(element.attribs['data-color']) }
        : { isBold: true };
    case 'mark':
      return { isHighlighted: true };
    case 'small':
      return { isMuted: true };
    default:
      return null;
  }
}

/** Adjacent text of one style becomes one run. Nested lists are not part of the text. */
function readRuns(element: Element | null): TextRun[] {
  const runs: { text: string; style: TextStyle }[] = [];

  function appendText(text: string, style: TextStyle): void {
    const lastRun = runs.at(-1);
    if (lastRun && JSON.stringify(lastRun.style) === JSON.stringify(style)) lastRun.text += text;
    else runs.push({ text, style });
  }

  function visitNode(node: ChildNode, style: TextStyle): void {
    if (node.type === ElementType.Text) appendText(node.data.replace(/[ \t\n]+/g, ' '), style);
    if (!isElement(node) || node.name === 'ul') return;
    if (node.name === 'br') appendText('\n', style);
    const ownStyle = readStyle(node);
    const childStyle = ownStyle ? { ...style, ...ownStyle } : style;
    for (const child of node.children) visitNode(child, childStyle);
  }

  if (element) visitNode(element, {});
  return runs.map(({ text, style }) => ({ text, ...style }));
}

function readListItem(element: Element): ListItem {
  const checkedAttribute = element.attribs['data-checked'];
  return {
    type: 'listItem',
    isChecked: checkedAttribute === undefined ? null : checkedAttribute === 'true',
    runs: readRuns(element),
    children: listChildElements(findByTag(element, 'ul')).map(readListItem),
  };
}

function readFigure(element: Element): Figure {
  const attributes = findByTag(element, 'img')?.attribs;
  return {
    type: 'figure',
    image: attributes?.src
      ? {
          source: attributes.src,
          description: attributes.alt ?? '',
          width: Number(attributes.width),
          height: Number(attributes.height),
        }
      : null,
    caption: readRuns(findByTag(element, 'figcaption')),
  };
}

function readPassage(element: Element): Passage {
  return { language: readLanguage(element), runs: readRuns(element) };
}

function readTurn(element: Element): Turn {
  const passage = findByClass(element, 'passage');
  if (!passage) throw new Error('Element of class "turn" has no descendant of class "passage"');
  const translation = findByClass(element, 'translation');
  return {
    type: 'turn',
    timestamp: readRuns(findByClass(element, 'timestamp')),
    speaker: readRuns(findByClass(element, 'speaker')),
    passage: readPassage(passage),
    translation: translation && readPassage(translation),
    isSideBySide: findByClass(element, 'side-by-side') !== null,
  };
}

function readBlocks(element: Element): Block[] {
  if (hasClass(element, 'turn')) return [readTurn(element)];
  if (hasClass(element, 'row')) {
    const layout = hasClass(element, 'scene') ? 'scene' : 'gallery';
    return [{ type: 'row', layout, columns: listChildElements(element).map(readBlocks) }];
  }
  switch (element.name) {
    case 'h2':
    case 'h3':
      return [{ type: 'heading', level: element.name === 'h2' ? 1 : 2, runs: readRuns(element) }];
    case 'p': {
      const role = (['metadata', 'footer'] as const).find((name) => hasClass(element, name));
      return [{ type: role ?? 'paragraph', runs: readRuns(element) }];
    }
    case 'blockquote':
      return [{ type: 'quote', runs: readRuns(element) }];
    case 'li':
      return [readListItem(element)];
    case 'figure':
      return [readFigure(element)];
    default:
      return listChildElements(element).flatMap(readBlocks);
  }
}

function readProperties(root: Element): Map<string, string[]> {
  const properties = new Map<string, string[]>();
  for (const { attribs } of listChildElements(findByTag(root, 'head'))) {
    if (!attribs.name?.startsWith(PROPERTY_PREFIX)) continue;
    const name = attribs.name.slice(PROPERTY_PREFIX.length);
    properties.set(name, [...(properties.get(name) ?? []), attribs.content ?? '']);
  }
  return properties;
}

/** Reads the output of `renderDocument` into the blocks that Markdown, Word and Notion write. */
export function readDocument(html: string): ExportDocument {
  const root = DomUtils.findOne(({ name }) => name === 'html', parseDocument(html).children);
  if (!root) throw new Error('Parameter html has no <html> element');
  return {
    title: readRuns(findByTag(root, 'title'))[0]?.text.trim() ?? '',
    language: readLanguage(root),
    properties: readProperties(root),
    blocks: listChildElements(findByTag(root, 'body')).flatMap(readBlocks),
  };
}
