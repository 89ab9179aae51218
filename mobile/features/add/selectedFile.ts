import { formatErrorCode, getUserMessage } from '@cuebook/core/errors';
import { MAX_DURATION_SEC, MAX_FILE_SIZE_BYTES, MAX_TITLE_LENGTH } from '@cuebook/core/limits';
import { checkSubtitleSize, fitSubtitles, parseSubtitles } from '@cuebook/core/subtitles';
import type { ExternalFile, FilePicker } from '../../services/filePicker';

interface AttachedSubtitles {
  name: string;
  text: string;
  speakerCount: number;
}

export interface SelectedFile {
  file: ExternalFile;
  durationSec: number | null;
  /** Why the file cannot be added, in the user's words. */
  problem: string | null;
  subtitles: AttachedSubtitles | null;
  /** Why the last subtitle file was not attached. */
  subtitleProblem: string | null;
}

function getBaseName({ name }: ExternalFile): string {
  return name.replace(/\.(?!\d+$)[a-z0-9]{2,5}$/i, '');
}

export function getFileTitle(file: ExternalFile): string {
  const title = getBaseName(file).trim().slice(0, MAX_TITLE_LENGTH);
  return title.replace(/\p{Surrogate}$/u, '') || 'Untitled file';
}

function isSubtitleFile({ name }: ExternalFile): boolean {
  return /\.(srt|vtt)$/i.test(name);
}

/** A file that the phone's player cannot read passes: the server reads more formats and judges by content. */
function findFileProblem({ sizeBytes }: ExternalFile, durationSec: number | null): string | null {
  if (sizeBytes === 0) return 'This file is empty. Choose another one.';
  if (sizeBytes > MAX_FILE_SIZE_BYTES) return formatErrorCode('file_size_exceeded');
  if (Math.round(durationSec ?? 0) > MAX_DURATION_SEC) return formatErrorCode('duration_exceeded');
  return null;
}

async function inspectFile(picker: FilePicker, file: ExternalFile): Promise<SelectedFile> {
  const durationSec = await picker.readDurationSec(file);
  const problem = findFileProblem(file, durationSec);
  return { file, durationSec, problem, subtitles: null, subtitleProblem: null };
}

/** `selectedFile` with the subtitles attached, or with the reason why they do not fit. */
export async function attachSubtitles(
  picker: FilePicker,
  selectedFile: SelectedFile,
  subtitleFile: ExternalFile,
): Promise<SelectedFile> {
  try {
    checkSubtitleSize(subtitleFile.sizeBytes);
    const text = await picker.readText(subtitleFile);
    const sentences = parseSubtitles(text);
    if (selectedFile.durationSec !== null) fitSubtitles(sentences, selectedFile.durationSec);
    const speakerCount = new Set(sentences.flatMap(({ speakerName }) => speakerName ?? [])).size;
    const subtitles = { name: subtitleFile.name, text, speakerCount };
    return { ...selectedFile, subtitles, subtitleProblem: null };
  } catch (error) {
    return { ...selectedFile, subtitles: null, subtitleProblem: getUserMessage(error) };
  }
}

/**
 * Inspects the media among `files`. A subtitle file goes to the only media file, or else to the one
 * that it is named after, as `talk.en.vtt` is after `talk.mp4`.
 */
export async function inspectFiles(
  picker: FilePicker,
  files: ExternalFile[],
): Promise<SelectedFile[]> {
  const subtitleFiles = files.filter(isSubtitleFile);
  const mediaFiles = files.filter((file) => !isSubtitleFile(file));
  const selectedFiles: SelectedFile[] = [];
  // One at a time: each holds a native player.
  for (const file of mediaFiles) {
    const selectedFile = await inspectFile(picker, file);
    const subtitleFile = subtitleFiles.find(
      ({ name }) => mediaFiles.length === 1 || name.startsWith(`${getBaseName(file)}.`),
    );
    selectedFiles.push(
      subtitleFile ? await attachSubtitles(picker, selectedFile, subtitleFile) : selectedFile,
    );
  }
  return selectedFiles;
}
