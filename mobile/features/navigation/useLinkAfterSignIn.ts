import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Opens the source of a deep link that arrived while nobody was signed in. */
export function useLinkAfterSignIn(isSignedIn: boolean): void {
  const url = useLinkingURL();
  const pendingPath = useRef<string | undefined>(undefined);

  const rememberLink = useEffectEvent((linkUrl: string | null) => {
    if (!isSignedIn) pendingPath.current = linkUrl?.match(/\/source\/[\w-]+(\?.*)?$/)?.[0];
  });
  useEffect(() => rememberLink(url), [url]);

  useEffect(() => {
    const path = pendingPath.current;
    if (!isSignedIn || !path) return;
    pendingPath.current = undefined;
    router.push(path, { withAnchor: true });
  }, [isSignedIn]);
}
