import * as z from 'zod';
import { readLocalValue, type LocalValue } from '@/database/local-values';
import type { Meal } from '@/domain/meal-plan/meals';
import { useLocalValue } from '@/hooks/use-local-value';
import { useWrite } from '@/hooks/use-write';

// Enough for several dishes that are cooked at once. Older ticks are dropped.
const MAX_STORED_TICKS = 200;

const TICKED_STEP_KEYS: LocalValue<string[]> = { key: 'tickedStepKeys', schema: z.array(z.string()), defaultValue: [] };

type TickedSteps = {
  isTicked: (stepIndex: number) => boolean;
  saveTick: (stepIndex: number, isTicked: boolean) => Promise<boolean>;
};

/** Ticks stay on this phone, and survive leaving the screen or the app. */
export function useTickedSteps(meal: Meal): TickedSteps {
  const write = useWrite();
  const tickedKeys = useLocalValue(TICKED_STEP_KEYS) ?? [];
  const getStepKey = (stepIndex: number) => `${meal.id}:${meal.recipeId}:${stepIndex}`;

  function saveTick(stepIndex: number, isTicked: boolean): Promise<boolean> {
    const stepKey = getStepKey(stepIndex);
    return write(async (writer) => {
      const otherKeys = (await readLocalValue(writer.database, TICKED_STEP_KEYS)).filter((key) => key !== stepKey);
      const keys = isTicked ? [...otherKeys, stepKey] : otherKeys;
      await writer.saveLocalValue(TICKED_STEP_KEYS, keys.slice(-MAX_STORED_TICKS));
    });
  }

  return { isTicked: (stepIndex) => tickedKeys.includes(getStepKey(stepIndex)), saveTick };
}
