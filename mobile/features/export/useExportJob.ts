import { actionItemEditSchema, bookmarkSchema } from '@cuebook/core/annotations';
import type { ExportPart } from '@cuebook/core/export/options';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../providers/AccountProvider';
import { useCollections } from '../collections/queries';
import { useUserCollection } from '../offline/queries';
import type { ExportJob, ExportProgress, ExportSubject } from './exportJob';
import { createExportOptions } from './exportSettings';

export interface ExportJobState<Result> {
  /** Null unless the job is running. */
  progress: ExportProgress | null;
  result: Result | undefined;
  error: Error | null;
  start(): void;
  /** Stops a running job at its next step, and clears the result or the error. */
  reset(): void;
}

const INITIAL_PROGRESS = { label: 'Getting ready', fraction: 0 };

/** Runs `runJob` on `start`. Leaving the screen cancels it. */
export function useExportJob<Result>(
  subject: ExportSubject,
  parts: ExportPart[],
  runJob: (job: ExportJob) => Promise<Result>,
): ExportJobState<Result> {
  const account = useAccount();
  const bookmarks = useUserCollection('bookmarks', bookmarkSchema).data;
  const actionItemEdits = useUserCollection('actionItemEdits', actionItemEditSchema).data;
  const collections = useCollections();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn(signal: AbortSignal) {
      let hasMissingImage = false;
      const result = await runJob({
        account,
        subject,
        options: createExportOptions(parts),
        bookmarks,
        actionItemEdits,
        collections,
        reportProgress(nextProgress) {
          if (signal.aborted) throw new Error('The export was cancelled');
          setProgress(nextProgress);
        },
        reportMissingImage: () => (hasMissingImage = true),
      });
      if (hasMissingImage) showToast('Exported. Go online for full-size slides.');
      return result;
    },
  });

  return {
    progress: mutation.isPending ? progress : null,
    result: mutation.data,
    error: mutation.error,
    start() {
      controller.current = new AbortController();
      setProgress(INITIAL_PROGRESS);
      mutation.mutate(controller.current.signal);
    },
    reset() {
      controller.current?.abort();
      mutation.reset();
    },
  };
}
