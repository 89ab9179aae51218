import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_STYLES, type ColorName, type FontWeight, type TextVariant } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the variant's weight. */
  weight?: FontWeight;
  /** Fixed-width digits, for times and counters. */
  isTabular?: boolean;
}

const TABULAR_STYLE = { fontVariant: ['tabular-nums' as const] };
const TITLE_MIN_SIZE = 24;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isTabular = false,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const textStyle = TEXT_STYLES[variant];
  const isTitle = textStyle.size >= TITLE_MIN_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? 1.3 : 2}
      className={clsx(
        `text-${variant} text-${color} font-${weight ?? textStyle.weight}`,
        isTitle && 'tracking-[-0.6px]',
        className,
      )}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      {...props}
    />
  );
}
