import { buildNextSession, sortNextSessions, type NextSession } from '@/domain/programs/next-session';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useActivePrograms } from './use-active-programs';

/** The next session of each active enrollment, today's first. Returns undefined while loading. */
export function useNextSessions(): NextSession[] | undefined {
  const activePrograms = useActivePrograms();
  const profile = useProfile();
  const today = useToday();
  const nextSessions = activePrograms?.map((activeProgram) => buildNextSession(activeProgram, today, profile));
  return nextSessions && sortNextSessions(nextSessions, today);
}
