import { EXPORT_FORMATS, isFeatureIncluded, type ExportFormat } from '@cuebook/core/plans';
import type { Plan } from '@cuebook/core/user';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ProBadge } from '../../components/Badge';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

export const FORMAT_LABELS: Record<ExportFormat, string> = {
  pdf: 'PDF',
  markdown: 'Markdown',
  word: 'Word',
  html: 'HTML',
};

/** The platforms' symbol sets lack a matching family of file types, so these are drawn. */
const PAGE_PATH = 'M14 2.5H6.5a2 2 0 0 0-2 2v15a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2V8zM14 2.5V8h5.5';
const FORMAT_GLYPHS: Record<ExportFormat, { path: string; color: ColorName }> = {
  pdf: { path: 'M8.5 9.5h2M8.5 13.5h7M8.5 17.5h7', color: 'danger' },
  markdown: { path: 'M12 11.5v6.5M9 15l3 3 3-3', color: 'slate' },
  word: { path: 'M8 12l1.8 6 2.2-5 2.2 5 1.8-6', color: 'accent' },
  html: { path: 'M10.2 12.5L8 15l2.2 2.5M13.8 12.5L16 15l-2.2 2.5', color: 'orange' },
};

/** Below this width, in points at the default text size, "Markdown" does not fit in a quarter. */
const MIN_SINGLE_ROW_WIDTH = 350;

function FormatIcon({ format }: { format: ExportFormat }): ReactElement {
  const { path, color } = FORMAT_GLYPHS[format];
  return (
    <Svg width={28} height={28} viewBox="0 0 24 24">
      <Path
        d={PAGE_PATH + path}
        fill="none"
        stroke={useColors()[color]}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface FormatPickerProps {
  selectedFormat: ExportFormat;
  plan: Plan;
  isDisabled: boolean;
  /** Also called for a format that `plan` does not include. */
  onSelect(format: ExportFormat): void;
}

export function FormatPicker({
  selectedFormat,
  plan,
  isDisabled,
  onSelect,
}: FormatPickerProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  return (
    <View role="radiogroup" aria-label="Format" className="flex-row flex-wrap gap-2">
      {EXPORT_FORMATS.map((format) => {
        const isSelected = format === selectedFormat;
        const isLocked = !isFeatureIncluded(plan, format);
        return (
          <Pressable
            key={format}
            role="radio"
            aria-label={`${FORMAT_LABELS[format]}${isLocked ? ', needs Pro' : ''}`}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(format)}
            className={clsx(
              'grow items-center gap-1 rounded-card border-2 py-3 active:opacity-70',
              isSingleRow ? 'basis-1/5' : 'basis-2/5',
              isSelected ? 'border-progress bg-activeRow' : 'border-surface bg-surface',
            )}
          >
            <FormatIcon format={format} />
            <Text variant="footnote" weight="semibold" numberOfLines={1}>
              {FORMAT_LABELS[format]}
            </Text>
            <View className="min-h-6 justify-center">
              {isLocked ? <ProBadge /> : <SelectionMark isSelected={isSelected} size={20} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
