import { EXPORT_PARTS, type ExportOptions, type ExportPart } from '@cuebook/core/export/options';
import type { ExportFormat } from '@cuebook/core/plans';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ExportSettings {
  format: ExportFormat;
  excludedParts: ExportPart[];
}

/** The last choices on this phone. They are not an account's data, so they outlive sign-out. */
export const useExportSettings = create<ExportSettings>()(
  persist((): ExportSettings => ({ format: 'pdf', excludedParts: [] }), {
    name: 'v1/exportSettings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setPartIncluded(part: ExportPart, isIncluded: boolean): void {
  useExportSettings.setState(({ excludedParts }) => ({
    excludedParts: EXPORT_PARTS.filter((item) =>
      item === part ? !isIncluded : excludedParts.includes(item),
    ),
  }));
}

const LETTER_PAPER_LOCALE = /-(US|CA|MX|PH|CL|CO)\b/;

/** `parts` with the phone's paper size and time zone. */
export function createExportOptions(parts: ExportPart[]): ExportOptions {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    parts,
    paperSize: LETTER_PAPER_LOCALE.test(locale) ? 'letter' : 'a4',
    utcOffsetMin: -new Date().getTimezoneOffset(),
  };
}
