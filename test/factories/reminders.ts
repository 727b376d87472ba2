import type { Reminder } from '@/domain/records';
import { createId } from './ids';

export function createReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: createId('reminder'),
    kind: 'meal',
    time: '18:00',
    days: [0, 1, 2, 3, 4, 5, 6],
    enabled: true,
    ...overrides,
  };
}
