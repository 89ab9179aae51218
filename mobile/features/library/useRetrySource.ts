import { retrySourceEndpoint } from '@cuebook/core/api/sources';
import { getUserMessage, hasErrorCode } from '@cuebook/core/errors';
import type { Source } from '@cuebook/core/source';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../providers/AccountProvider';
import { useIsOnline } from '../offline/useIsOnline';
import { useUpload } from '../uploads/useUploads';

export function useRetrySource(source: Source): {
  start(): void;
  isPending: boolean;
  isDisabled: boolean;
} {
  const { api, uploadQueue } = useAccount();
  const upload = useUpload(source.id);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // After a refused upload, the phone first sends the missing parts.
      if (upload) await uploadQueue.retry(upload.id);
      else await api.call(retrySourceEndpoint, { sourceId: source.id });
    },
    onError(error) {
      if (hasErrorCode(error, 'quota_exceeded'))
        router.push({ pathname: '/paywall', params: { reason: error.code } });
      else showToast(getUserMessage(error), 'error');
    },
  });
  return { start: () => mutate(), isPending, isDisabled: !useIsOnline() };
}
