import { QueryClientProvider } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Account } from './account';
import {
  closeAccount,
  createQueryClient,
  openAccount,
  removeAccountCache,
} from './accountLifecycle';
import { useServices } from './ServicesProvider';

const AccountContext = createContext<Account | null>(null);

/** Null while nobody is signed in. */
export function useOptionalAccount(): Account | null {
  return use(AccountContext);
}

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}

/** Renders nothing until the stored sign-in is known. */
export function AccountProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [signedOutQueryClient] = useState(createQueryClient);
  const [account, setAccount] = useState<Account | null>();

  useEffect(() => {
    // Transitions run in order, so one account's cache is gone before the next account opens.
    let transition = Promise.resolve<Account | null>(null);
    const unsubscribe = onAuthStateChanged(services.auth, (user) => {
      transition = transition
        .then(async (previousAccount) => {
          if (previousAccount) {
            setAccount(null);
            await removeAccountCache(previousAccount);
          }
          const nextAccount = user && (await openAccount(services, user));
          setAccount(nextAccount);
          return nextAccount;
        })
        .catch((error: unknown) => {
          // Throwing from a state update hands the error to the error boundary.
          setAccount(() => {
            throw error;
          });
          return null;
        });
    });
    return () => {
      unsubscribe();
      void transition.then((lastAccount) => lastAccount && closeAccount(lastAccount));
    };
  }, [services]);

  if (account === undefined) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account?.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </AccountContext>
  );
}
