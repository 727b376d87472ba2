import { z } from 'zod';
import { mealSlotValues } from '@/api/generated/schema';
import type { LocalValue } from '@/database/local-values';

const preferencesSchema = z.object({ slots: z.array(z.enum(mealSlotValues)), busyWeekdays: z.array(z.number()) });

export type PlannerPreferences = z.infer<typeof preferencesSchema>;

export const PLANNER_PREFERENCES: LocalValue<PlannerPreferences> = {
  key: 'plannerPreferences',
  schema: preferencesSchema,
  defaultValue: { slots: ['dinner'], busyWeekdays: [] },
};
