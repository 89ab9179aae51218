import type { ReactElement, ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useIsNarrowScreen } from '../theme/screenSize';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface SearchFieldProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** Shown before the clear button while there is text. */
  accessory?: ReactNode;
}

/** Fills the remaining width of a row. */
export function SearchField({ accessory, ...inputProps }: SearchFieldProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const colors = useColors();
  return (
    <View className="min-h-11 flex-1 flex-row items-center rounded-full bg-fill pl-3.5 pr-1">
      <Icon name="search" size={19} color="textTertiary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.textTertiary}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.5}
        className="min-w-0 flex-1 px-2 py-2.5 font-regular text-[16px] text-text"
        {...inputProps}
        placeholder={isNarrow ? 'Search' : inputProps.placeholder}
      />
      {inputProps.value !== '' && (
        <>
          {accessory}
          <RoundButton
            icon="clear"
            label="Clear search"
            variant="plain"
            size={34}
            iconSize={18}
            color="textTertiary"
            onPress={() => inputProps.onChangeText('')}
          />
        </>
      )}
    </View>
  );
}
