import { formatDateRange } from './date-format';

it('names the month once for a week within one month', () => {
  expect(formatDateRange({ startDate: '2027-01-11', endDate: '2027-01-17' })).toMatch(
    /^(11 – 17 January|January 11 – 17)$/
  );
});

it('names both months for a week across two', () => {
  expect(formatDateRange({ startDate: '2026-12-28', endDate: '2027-01-03' })).toMatch(
    /^(28 Dec – 3 Jan|Dec 28 – Jan 3)$/
  );
});
