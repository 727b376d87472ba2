import type { PropsWithChildren } from 'react';
import Sortable, { type DragMoveParams } from 'react-native-sortables';
import { mealSlotValues } from '@/api/generated/schema';
import { isSameCell } from '@/domain/meal-plan/cells';
import type { Meal } from '@/domain/meal-plan/meals';
import { useMoveMeal } from '@/features/plan-entries/use-move-meal';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';
import type { MealDrag } from './use-meal-drag';

const ACTIVATION_DELAY_MS = 300;
const AUTO_SCROLL_EDGE = 64;

type Props = PropsWithChildren<{
  meal: Meal;
  drag: MealDrag;
  /** How far the grid extends above and below the meal, which is as far as auto-scroll may go. */
  scrollDistances: [number, number];
}>;

/** Each meal is a sortable of its own, because meals move between cells and have no order within one. */
export function DraggableMeal({ meal, drag, scrollDistances, children }: Props) {
  const { scrollRef, touchPoint, target } = drag;
  const offsets = useBottomOffsets();
  const moveMeal = useMoveMeal();

  function trackTouch({ touchData }: DragMoveParams): void {
    'worklet';
    touchPoint.set({ x: touchData.absoluteX, y: touchData.absoluteY });
  }

  function clearTouch(): void {
    touchPoint.set(null);
  }

  function dropMeal(): void {
    const dropTarget = target.get();
    clearTouch();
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
      onDragMove={trackTouch}
      onActiveItemDropped={clearTouch}
      dragActivationDelay={ACTIVATION_DELAY_MS}
      dragActivationFailOffset={10}
      activationAnimationDuration={150}
      activeItemShadowOpacity={0}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      hapticsEnabled
      scrollableRef={scrollRef}
      autoScrollActivationOffset={[AUTO_SCROLL_EDGE, offsets.floatingBar + AUTO_SCROLL_EDGE]}
      autoScrollMaxOverscroll={scrollDistances}
    />
  );
}
