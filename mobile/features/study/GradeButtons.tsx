import { GRADES, type Grade } from '@cuebook/core/study';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../components/Text';
import { playHaptic } from '../../theme/haptics';
import type { ColorName } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatInterval, getNextIntervalMs, type MemoryState } from './schedule';

const GRADE_STYLES = {
  again: { label: 'Again', color: 'danger' },
  hard: { label: 'Hard', color: 'warning' },
  good: { label: 'Good', color: 'success' },
  easy: { label: 'Easy', color: 'accent' },
} satisfies Record<Grade, { label: string; color: ColorName }>;

/** Appended to a hex color. */
const BORDER_ALPHA = '33';

interface GradeButtonsProps {
  memory: MemoryState | null;
  onGrade(grade: Grade): void;
}

export function GradeButtons({ memory, onGrade }: GradeButtonsProps): ReactElement {
  const colors = useColors();
  return (
    <View className="flex-row gap-2">
      {GRADES.map((grade) => {
        const { label, color } = GRADE_STYLES[grade];
        const interval = formatInterval(getNextIntervalMs(memory, grade, Date.now()));
        return (
          <Pressable
            key={grade}
            role="button"
            aria-label={`${label}, next in ${interval}`}
            onPress={() => {
              playHaptic('selection');
              onGrade(grade);
            }}
            style={{ borderColor: colors[color] + BORDER_ALPHA }}
            className={`min-h-[62px] flex-1 items-center justify-center rounded-card border py-2 active:opacity-60 bg-${color}Tint`}
          >
            <Text variant="headline" weight="bold" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
            <Text
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {interval}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
