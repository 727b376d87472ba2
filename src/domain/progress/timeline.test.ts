import { buildTimeline, type TimelineOptions } from './timeline';

function buildFromDates(dates: string[], options: Partial<TimelineOptions> = {}) {
  const days = dates.map((date) => ({ date }));
  return buildTimeline(days, { today: '2027-01-12', weekStart: 1, monthCount: null, ...options });
}

it.each([
  ['2027-01-12', 'day', 7],
  ['2026-12-13', 'day', 31],
  ['2026-11-10', 'week', 10],
  ['2022-01-12', 'month', 61],
])('groups a history since %s by %s into %d periods', (firstDate, unit, periodCount) => {
  const timeline = buildFromDates([firstDate, '2027-01-12']);

  expect(timeline?.unit).toBe(unit);
  expect(timeline?.periods).toHaveLength(periodCount);
});

it("begins weeks on the member's week start", () => {
  expect(buildFromDates(['2026-11-10'], { weekStart: 0, monthCount: 3 })?.periods[0].startDate).toBe('2026-11-08');
});

it('returns null if every day precedes the range', () => {
  expect(buildFromDates(['2026-11-10'], { monthCount: 1 })).toBeNull();
});

it('keeps the whole of a week that the range cuts', () => {
  expect(buildFromDates(['2026-10-12', '2026-10-14'], { monthCount: 3 })?.periods[0].days).toHaveLength(2);
});

it('ends all time at the latest day', () => {
  expect(buildFromDates(['2021-02-10', '2021-02-20'])?.periods.at(-1)?.startDate).toBe('2021-02-20');
});
