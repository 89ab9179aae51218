import { getUsage } from '@cuebook/core/plans';
import { useEffect } from 'react';
import { useAccount } from '../../providers/AccountProvider';
import { useUser } from '../offline/queries';
import { getRequiredMinutes, needsMinutes } from './upload';

/** Retries the uploads that were kept for lack of minutes, after an upgrade, a refund or the monthly reset. */
export function useUploadResumption(): void {
  const { uploadQueue } = useAccount();
  const user = useUser().data;
  const remainingMinutes = user ? getUsage(user, 'minutes', Date.now()).remaining : 0;

  useEffect(() => {
    for (const upload of uploadQueue.store.getState().uploads) {
      if (needsMinutes(upload) && getRequiredMinutes(upload) <= remainingMinutes) {
        void uploadQueue.retry(upload.id);
      }
    }
  }, [remainingMinutes, uploadQueue]);
}
