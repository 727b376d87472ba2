import { getDueDate, listMoveDates, listTrainingDates, type Schedule } from './schedule';

const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';

function createSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return { trainingWeekdays: [2, 4, 6], overrides: [], savedDates: [], ...overrides };
}

describe('getDueDate', () => {
  it('is today on a training weekday', () => {
    expect(getDueDate(createSchedule(), TUESDAY)).toBe(TUESDAY);
  });

  it('is the next training weekday on any other day', () => {
    expect(getDueDate(createSchedule(), SUNDAY)).toBe('2027-01-19');
  });

  it('excludes a saved day', () => {
    expect(getDueDate(createSchedule({ savedDates: [TUESDAY] }), TUESDAY)).toBe(THURSDAY);
  });

  it('excludes a skipped day', () => {
    const schedule = createSchedule({ overrides: [{ date: TUESDAY, targetDate: null }] });

    expect(getDueDate(schedule, TUESDAY)).toBe(THURSDAY);
  });

  it('is the target of a move, even when a training weekday comes first', () => {
    const schedule = createSchedule({ overrides: [{ date: TUESDAY, targetDate: FRIDAY }] });

    expect(getDueDate(schedule, WEDNESDAY)).toBe(FRIDAY);
  });

  it('ignores a move whose target has passed', () => {
    const schedule = createSchedule({ overrides: [{ date: TUESDAY, targetDate: WEDNESDAY }] });

    expect(getDueDate(schedule, FRIDAY)).toBe(SATURDAY);
  });

  it('ignores a move whose session was saved before the target', () => {
    const schedule = createSchedule({ overrides: [{ date: TUESDAY, targetDate: FRIDAY }], savedDates: [WEDNESDAY] });

    expect(getDueDate(schedule, WEDNESDAY)).toBe(THURSDAY);
  });

  it('excludes the day from which a saved session was brought forward', () => {
    const schedule = createSchedule({
      overrides: [{ date: THURSDAY, targetDate: WEDNESDAY }],
      savedDates: [WEDNESDAY],
    });

    expect(getDueDate(schedule, WEDNESDAY)).toBe(SATURDAY);
  });
});

describe('listMoveDates', () => {
  it('ends with the member’s week', () => {
    expect(listMoveDates(createSchedule(), TUESDAY, 5)).toEqual([WEDNESDAY, THURSDAY]);
  });

  it('includes today for a session that is due later', () => {
    expect(listMoveDates(createSchedule(), FRIDAY, 1)).toEqual([FRIDAY, SUNDAY]);
  });

  it('excludes a day with a saved session', () => {
    expect(listMoveDates(createSchedule({ savedDates: [FRIDAY] }), FRIDAY, 1)).toEqual([SUNDAY]);
  });
});

describe('listTrainingDates', () => {
  const range = { startDate: '2027-01-11', endDate: SUNDAY };

  it('combines saved days, a move and the weekdays after it', () => {
    const schedule = createSchedule({ overrides: [{ date: THURSDAY, targetDate: FRIDAY }], savedDates: [TUESDAY] });

    const dates = listTrainingDates(schedule, { range, today: WEDNESDAY, remainingDayCount: 20 });

    expect(dates).toEqual([TUESDAY, FRIDAY, SATURDAY]);
  });

  it('stops at the last day of the program', () => {
    expect(listTrainingDates(createSchedule(), { range, today: TUESDAY, remainingDayCount: 1 })).toEqual([TUESDAY]);
  });
});
