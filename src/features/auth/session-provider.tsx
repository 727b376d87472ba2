import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import type { Account } from '@/hooks/use-account';
import { useServices } from '@/services/services-context';
import { createSessionManager, type SessionManager } from './session-manager';

type Session = Pick<SessionManager, 'startSession' | 'wipeSession'> & { account: Account | null };

const SessionContext = createContext<Session | null>(null);

/** Renders nothing until the stored session has been restored. */
export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [account, setAccount] = useState<Account | null>();
  const [restoreError, setRestoreError] = useState<Error>();
  const [manager] = useState(() => createSessionManager(services, setAccount));

  useEffect(() => {
    manager.restoreSession().catch(setRestoreError);
    return () => void manager.suspendSession();
  }, [manager]);

  if (restoreError) throw restoreError;
  if (account === undefined) return null;
  return <SessionContext value={{ ...manager, account }}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider');
  return session;
}
