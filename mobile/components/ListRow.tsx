import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  isDisabled?: boolean;
}

const ROW_CLASS = 'min-h-12 flex-row items-center gap-3 px-3.5 py-2';

function RowContent({
  label,
  description,
  icon,
  leading,
  isDisabled,
  color,
}: RowContentProps & { color?: ColorName }): ReactElement {
  return (
    <>
      {icon ? (
        <Icon name={icon} color={isDisabled ? 'textTertiary' : (color ?? 'textSecondary')} />
      ) : (
        leading
      )}
      <View className="flex-1">
        <Text color={isDisabled ? 'textTertiary' : color}>{label}</Text>
        {description ? (
          <Text variant="footnote" color="textTertiary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Makes the row one choice of several, with a check mark when true. */
  isChecked?: boolean;
}

export function ListRow({
  onPress,
  value,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isChecked,
  ...content
}: ListRowProps): ReactElement {
  const role = isChecked === undefined ? 'button' : 'radio';
  return (
    <Pressable
      role={onPress && role}
      accessible={onPress !== undefined}
      aria-checked={isChecked}
      disabled={onPress && content.isDisabled}
      onPress={onPress}
      className={clsx(ROW_CLASS, onPress && 'active:bg-fill')}
    >
      <RowContent {...content} color={isDestructive ? 'danger' : undefined} />
      {value ? (
        <Text color="textTertiary" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {trailing}
      {isChecked && <Icon name="check" color="accent" />}
      {hasChevron && (
        <View className="-ml-1.5">
          <Icon name="chevronRight" size={17} color="textTertiary" />
        </View>
      )}
    </Pressable>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactElement {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ false: colors.border, true: colors.switchOn }}
      thumbColor={colors.white}
    />
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContentProps & ToggleProps): ReactElement {
  return (
    <View className={ROW_CLASS}>
      <RowContent {...content} />
      <Toggle
        label={content.label}
        isOn={isOn}
        onChange={onChange}
        isDisabled={content.isDisabled}
      />
    </View>
  );
}
