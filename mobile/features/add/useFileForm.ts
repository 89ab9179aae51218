import type { SourceOptions } from '@cuebook/core/api/sources';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import type { ExternalFile } from '../../services/filePicker';
import { getRequiredMinutes } from '../uploads/upload';
import { openMinutesPaywall, useMinuteBalance } from './minutes';
import { attachSubtitles, getFileTitle, inspectFiles, type SelectedFile } from './selectedFile';

export interface FileForm {
  files: SelectedFile[];
  /** The files without a problem, which `submit` adds. */
  acceptedFiles: SelectedFile[];
  requiredMinutes: number;
  isReading: boolean;
  /** Appends the files that `getFiles` resolves to. */
  selectFiles(getFiles: () => Promise<ExternalFile[]>): void;
  removeFile(selectedFile: SelectedFile): void;
  pickSubtitles(selectedFile: SelectedFile): void;
  removeSubtitles(selectedFile: SelectedFile): void;
  /** About the selection as a whole, in the user's words. */
  selectionError: string | null;
  isSubmitting: boolean;
  submitError: string | null;
  submit(options: SourceOptions): void;
}

const MAX_FILE_COUNT = 20;

/** The picker gives a file a new URI each time. */
function isSameFile(first: ExternalFile, second: ExternalFile): boolean {
  return first.name === second.name && first.sizeBytes === second.sizeBytes;
}

export function useFileForm(onAdded: () => void): FileForm {
  const { filePicker } = useServices();
  const { uploadQueue } = useAccount();
  const balance = useMinuteBalance();
  const [files, setFiles] = useState<SelectedFile[]>([]);
  const [selectionError, setSelectionError] = useState<string | null>(null);
  const acceptedFiles = files.filter(({ problem }) => problem === null);
  const requiredMinutes = acceptedFiles.reduce((sum, file) => sum + getRequiredMinutes(file), 0);
  const readingOptions = {
    onMutate: () => setSelectionError(null),
    onError: () =>
      setSelectionError("We couldn't open that. Download it to your phone and choose it again."),
  };

  function removeFile({ file }: SelectedFile): void {
    setFiles((current) => current.filter((other) => other.file !== file));
  }

  function replaceFile(selectedFile: SelectedFile): void {
    setFiles((current) =>
      current.map((other) => (other.file === selectedFile.file ? selectedFile : other)),
    );
  }

  const selection = useMutation({
    ...readingOptions,
    async mutationFn(getFiles: () => Promise<ExternalFile[]>) {
      const newFiles = (await getFiles()).filter(
        (file) => !files.some((other) => isSameFile(other.file, file)),
      );
      const freeCount = MAX_FILE_COUNT - files.length;
      const inspectedFiles = await inspectFiles(filePicker, newFiles.slice(0, freeCount));
      setFiles((current) => [...current, ...inspectedFiles]);
      if (newFiles.length > freeCount) {
        setSelectionError(
          `You can add ${MAX_FILE_COUNT} files at a time. Add the rest after these.`,
        );
      } else if (newFiles.length > 0 && inspectedFiles.length === 0) {
        setSelectionError(
          'Those are subtitles. Choose the audio or video, then attach them to it.',
        );
      }
    },
  });

  const subtitleSelection = useMutation({
    ...readingOptions,
    async mutationFn(selectedFile: SelectedFile) {
      const subtitleFile = await filePicker.pickSubtitles();
      if (subtitleFile) replaceFile(await attachSubtitles(filePicker, selectedFile, subtitleFile));
    },
  });

  const addition = useMutation({
    async mutationFn(options: SourceOptions) {
      for (const selectedFile of acceptedFiles) {
        const { file, durationSec, subtitles } = selectedFile;
        const details = { title: getFileTitle(file), durationSec, options };
        await uploadQueue.addFile(file, { ...details, subtitles: subtitles?.text ?? null });
        // After a failure the list holds exactly the files that are still to be added.
        removeFile(selectedFile);
      }
    },
  });

  return {
    files,
    acceptedFiles,
    requiredMinutes,
    isReading: selection.isPending,
    selectFiles: selection.mutate,
    removeFile,
    pickSubtitles: subtitleSelection.mutate,
    removeSubtitles: (selectedFile) => replaceFile({ ...selectedFile, subtitles: null }),
    selectionError,
    isSubmitting: addition.isPending,
    submitError:
      addition.error &&
      "We couldn't copy this for uploading. Free up space on your phone and try again.",
    submit(options) {
      if (balance && requiredMinutes > balance.available)
        return openMinutesPaywall(requiredMinutes);
      addition.mutate(options, { onSuccess: onAdded });
    },
  };
}
