import * as z from 'zod/v3';
import { readLocalValue, type LocalValue } from '@/database/local-values';
import type { Meal } from '@/domain/meal-plan/meals';
import { useLocalValue } from '@/hooks/use-local-value';
import { useWrite } from '@/hooks/use-write';

// Enough for several dishes that are cooked at once. Older keys are dropped.
const MAX_STORED_KEYS = 200;

const CHECKED_STEP_KEYS: LocalValue<string[]> = {
  key: 'checkedStepKeys',
  schema: z.array(z.string()),
  defaultValue: [],
};

type CheckedSteps = {
  isChecked: (stepIndex: number) => boolean;
  saveChecked: (stepIndex: number, isChecked: boolean) => Promise<boolean>;
};

/** Checked steps stay on this phone, and survive leaving the screen or the app. */
export function useCheckedSteps(meal: Meal): CheckedSteps {
  const write = useWrite();
  const checkedKeys = useLocalValue(CHECKED_STEP_KEYS) ?? [];
  const getStepKey = (stepIndex: number) => `${meal.id}:${meal.recipeId}:${stepIndex}`;

  function saveChecked(stepIndex: number, isChecked: boolean): Promise<boolean> {
    const stepKey = getStepKey(stepIndex);
    return write(async (writer) => {
      const otherKeys = (await readLocalValue(writer.database, CHECKED_STEP_KEYS)).filter((key) => key !== stepKey);
      const keys = isChecked ? [...otherKeys, stepKey] : otherKeys;
      await writer.saveLocalValue(CHECKED_STEP_KEYS, keys.slice(-MAX_STORED_KEYS));
    });
  }

  return { isChecked: (stepIndex) => checkedKeys.includes(getStepKey(stepIndex)), saveChecked };
}
