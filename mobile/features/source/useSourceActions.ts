import type { Source } from '@cuebook/core/source';
import { router } from 'expo-router';
import type { IconName } from '../../components/Icon';
import { useIsOnline } from '../offline/useIsOnline';

export interface SourceAction {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled: boolean;
  /** Why the action is disabled. */
  description: string | undefined;
}

/** The screens that open from a ready source, for its menu and its bottom bar. */
export function useSourceActions(
  source: Source,
): Record<'chat' | 'study' | 'translate' | 'export' | 'notion', SourceAction> {
  const isOnline = useIsOnline();
  function createAction(
    icon: IconName,
    label: string,
    pathname: string,
    needsConnection: boolean,
  ): SourceAction {
    const isDisabled = needsConnection && !isOnline;
    return {
      icon,
      label,
      isDisabled,
      description: isDisabled ? "You're offline" : undefined,
      onPress: () => router.push({ pathname, params: { sourceId: source.id } }),
    };
  }
  return {
    chat: createAction('sparkles', 'Chat', '/chat', true),
    study: createAction('study', 'Study', '/study', false),
    translate: createAction('translate', 'Translate', '/translate', true),
    export: createAction('share', 'Export', '/export', false),
    notion: createAction('send', 'Send to note tool', '/export', false),
  };
}
