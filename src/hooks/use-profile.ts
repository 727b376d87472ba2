import { createContext, use } from 'react';
import type { Profile } from '@/domain/records';

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile requires a ProfileContext provider');
  return profile;
}
