/** Documents are printed on white, so they use the app's light colors in every theme. */
export const DOCUMENT_COLORS = {
  text: '#111114',
  textSecondary: '#45454C',
  textTertiary: '#63636B',
  border: '#DEDEE4',
  accent: '#005FD1',
  accentTint: '#E1EDFF',
  quoteBackground: '#F1F6FF',
  highlight: '#FFE483',
} as const;

/** Violet, teal, orange, magenta, green and slate, in the order of `Speaker.index`. */
export const SPEAKER_COLORS = [
  '#6B3BD0',
  '#087265',
  '#AD4700',
  '#B9246D',
  '#3A7013',
  '#4A5A80',
] as const;
