import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useServices } from '@/services/services-context';
import { createSessionManager, type SessionManager, type SessionState } from './session-manager';

type Session = Pick<SessionManager, 'startSession' | 'wipeSession' | 'signOut'> & SessionState;

const SessionContext = createContext<Session | null>(null);

/** Renders nothing until the stored session has been restored. */
export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [state, setState] = useState<SessionState>();
  const [restoreError, setRestoreError] = useState<Error>();
  const [manager] = useState(() => createSessionManager(services, setState));

  useEffect(() => {
    manager.restoreSession().catch(setRestoreError);
    return () => void manager.suspendSession();
  }, [manager]);

  if (restoreError) throw restoreError;
  if (!state) return null;
  return <SessionContext value={{ ...manager, ...state }}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider');
  return session;
}
