import type { Profile } from '@/domain/records';

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile',
    units: 'metric',
    weekStart: 1,
    dietTags: [],
    gymAccess: true,
    dayStartHour: 0,
    defaultServings: 2,
    restDurationSec: 90,
    effortType: 'rpe',
    ...overrides,
  };
}
