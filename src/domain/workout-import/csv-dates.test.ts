import { parseCsvDateTime } from './csv-dates';

it.each([
  ['2026-03-02 18:05:41', '2026-03-02'],
  ['2026/3/2 18:05', '2026-03-02'],
  ['02.03.26 18:05', '2026-03-02'],
  ['Mar 2, 2026, 6:05 PM', '2026-03-02'],
  ['8 ene 2026, 18:05', '2026-01-08'],
  ['8 Mär 2026, 18:05', '2026-03-08'],
  ['8 juil. 2026, 18:05', '2026-07-08'],
  ['8 août 2026, 18:05', '2026-08-08'],
  ['8 мая 2026, 18:05', '2026-05-08'],
  ['mardi 1 décembre 2026 18:05', '2026-12-01'],
])('reads %s as 18:05 on %s', (text, date) => {
  expect(parseCsvDateTime(text, 'dayFirst')).toMatchObject({ date, minuteOfDay: 1085 });
});

it.each(['', 'Total', '46083', '2026-02-30', '2026-03-02 25:00', '1899-12-30'])('refuses "%s"', (text) => {
  expect(parseCsvDateTime(text, 'dayFirst')).toBeNull();
});
