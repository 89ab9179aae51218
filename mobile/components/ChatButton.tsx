import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsOnline } from '../features/offline/useIsOnline';
import { Button } from './Button';

/** Opens chat over the library, or over one collection. */
export function ChatButton({ collectionId }: { collectionId?: string }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Button
      label="Ask"
      accessibilityLabel={isOnline ? 'Ask' : "Ask. You're offline"}
      icon={isOnline ? 'sparkles' : 'offline'}
      variant="inverse"
      size="medium"
      isDisabled={!isOnline}
      onPress={() =>
        router.push({ pathname: '/chat', params: collectionId ? { collectionId } : {} })
      }
    />
  );
}
