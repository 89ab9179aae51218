import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';

interface TextFieldProps extends TextInputProps {
  /** Read by screen readers, and the placeholder unless one is given. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string | null;
  isPill?: boolean;
}

export function TextField({
  label,
  icon,
  trailing,
  error,
  isPill = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderClass = isFocused ? 'border-progress' : 'border-border';
  return (
    <View className="gap-2">
      <View
        className={clsx(
          'min-h-[54px] flex-row items-center gap-2.5 border-[1.5px] bg-surface pl-4',
          trailing ? 'pr-1' : 'pr-4',
          isPill ? 'rounded-full' : 'rounded-card',
          error ? 'border-danger' : idleBorderClass,
        )}
      >
        {icon && <Icon name={icon} color="textTertiary" />}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textTertiary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 py-3.5 font-regular text-[16px] text-text',
            inputProps.multiline && 'max-h-48 min-h-28',
          )}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <InlineError message={error} /> : null}
    </View>
  );
}
