import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../components/Toast';
import { useServices } from '../../providers/ServicesProvider';
import type { IncomingShare } from '../../services/incomingShares';

/** Delivers the share that opened the Add sheet, and each further one that arrives while it is open. */
export function useIncomingShare(
  shareId: string | undefined,
  onShare: (share: IncomingShare) => void,
): void {
  const { incomingShares } = useServices();
  const deliverShare = useEffectEvent(onShare);
  const hasShare = shareId !== undefined;

  useEffect(() => {
    if (shareId === undefined) return;
    incomingShares.read().then(
      (share) => deliverShare(share),
      () => showToast("We couldn't open what you shared. Add it from here instead.", 'error'),
    );
  }, [incomingShares, shareId]);

  // Clearing deletes the shared files, so it waits until the sheet has closed.
  useEffect(
    () => (hasShare ? () => incomingShares.clear() : undefined),
    [incomingShares, hasShare],
  );
}
