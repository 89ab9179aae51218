import { EXPORT_PARTS, type ExportPart } from '@cuebook/core/export/options';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { SectionHeader } from '../../components/Headers';
import type { IconName } from '../../components/Icon';
import { SwitchRow } from '../../components/ListRow';
import { setPartIncluded } from './exportSettings';
import type { IncludedParts } from './useIncludedParts';

const PART_ROWS: Record<ExportPart, { label: string; icon: IconName; unavailableText?: string }> = {
  summary: { label: 'Summary', icon: 'summary' },
  transcript: { label: 'Transcript', icon: 'waveform' },
  visuals: { label: 'Visuals', icon: 'slide', unavailableText: 'No slides were found' },
  outline: { label: 'Outline', icon: 'outline' },
  translation: { label: 'Translation', icon: 'translate', unavailableText: 'Not translated yet' },
};

export function PartSwitches({
  parts,
  unavailableParts,
  isDisabled,
}: IncludedParts & { isDisabled: boolean }): ReactElement {
  return (
    <View>
      <SectionHeader
        title="Include"
        detail={parts.length === 0 ? 'Choose at least one' : undefined}
        className="pt-2"
      />
      <GroupedList>
        {EXPORT_PARTS.map((part) => {
          const { label, icon, unavailableText } = PART_ROWS[part];
          const isUnavailable = unavailableParts.includes(part);
          return (
            <SwitchRow
              key={part}
              label={label}
              icon={icon}
              description={isUnavailable ? unavailableText : undefined}
              isOn={parts.includes(part)}
              isDisabled={isDisabled || isUnavailable}
              onChange={(isOn) => setPartIncluded(part, isOn)}
            />
          );
        })}
      </GroupedList>
    </View>
  );
}
