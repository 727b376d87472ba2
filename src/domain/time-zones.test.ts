/** @jest-environment ./test/time-zone-environment.js */
import { formatDate } from './date-format';
import {
  countDaysBetween,
  getMemberDate,
  getWeekday,
  getWeekRange,
  listDates,
  parseLocalDate,
  toLocalDate,
} from './dates';

declare function setTimeZone(timeZone: string): void;

describe.each([
  ['America/Los_Angeles', -7],
  ['Europe/Berlin', 2],
  ['Asia/Kathmandu', 5.75],
  ['Pacific/Kiritimati', 14],
  ['Pacific/Pago_Pago', -11],
])('in %s', (timeZone, julyOffsetHours) => {
  beforeEach(() => setTimeZone(timeZone));

  it(`runs at a UTC offset of ${julyOffsetHours} hours`, () => {
    expect(new Date(2027, 6, 19).getTimezoneOffset()).toBe(julyOffsetHours * -60);
  });

  it('keeps a picked 19 July', () => {
    expect(toLocalDate(parseLocalDate('2027-07-19'))).toBe('2027-07-19');
  });

  it.each([0, 23])('assigns %d:30 on 19 July to 19 July', (hour) => {
    expect(getMemberDate(new Date(2027, 6, 19, hour, 30), 0)).toBe('2027-07-19');
  });

  it('covers 19 to 25 March when the week starts on Wednesday 19 March', () => {
    expect(getWeekRange('2025-03-19', 3)).toEqual({ startDate: '2025-03-19', endDate: '2025-03-25' });
  });
});

it('is Tuesday at 08:00 in Sydney while it is Monday in UTC', () => {
  setTimeZone('Australia/Sydney');

  expect(getMemberDate(Date.parse('2027-01-11T21:00:00Z'), 0)).toBe('2027-01-12');
});

it('shows a stored date unchanged after travel across five time zones', () => {
  const describeDate = () => [formatDate('2027-01-12', 'day'), getWeekday('2027-01-12')];
  setTimeZone('Europe/London');
  expect(describeDate()).toEqual(['12', 2]);

  setTimeZone('America/New_York');

  expect(describeDate()).toEqual(['12', 2]);
});

describe.each([
  ['Europe/London', '2027-03-27', '2027-03-28', '2027-03-29'],
  ['Europe/London', '2027-10-30', '2027-10-31', '2027-11-01'],
  ['Australia/Sydney', '2027-04-03', '2027-04-04', '2027-04-05'],
  // The clocks change at midnight here, so this day has no 00:00.
  ['America/Santiago', '2024-09-07', '2024-09-08', '2024-09-09'],
])('around the clock change in %s after %s', (timeZone, previousDate, changeDate, nextDate) => {
  beforeEach(() => setTimeZone(timeZone));

  it('lists each date once at 00:30 on the following day', () => {
    const endDate = getMemberDate(new Date(`${nextDate}T00:30`), 0);

    expect(listDates({ startDate: previousDate, endDate })).toEqual([previousDate, changeDate, nextDate]);
  });

  it('counts whole days', () => {
    expect(countDaysBetween(previousDate, nextDate)).toBe(2);
  });

  it.each([
    ['03:59', previousDate],
    ['04:00', changeDate],
  ])('assigns %s to %s when the day starts at 04:00', (clockTime, expectedDate) => {
    expect(getMemberDate(new Date(`${changeDate}T${clockTime}`), 4)).toBe(expectedDate);
  });
});
