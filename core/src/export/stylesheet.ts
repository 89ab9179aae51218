import type { Html } from './html';
import { PAGE_MARGIN_POINTS } from './options';
import { DOCUMENT_COLORS as colors, SPEAKER_COLORS } from './palette';

const speakerRules = SPEAKER_COLORS.map(
  (color, index) => `.speaker[data-color="${index}"] { color: ${color}; }`,
).join('\n');

/** Logical properties mirror the layout for Arabic. Fonts are the reader's, so none is fetched. */
export const STYLESHEET: Html = {
  markup: `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { font-size: 16px; -webkit-text-size-adjust: 100%; }
body {
  max-width: 52rem; margin: 0 auto; padding: 3.5rem 1.5rem;
  font-family: Inter, -apple-system, "Segoe UI", Roboto, "Noto Sans", "Noto Sans Arabic", sans-serif;
  line-height: 1.55; color: ${colors.text}; background: #fff; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
a { color: ${colors.accent}; text-decoration: none; }
h1 { font-size: 2.3rem; line-height: 1.2; font-weight: 800; letter-spacing: -0.02em; }
h1:lang(ar) { letter-spacing: 0; line-height: 1.5; }
h2 { margin: 2.2rem 0 0.9rem; padding-bottom: 0.35rem; font-size: 1.5rem; line-height: 1.3; border-bottom: 1px solid ${colors.border}; }
h3 { margin: 1.6rem 0 0.6rem; font-size: 1.13rem; line-height: 1.35; }
h2, h3 { break-after: avoid; }
header { padding-top: 1.2rem; border-top: 0.3rem solid ${colors.accent}; }
header h1 { margin-bottom: 0.7rem; }
p { orphans: 2; widows: 2; }
mark { background: ${colors.highlight}; color: inherit; }
small { font-size: 0.88em; color: ${colors.textTertiary}; }
.metadata { font-size: 0.92rem; color: ${colors.textTertiary}; }
.footer { margin-top: 2.5rem; font-size: 0.8rem; color: ${colors.textTertiary}; break-before: avoid; }
.timestamp {
  display: inline-block; padding: 0 0.5em; border-radius: 1em; background: ${colors.accentTint};
  font-size: 0.78rem; line-height: 1.6; font-weight: 600; font-variant-numeric: tabular-nums;
  white-space: nowrap; vertical-align: 0.08em;
}
ul { padding-inline-start: 1.3rem; }
li { margin-top: 0.4rem; }
li::marker { color: ${colors.accent}; }
li li { margin-top: 0.2rem; }
.outline > li { margin: 0 0 0.7rem; }
li[data-checked] { position: relative; list-style: none; }
li[data-checked]::before {
  content: ""; position: absolute; inset-inline-start: -1.3rem; top: 0.36rem; width: 0.85rem; height: 0.85rem;
  box-sizing: border-box; border: 1px solid ${colors.textTertiary}; border-radius: 0.2rem;
}
li[data-checked="true"]::before {
  content: "✓"; border-color: ${colors.accent}; background: ${colors.accent}; color: #fff;
  font-size: 0.68rem; line-height: 0.75rem; text-align: center;
}
blockquote {
  margin-top: 0.6rem; padding: 0.65rem 0.95rem; background: ${colors.quoteBackground};
  border-inline-start: 0.2rem solid ${colors.accent};
}
figure { margin-bottom: 0.9rem; }
img { display: block; width: auto; height: auto; max-width: 100%; max-height: 22rem; border: 1px solid ${colors.border}; border-radius: 0.4rem; }
figcaption { margin-top: 0.35rem; font-size: 0.82rem; line-height: 1.4; color: ${colors.textTertiary}; }
.turn { position: relative; margin-bottom: 0.75rem; padding-inline-start: 4.6rem; }
.turn > .timestamp { position: absolute; inset-inline-start: 0; top: 0.15rem; }
.speaker { display: block; font-size: 0.9rem; line-height: 1.7; }
${speakerRules}
.translation { margin-top: 0.3rem; padding-inline-start: 0.7rem; border-inline-start: 2px solid ${colors.border}; color: ${colors.textSecondary}; }
@media print, (min-width: 40rem) {
  .row, .side-by-side { display: flex; gap: 1.3rem; }
  .row > div, .side-by-side > p { flex: 1; min-width: 0; }
  .side-by-side > .translation { margin-top: 0; }
  .outline { columns: 2; column-gap: 2.6rem; }
  .scene { flex-direction: row-reverse; }
  .scene > :first-child { flex: 0 0 42%; }
}
.scene { padding-top: 0.9rem; border-top: 1px solid ${colors.border}; }
h3 + .scene { padding-top: 0.2rem; border-top: 0; }
.unbroken, .row, .turn, figure, blockquote, li { break-inside: avoid; }
@page {
  margin: ${PAGE_MARGIN_POINTS}pt;
  @bottom-center { content: counter(page); font: 8pt sans-serif; color: ${colors.textTertiary}; }
}
@media print {
  html { font-size: 10pt; }
  body { max-width: none; padding: 0; }
}
`,
};
