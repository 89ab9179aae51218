import { escapeUTF8 } from 'entities';

/** Markup that needs no escaping. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

/** XML forbids control characters and unpaired surrogates, and Word refuses a file that has one. */
const INVALID_CHARACTERS = /[^\t\n\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value !== 'object') return escapeUTF8(String(value).replace(INVALID_CHARACTERS, ''));
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/**
 * A template tag that escapes every interpolated string, in text and in quoted attributes.
 * It is not named `html` because Prettier would then reflow the templates' whitespace.
 */
export function markup(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}

export function joinHtml(items: readonly HtmlValue[], separator: HtmlValue): Html {
  return { markup: items.map(serializeValue).join(serializeValue(separator)) };
}
