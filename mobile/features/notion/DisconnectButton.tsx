import { getUserMessage } from '@cuebook/core/errors';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineError } from '../../components/InlineError';
import { useIsOnline } from '../offline/useIsOnline';
import { useDisconnectNotion } from './queries';

export function DisconnectButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnect = useDisconnectNotion();
  return (
    <>
      {disconnect.error && <InlineError message={getUserMessage(disconnect.error)} />}
      <Button
        label="Disconnect Notion"
        variant="danger"
        isLoading={disconnect.isPending}
        isDisabled={!useIsOnline()}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Disconnect Notion?"
        message="Cuebook gives up its access to your workspace. The pages you already sent stay in Notion."
        confirmLabel="Disconnect"
        onConfirm={() => disconnect.mutate()}
      />
    </>
  );
}
