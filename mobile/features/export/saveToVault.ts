import { CuebookError } from '@cuebook/core/errors';
import { createBaseName } from '@cuebook/core/export/fileNames';
import { saveNoteToVault, type SavedNote, type VaultDirectory } from '@cuebook/core/export/vault';
import { loadMarkdownNote, type ExportJob } from './exportJob';

export interface VaultResult {
  directoryName: string;
  notes: SavedNote[];
  /** Opens the first note. Null unless the directory is a vault's root, whose name the link needs. */
  obsidianUrl: string | null;
}

function throwWriteError(error: unknown): never {
  throw new CuebookError('processing_failed', 'Writing to the vault directory failed', {
    userMessage: "Cuebook couldn't save to that folder. Check your free space, or choose another.",
    cause: error,
  });
}

/** Holds one source in memory at a time, so a collection of any size fits. */
export async function saveToVault(job: ExportJob, vault: VaultDirectory): Promise<VaultResult> {
  const { title, sources, isCollection } = job.subject;
  const subdirectoryName = isCollection ? createBaseName(title) : null;
  const notes: SavedNote[] = [];
  for (const source of sources) {
    const note = await loadMarkdownNote(job, source);
    notes.push(await saveNoteToVault(vault, note, subdirectoryName).catch(throwWriteError));
  }
  const query = `vault=${encodeURIComponent(vault.name)}&file=${encodeURIComponent(notes[0]?.path ?? '')}`;
  const obsidianUrl = (await vault.hasEntry('.obsidian')) ? `obsidian://open?${query}` : null;
  return { directoryName: vault.name, notes, obsidianUrl };
}
