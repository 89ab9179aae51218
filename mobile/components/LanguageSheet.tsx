import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@cuebook/core/languages';
import type { ReactElement } from 'react';
import { OptionSheet, type Option } from './OptionSheet';

interface LanguageSheetProps<Other> {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** The first choice, such as "Auto-detect" or "Don't translate". */
  firstOption: Option<Other>;
  /** Null when unknown, which leaves every language selectable. */
  availableLanguages: readonly LanguageCode[] | null | undefined;
  value: LanguageCode | Other;
  onSelect(value: LanguageCode | Other): void;
}

/** The languages by name, available ones first. */
export function getLanguageOptions(
  availableLanguages: readonly LanguageCode[] | null | undefined,
): Option<LanguageCode>[] {
  return LANGUAGE_CODES.map((code) => {
    const { name, nativeName } = LANGUAGES[code];
    const isDisabled = availableLanguages ? !availableLanguages.includes(code) : false;
    const description = nativeName === name ? undefined : nativeName;
    return {
      value: code,
      label: name,
      description: isDisabled ? 'Not available' : description,
      isDisabled,
    };
  }).sort(
    (first, second) =>
      Number(first.isDisabled) - Number(second.isDisabled) ||
      first.label.localeCompare(second.label),
  );
}

export function LanguageSheet<Other extends 'auto' | null>({
  firstOption,
  availableLanguages,
  ...sheetProps
}: LanguageSheetProps<Other>): ReactElement {
  return (
    <OptionSheet<LanguageCode | Other>
      {...sheetProps}
      options={[firstOption, ...getLanguageOptions(availableLanguages)]}
    />
  );
}
