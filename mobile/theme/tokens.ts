const lightColors = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#E7E7ED',
  border: '#DEDEE4',
  activeRow: '#F1F6FF',
  text: '#111114',
  textSecondary: '#45454C',
  textTertiary: '#63636B',
  accent: '#005FD1',
  accentTint: '#E1EDFF',
  accentFill: '#0068E6',
  inverse: '#111114',
  onInverse: '#FFFFFF',
  success: '#187036',
  successTint: '#E1F5E7',
  warning: '#855000',
  warningTint: '#FFF1D1',
  danger: '#C42118',
  dangerTint: '#FDEAE8',
  highlight: '#FFE483',
  currentMatch: '#FFB340',
  progress: '#007AFF',
  record: '#E5281E',
  switchOn: '#28B14C',
  violet: '#6B3BD0',
  teal: '#087265',
  orange: '#AD4700',
  magenta: '#B9246D',
  green: '#3A7013',
  slate: '#4A5A80',
  heroTint: '#CFE2FF',
  dock: '#111114',
  track: '#DEDEE4',
  selectedSegment: '#FFFFFF',
  sheetEdge: '#F2F2F7',
  scrim: '#00000066',
  white: '#FFFFFF',
  black: '#111114',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  raised: '#2C2C2E',
  fill: '#2C2C2E',
  border: '#3A3A3C',
  activeRow: '#172436',
  text: '#FFFFFF',
  textSecondary: '#D1D1D6',
  textTertiary: '#A1A1A8',
  accent: '#6CB4FF',
  accentTint: '#14304F',
  accentFill: '#0A6CE0',
  inverse: '#FFFFFF',
  onInverse: '#111114',
  success: '#4CD974',
  successTint: '#14321E',
  warning: '#FFD45C',
  warningTint: '#382C0C',
  danger: '#FF8078',
  dangerTint: '#42191A',
  highlight: '#6B5400',
  currentMatch: '#FFB340',
  progress: '#0A84FF',
  record: '#FF453A',
  switchOn: '#30D158',
  violet: '#BBA3FF',
  teal: '#4FD6C2',
  orange: '#FFAB66',
  magenta: '#FF8FC0',
  green: '#9BD96B',
  slate: '#A9B8DC',
  heroTint: '#0C2444',
  dock: '#2C2C2E',
  track: '#58585C',
  selectedSegment: '#48484C',
  sheetEdge: '#3A3A3C',
  scrim: '#000000A6',
  white: '#FFFFFF',
  black: '#111114',
};

export const COLORS: Record<'light' | 'dark', Colors> = { light: lightColors, dark: darkColors };

const PALETTE = ['violet', 'teal', 'orange', 'magenta', 'green', 'slate'] as const;
export type PaletteColor = (typeof PALETTE)[number];

/** Speakers and mind-map branches cycle through the palette. Blue is reserved for actions. */
export function getPaletteColor(index: number): PaletteColor {
  return PALETTE[index % PALETTE.length] ?? PALETTE[0];
}

/** Each weight is its own font family, because Android does not synthesize weights of loaded fonts. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  timer: { size: 72, lineHeight: 76, weight: 'extrabold' },
  largeTitle: { size: 38, lineHeight: 44, weight: 'extrabold' },
  title: { size: 30, lineHeight: 35, weight: 'extrabold' },
  sheetTitle: { size: 24, lineHeight: 29, weight: 'extrabold' },
  sectionTitle: { size: 19, lineHeight: 24, weight: 'bold' },
  headline: { size: 16, lineHeight: 21, weight: 'semibold' },
  body: { size: 16, lineHeight: 23, weight: 'regular' },
  callout: { size: 15, lineHeight: 21, weight: 'regular' },
  label: { size: 14, lineHeight: 20, weight: 'semibold' },
  footnote: { size: 13, lineHeight: 18, weight: 'regular' },
  timestamp: { size: 12.5, lineHeight: 16, weight: 'semibold' },
  caption: { size: 12, lineHeight: 16, weight: 'medium' },
  tabLabel: { size: 11, lineHeight: 13, weight: 'semibold' },
} satisfies Record<string, { size: number; lineHeight: number; weight: FontWeight }>;
export type TextVariant = keyof typeof TEXT_STYLES;

export const RADII = { status: 7, thumbnail: 12, card: 18, sheet: 28 };

/** Styles, not classes: NativeWind maps shadow classes to Android's elevation, which ignores color. */
export const SHADOWS = {
  floating: { boxShadow: '0 10px 24px rgba(0, 0, 0, 0.12)' },
  control: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.07)' },
};

export const MOTION_MS = { crossfade: 160, sheet: 240 };
