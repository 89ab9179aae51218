import { getUserMessage } from '@cuebook/core/errors';
import type { ExportPart } from '@cuebook/core/export/options';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useServices } from '../../providers/ServicesProvider';
import type { ExportSubject } from './exportJob';
import { ExportProgressCard } from './ExportProgressCard';
import { NoteToolLogo } from './NoteToolLogo';
import { saveToVault } from './saveToVault';
import { useExportJob } from './useExportJob';
import { describeVaultResult } from './vaultSummary';

interface ObsidianSheetProps {
  subject: ExportSubject;
  parts: ExportPart[];
  isOpen: boolean;
  onClose(): void;
}

function openInObsidian(url: string): void {
  openURL(url).catch(() => showToast("Obsidian isn't installed on this phone.", 'error'));
}

export function ObsidianSheet({
  subject,
  parts,
  isOpen,
  onClose,
}: ObsidianSheetProps): ReactElement {
  const { vaultPicker } = useServices();
  const { progress, result, error, start, reset } = useExportJob(subject, parts, async (job) => {
    const vault = await vaultPicker.pickDirectory();
    return vault && saveToVault(job, vault);
  });
  const sheetProps = { title: 'Save to Obsidian', isOpen, onClose, onClosed: reset };

  if (result) {
    const { obsidianUrl } = result;
    const footer = (
      <>
        {obsidianUrl ? (
          <Button
            label="Open in Obsidian"
            icon="external"
            onPress={() => openInObsidian(obsidianUrl)}
          />
        ) : null}
        <Button label="Done" variant={obsidianUrl ? 'secondary' : 'primary'} onPress={onClose} />
      </>
    );
    return (
      <BottomSheet {...sheetProps} footer={footer}>
        <EmptyState icon="check" title="Saved" message={describeVaultResult(result)} />
      </BottomSheet>
    );
  }

  const footer = (
    <>
      {error && <InlineError message={getUserMessage(error)} />}
      {progress ? (
        <ExportProgressCard progress={progress} onCancel={reset} />
      ) : (
        <Button label="Choose vault folder" icon="collection" onPress={start} />
      )}
    </>
  );
  return (
    <BottomSheet {...sheetProps} footer={footer}>
      <GroupedList>
        <ListRow
          leading={<NoteToolLogo tool="obsidian" />}
          label="Straight into your vault"
          description="Choose the vault, or any folder inside it."
        />
        <ListRow
          icon="document"
          label={subject.isCollection ? 'One folder, a note for each' : 'A note with its slides'}
          description="With tags and timestamps that link back."
        />
        <ListRow
          icon="edit"
          label="Your edits are safe"
          description="A note you've changed is never overwritten."
        />
      </GroupedList>
    </BottomSheet>
  );
}
