import type { UnitSystem } from '@/api/generated/schema';
import { buildRunningCharts, isRunningExercise, type RunDay } from './running-charts';

const RUN_DAY = {
  date: '2027-01-11',
  distanceM: 5000,
  durationSec: 1800,
  pacedDistanceM: 5000,
  pacedDurationSec: 1800,
};

function readChartTexts(day: RunDay, units: UnitSystem) {
  const charts = buildRunningCharts(
    { unit: 'day', showsYear: false, periods: [{ startDate: day.date, days: [day] }] },
    units
  );
  return Object.fromEntries(charts.map(({ title, points }) => [title, points[0].text]));
}

it('charts distance and pace in kilometres', () => {
  expect(readChartTexts(RUN_DAY, 'metric')).toEqual({ Distance: '5 km', Pace: '6:00', Time: '30 min' });
});

it('charts distance and pace in miles', () => {
  expect(readChartTexts(RUN_DAY, 'imperial')).toMatchObject({ Distance: '3.11 mi', Pace: '9:39' });
});

it('charts only the time of a run without distance', () => {
  const day = { ...RUN_DAY, distanceM: 0, pacedDistanceM: 0, pacedDurationSec: 0 };

  expect(readChartTexts(day, 'metric')).toEqual({ Time: '30 min' });
});

it('recognises running exercises by whole words', () => {
  const names = ['Run', 'Treadmill run', 'Trail running', 'Crunch', 'Walk'];

  expect(names.filter(isRunningExercise)).toEqual(['Run', 'Treadmill run', 'Trail running']);
});
