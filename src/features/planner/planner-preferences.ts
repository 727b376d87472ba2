import { z } from 'zod/v3';
import { mealSlotValues } from '@/api/generated/schema';
import type { LocalValue } from '@/database/local-values';
import { createVocabularySchema } from '@/domain/input-schemas';

const preferencesSchema = z.object({
  slots: z.array(createVocabularySchema(mealSlotValues)),
  busyWeekdays: z.array(z.number()),
});

export type PlannerPreferences = z.infer<typeof preferencesSchema>;

export const PLANNER_PREFERENCES: LocalValue<PlannerPreferences> = {
  key: 'plannerPreferences',
  schema: preferencesSchema,
  defaultValue: { slots: ['dinner'], busyWeekdays: [] },
};
