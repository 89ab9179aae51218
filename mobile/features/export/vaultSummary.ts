import type { SavedNote } from '@cuebook/core/export/vault';
import { formatCount } from '@cuebook/core/plurals';
import type { VaultResult } from './saveToVault';

function describeNote({ path, outcome }: SavedNote, directoryName: string): string {
  const name = `“${path.replace(/\.md$/, '')}”`;
  switch (outcome) {
    case 'created':
      return `${name} is now in ${directoryName}.`;
    case 'updated':
      return `${name} was updated in ${directoryName}.`;
    case 'unchanged':
      return `${name} in ${directoryName} is already up to date.`;
    case 'copied':
      return `You edited the earlier note, so we left it as it is and saved this one as ${name}.`;
  }
}

export function describeVaultResult({ notes, directoryName }: VaultResult): string {
  const [firstNote] = notes;
  if (firstNote && notes.length === 1) return describeNote(firstNote, directoryName);
  const copiedCount = notes.filter(({ outcome }) => outcome === 'copied').length;
  const summary = `${notes.length} notes are now in ${directoryName}.`;
  return copiedCount === 0
    ? summary
    : `${summary} We kept ${formatCount(copiedCount, 'note')} that you edited and added a new copy of each.`;
}
