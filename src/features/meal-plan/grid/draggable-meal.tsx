import type { PropsWithChildren } from 'react';
import Sortable, { type DragMoveParams } from 'react-native-sortables';
import { mealSlotValues } from '@/api/generated/schema';
import { isSameCell } from '@/domain/meal-plan/cells';
import type { Meal } from '@/domain/meal-plan/meals';
import { useMoveMeal } from '@/features/plan-entries/use-move-meal';
import type { MealDrag } from './use-meal-drag';

const ACTIVATION_DELAY_MS = 300;

type Props = PropsWithChildren<{ meal: Meal; drag: MealDrag }>;

/** Each meal is a sortable of its own, because meals move between cells and have no order within one. */
export function DraggableMeal({ meal, drag, children }: Props) {
  const { touchPoint, target, startDrag, endDrag } = drag;
  const moveMeal = useMoveMeal();
  const entryId = meal.id;

  function trackTouch({ touchData }: DragMoveParams): void {
    'worklet';
    touchPoint.set({ x: touchData.absoluteX, y: touchData.absoluteY, entryId });
  }

  function dropMeal(): void {
    // A tap, or a second finger on this tile, also ends with a lifted finger.
    if (touchPoint.get()?.entryId !== entryId) return;
    const dropTarget = target.get();
    endDrag();
    const slot = dropTarget && mealSlotValues[dropTarget.slotIndex];
    if (!slot) return;
    const cell = { date: dropTarget.date, slot };
    if (!isSameCell(meal, cell)) void moveMeal(meal, cell);
  }

  return (
    <Sortable.Grid
      data={[meal]}
      // onDragEnd also fires for a cancelled touch. Only a lifted finger fires onTouchesUp.
      renderItem={() => <Sortable.Touchable onTouchesUp={dropMeal}>{children}</Sortable.Touchable>}
      onDragStart={startDrag}
      onDragMove={trackTouch}
      onActiveItemDropped={endDrag}
      dragActivationDelay={ACTIVATION_DELAY_MS}
      dragActivationFailOffset={10}
      activationAnimationDuration={150}
      activeItemShadowOpacity={0}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      hapticsEnabled
    />
  );
}
