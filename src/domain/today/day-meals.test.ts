import { listUpcomingCells } from '@/domain/meal-plan/upcoming-cells';
import { createMeal } from '@test/factories/meals';
import { arrangeDayMeals } from './day-meals';

const TODAY = '2027-01-12';
const breakfast = createMeal({ slot: 'breakfast' });
const dinner = createMeal({ slot: 'dinner' });

function listCellsAhead(clockHour: number) {
  return listUpcomingCells({ startDate: TODAY, endDate: TODAY }, { today: TODAY, clockHour, dayStartHour: 0 });
}

it.each([
  [8, 'breakfast'],
  [18, 'dinner'],
  [23, 'dinner'],
])('at %d:00 selects %s as the next meal', (hour, expectedSlot) => {
  expect(arrangeDayMeals([breakfast, dinner], listCellsAhead(hour)).nextMeal?.slot).toBe(expectedSlot);
});

it('keeps a finished meal above the next one', () => {
  const meals = [createMeal({ slot: 'breakfast', status: 'done' }), dinner];

  expect(arrangeDayMeals(meals, listCellsAhead(8))).toEqual({
    nextMeal: dinner,
    leadingMeals: meals,
    otherMeals: [],
  });
});

it('sets aside the meals after the next one', () => {
  expect(arrangeDayMeals([breakfast, dinner], listCellsAhead(8)).otherMeals).toEqual([dinner]);
});

it('sets aside a planned meal whose time has passed', () => {
  expect(arrangeDayMeals([breakfast, dinner], listCellsAhead(18)).otherMeals).toEqual([breakfast]);
});

it('does not enlarge breakfast after dinner is done', () => {
  const meals = [breakfast, createMeal({ slot: 'dinner', status: 'done' })];

  expect(arrangeDayMeals(meals, listCellsAhead(20)).nextMeal).toBeUndefined();
});
