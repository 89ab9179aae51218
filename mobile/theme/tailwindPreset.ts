import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { COLORS, FONT_FAMILIES, RADII, TEXT_STYLES, type Colors } from './tokens';

function mapValues<Input, Output>(
  record: Record<string, Input>,
  convert: (value: Input, key: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convert(value, key)]),
  );
}

function getVariableName(colorName: string): string {
  return `--color-${colorName.toLowerCase()}`;
}

function toCssVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [getVariableName(name), value]),
  );
}

const colorNames = Object.keys(COLORS.light);

export const tailwindPreset: Partial<Config> = {
  // `Text` and other components compose these class names from their props.
  safelist: [
    ...[...colorNames, ...Object.keys(TEXT_STYLES)].map((name) => `text-${name}`),
    ...colorNames.flatMap((name) => [`bg-${name}`, `border-${name}`]),
    ...Object.keys(FONT_FAMILIES).map((weight) => `font-${weight}`),
  ],
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: mapValues(COLORS.light, (_value, name) => `var(${getVariableName(name)})`),
      fontFamily: mapValues(FONT_FAMILIES, (family) => [family]),
      fontSize: mapValues(TEXT_STYLES, ({ size, lineHeight }): [string, string] => [
        `${size}px`,
        `${lineHeight}px`,
      ]),
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': toCssVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(COLORS.dark) },
      });
    }),
  ],
};
