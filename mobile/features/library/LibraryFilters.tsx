import type { SourceKind, SourceStatus } from '@cuebook/core/source';
import { sourceStatusSchema } from '@cuebook/core/source';
import { useState, type ReactElement } from 'react';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import type { LibraryFilter } from './libraryItems';
import { STATUS_BADGES } from './StatusChip';

const KIND_OPTIONS: Option<SourceKind | null>[] = [
  { value: null, label: 'All' },
  { value: 'link', label: 'Links' },
  { value: 'file', label: 'Files' },
  { value: 'recording', label: 'Recordings' },
];

const STATUS_OPTIONS: Option<SourceStatus | null>[] = [
  { value: null, label: 'Any status' },
  ...sourceStatusSchema.options.map((status) => ({
    value: status,
    label: STATUS_BADGES[status].label,
  })),
];

export function LibraryFilters({
  filter,
  onChange,
}: {
  filter: LibraryFilter;
  onChange(changes: Partial<LibraryFilter>): void;
}): ReactElement {
  const [isStatusOpen, setIsStatusOpen] = useState(false);
  return (
    <>
      <FilterChipRow>
        {KIND_OPTIONS.map(({ value, label }) => (
          <FilterChip
            key={label}
            label={label}
            isSelected={filter.kind === value}
            onPress={() => onChange({ kind: value })}
          />
        ))}
        <FilterChip
          label={filter.status ? STATUS_BADGES[filter.status].label : 'Status'}
          hasMenu
          isSelected={filter.status !== null}
          onPress={() => setIsStatusOpen(true)}
        />
      </FilterChipRow>
      <OptionSheet
        isOpen={isStatusOpen}
        onClose={() => setIsStatusOpen(false)}
        title="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onSelect={(status) => onChange({ status })}
      />
    </>
  );
}
