import { router } from 'expo-router';
import { useSheet } from '@/components/sheets/use-sheet';
import type { Meal, PlanCell } from '@/domain/meal-plan/meals';
import { useAdaptMeal } from '@/features/adapt/use-adapt-meal';
import { MoveMealSheet } from '@/features/plan-entries/move-meal-sheet';
import { AddMealSheet } from './add-meal-sheet';
import { EntryNoteSheet } from './entry-note-sheet';
import { EntrySheet, type EntryAction } from './entry-sheet';
import { LeftoversSheet } from './leftovers-sheet';

type PlanSheets = { openAddSheet: (cell: PlanCell) => Promise<void>; openEntrySheet: (meal: Meal) => Promise<void> };

export function usePlanSheets(): PlanSheets {
  const openSheet = useSheet();
  const adaptMeal = useAdaptMeal();

  function openAddSheet(cell: PlanCell): Promise<void> {
    return openSheet((close) => <AddMealSheet cell={cell} onClose={close} />);
  }

  const actionHandlers: Record<EntryAction['type'], (meal: Meal) => unknown> = {
    adapt: adaptMeal,
    add: openAddSheet,
    cook: (meal) => router.navigate(`/cook/${meal.id}`),
    cookExtra: (meal) => openSheet((close) => <LeftoversSheet source={meal} onClose={close} />),
    move: (meal) => openSheet((close) => <MoveMealSheet meal={meal} onClose={close} />),
    note: (meal) => openSheet((close) => <EntryNoteSheet meal={meal} onClose={close} />),
  };

  async function openEntrySheet(meal: Meal): Promise<void> {
    const action = await openSheet<EntryAction>((close) => <EntrySheet initialMeal={meal} onClose={close} />);
    if (action) actionHandlers[action.type](action.meal);
  }

  return { openAddSheet, openEntrySheet };
}
