import { createFileName } from '@cuebook/core/export/fileNames';
import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { getExportDirectory } from '../offline/downloads';
import { RECORDING_MIME_TYPE } from '../recorder/recordingDraft';
import type { Upload } from './upload';

type Recording = Pick<Upload, 'id' | 'title' | 'path'>;

export function useShareRecording(): (recording: Recording) => void {
  const account = useAccount();
  const { sharing } = useServices();
  const { files } = account;
  return useMutation({
    async mutationFn({ id, title, path }: Recording) {
      const namedPath = `${getExportDirectory(account, id)}/${createFileName(title, 'aac')}`;
      // The copy only gives the file its name, so on a full disk the original is shared.
      const [copy] = await Promise.allSettled([files.importFile(files.getUri(path), namedPath)]);
      const sharedPath = copy.status === 'fulfilled' ? namedPath : path;
      await sharing.shareFile(files.getUri(sharedPath), RECORDING_MIME_TYPE);
    },
    onError: () => showToast("We couldn't share this recording. Try again.", 'error'),
  }).mutate;
}
