import { createFileName, FILE_TYPES } from './fileNames';
import { readNoteStamp, type MarkdownNote } from './markdownNote';

/** A directory that the user picked. Paths are relative to it, with `/` between names. */
export interface VaultDirectory {
  name: string;
  /** True for a file or a directory. */
  hasEntry(path: string): Promise<boolean>;
  readFile(path: string): Promise<Uint8Array>;
  /** Creates missing directories, and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
}

export interface SavedNote {
  path: string;
  /** `copied`: the earlier export has the user's edits, so this one was saved beside it. */
  outcome: 'created' | 'updated' | 'unchanged' | 'copied';
}

/** The first name that is unused or holds an export of the same source that is safe to reuse. */
async function chooseDestination(
  vault: VaultDirectory,
  note: MarkdownNote,
  pathPrefix: string,
): Promise<SavedNote> {
  const noteStamp = readNoteStamp(note.bytes);
  let hasEditedCopy = false;
  for (let copyNumber = 1; ; copyNumber += 1) {
    const path = pathPrefix + createFileName(note.title, FILE_TYPES.markdown.extension, copyNumber);
    if (!(await vault.hasEntry(path)))
      return { path, outcome: hasEditedCopy ? 'copied' : 'created' };
    const stamp = readNoteStamp(await vault.readFile(path));
    if (!stamp || stamp.sourceId !== noteStamp?.sourceId) continue;
    if (stamp.checksum === noteStamp.checksum) return { path, outcome: 'unchanged' };
    if (!stamp.isEdited) return { path, outcome: 'updated' };
    hasEditedCopy = true;
  }
}

/** Replaces only an unedited export of the same source. `subdirectoryName` must be a safe name. */
export async function saveNoteToVault(
  vault: VaultDirectory,
  note: MarkdownNote,
  subdirectoryName: string | null,
): Promise<SavedNote> {
  const pathPrefix = subdirectoryName === null ? '' : `${subdirectoryName}/`;
  // Images come first, so an interrupted save leaves no note with broken links.
  for (const attachment of note.attachments) {
    const path = pathPrefix + attachment.path;
    if (!(await vault.hasEntry(path))) await vault.writeFile(path, attachment.bytes);
  }
  const destination = await chooseDestination(vault, note, pathPrefix);
  if (destination.outcome !== 'unchanged') await vault.writeFile(destination.path, note.bytes);
  return destination;
}
