import {
  completeNotionAuthorizationEndpoint,
  disconnectNotionEndpoint,
  getNotionConnectionEndpoint,
  getNotionSyncEndpoint,
  listNotionPagesEndpoint,
  sendToNotionEndpoint,
  setNotionParentEndpoint,
  startNotionAuthorizationEndpoint,
  type NotionConnection,
  type NotionPage,
  type NotionSync,
} from '@cuebook/core/api/notion';
import type { ExportOptions } from '@cuebook/core/export/options';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import type { Account } from '../../providers/account';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useUser } from '../offline/queries';
import { useIsOnline } from '../offline/useIsOnline';

const SYNC_POLL_INTERVAL_MS = 1000;

function getNotionKey({ userId }: Account, ...parts: unknown[]): unknown[] {
  return [userId, 'notion', ...parts];
}

/** The user document's live flag is in the key, so a revoked token refreshes the connection. */
export function useNotionConnection(): UseQueryResult<NotionConnection> {
  const account = useAccount();
  const isConnected = useUser().data?.noteToolConnected;
  return useQuery({
    queryKey: getNotionKey(account, 'connection', isConnected),
    queryFn: () => account.api.call(getNotionConnectionEndpoint, {}),
    enabled: useIsOnline(),
    placeholderData: keepPreviousData,
  });
}

/** `changeConnection` returns the new connection, or null when nothing changed. */
function useConnectionMutation<Input = void>(
  changeConnection: (account: Account, input: Input) => Promise<NotionConnection | null>,
): UseMutationResult<NotionConnection | null, Error, Input> {
  const account = useAccount();
  return useMutation({
    mutationFn: (input: Input) => changeConnection(account, input),
    async onSuccess(connection) {
      if (!connection) return;
      const queryKey = getNotionKey(account, 'connection');
      await account.queryClient.cancelQueries({ queryKey });
      account.queryClient.setQueriesData({ queryKey }, connection);
    },
  });
}

export function useConnectNotion(
  sourceId: string | undefined,
): UseMutationResult<NotionConnection | null, Error, void> {
  const { authBrowser } = useServices();
  return useConnectionMutation(async ({ api }) => {
    // Android also routes the return URL, so it names the screen that is already open.
    const returnUrl = createURL('notion', { queryParams: sourceId ? { sourceId } : {} });
    const { authorizationUrl } = await api.call(startNotionAuthorizationEndpoint, { returnUrl });
    const callbackUrl = await authBrowser.openAuthSession(authorizationUrl, returnUrl);
    const query = callbackUrl === null ? null : new URL(callbackUrl).searchParams;
    const code = query?.get('code');
    const state = query?.get('state');
    return code && state ? api.call(completeNotionAuthorizationEndpoint, { code, state }) : null;
  });
}

export function useDisconnectNotion(): UseMutationResult<NotionConnection | null, Error, void> {
  return useConnectionMutation(({ api }) => api.call(disconnectNotionEndpoint, {}));
}

export function useSetParentPage(): UseMutationResult<NotionConnection | null, Error, string> {
  return useConnectionMutation(({ api }, pageId: string) =>
    api.call(setNotionParentEndpoint, { pageId }),
  );
}

export function useNotionPages(query: string): UseQueryResult<NotionPage[]> {
  const account = useAccount();
  return useQuery({
    queryKey: getNotionKey(account, 'pages', query),
    queryFn: async ({ signal }) =>
      (await account.api.call(listNotionPagesEndpoint, { query }, { signal })).pages,
    placeholderData: keepPreviousData,
    retry: false,
    gcTime: 0,
  });
}

export function useNotionSync(sourceId: string): UseQueryResult<NotionSync | null> {
  const account = useAccount();
  return useQuery({
    queryKey: getNotionKey(account, 'sync', sourceId),
    queryFn: async () => (await account.api.call(getNotionSyncEndpoint, { sourceId })).sync,
    enabled: useIsOnline(),
    refetchInterval: ({ state }) => state.data?.status === 'sending' && SYNC_POLL_INTERVAL_MS,
  });
}

export function useSendToNotion(
  sourceId: string,
): UseMutationResult<unknown, Error, ExportOptions> {
  const account = useAccount();
  return useMutation({
    mutationFn: (options: ExportOptions) =>
      account.api.call(sendToNotionEndpoint, { sourceId, options }),
    onSuccess: ({ sync }) =>
      account.queryClient.setQueryData(getNotionKey(account, 'sync', sourceId), sync),
  });
}
