import type { SourceOptions } from '@cuebook/core/api/sources';
import { getLanguageName } from '@cuebook/core/languages';
import { MAX_SPEAKER_COUNT } from '@cuebook/core/limits';
import { formatCount } from '@cuebook/core/plurals';
import { useState, type ReactElement } from 'react';
import { GroupedList } from '../../components/GroupedList';
import { InlineError } from '../../components/InlineError';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow } from '../../components/ListRow';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import { CollectionPicker } from '../collections/CollectionPicker';
import { useCollections } from '../collections/queries';
import { useCapabilities } from '../source/queries';
import { findOptionsProblem } from './sourceOptions';

interface SourceOptionsListProps {
  options: SourceOptions;
  onChange(options: SourceOptions): void;
  /** False when captions may supply the transcript, which makes every spoken language selectable. */
  needsRecognition: boolean;
  /** For a screen that shows the problem of the options itself. */
  hidesProblem?: boolean;
}

const SPEAKER_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'Auto-detect' },
  ...Array.from({ length: MAX_SPEAKER_COUNT }, (_, index) => ({
    value: index + 1,
    label: formatCount(index + 1, 'speaker'),
  })),
];

export function SourceOptionsList({
  options,
  onChange,
  needsRecognition,
  hidesProblem = false,
}: SourceOptionsListProps): ReactElement {
  const [openField, setOpenField] = useState<keyof SourceOptions | null>(null);
  const capabilities = useCapabilities();
  const collection = useCollections().find(({ id }) => id === options.collectionId);
  const problem = findOptionsProblem(options, capabilities, needsRecognition);
  const closeSheet = (): void => setOpenField(null);

  return (
    <>
      <GroupedList>
        <ListRow
          icon="waveform"
          label="Spoken language"
          value={getLanguageName(options.sourceLang)}
          hasChevron
          onPress={() => setOpenField('sourceLang')}
        />
        <ListRow
          icon="translate"
          label="Translate to"
          value={options.targetLang ? getLanguageName(options.targetLang) : 'Off'}
          hasChevron
          onPress={() => setOpenField('targetLang')}
        />
        <ListRow
          icon="speakers"
          label="Speakers"
          value={String(options.speakerCount ?? 'Auto-detect')}
          hasChevron
          onPress={() => setOpenField('speakerCount')}
        />
        <ListRow
          icon="collection"
          label="Collection"
          value={collection?.name ?? 'None'}
          hasChevron
          onPress={() => setOpenField('collectionId')}
        />
      </GroupedList>
      {problem && !hidesProblem && <InlineError message={problem} />}
      <LanguageSheet
        isOpen={openField === 'sourceLang'}
        onClose={closeSheet}
        title="Spoken language"
        firstOption={{ value: 'auto', label: 'Auto-detect' }}
        availableLanguages={needsRecognition ? capabilities?.recognitionLanguages : null}
        value={options.sourceLang}
        onSelect={(sourceLang) => onChange({ ...options, sourceLang })}
      />
      <LanguageSheet
        isOpen={openField === 'targetLang'}
        onClose={closeSheet}
        title="Translate to"
        firstOption={{ value: null, label: "Don't translate" }}
        availableLanguages={capabilities?.translationLanguages}
        value={options.targetLang}
        onSelect={(targetLang) => onChange({ ...options, targetLang })}
      />
      <OptionSheet
        isOpen={openField === 'speakerCount'}
        onClose={closeSheet}
        title="How many people speak?"
        options={SPEAKER_OPTIONS}
        value={options.speakerCount}
        onSelect={(speakerCount) => onChange({ ...options, speakerCount })}
      />
      <CollectionPicker
        isOpen={openField === 'collectionId'}
        onClose={closeSheet}
        value={options.collectionId}
        onSelect={(collectionId) => onChange({ ...options, collectionId })}
      />
    </>
  );
}
