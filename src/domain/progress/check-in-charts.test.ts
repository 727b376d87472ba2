import { EMPTY_CHECK_IN, type CheckInValues } from '@/domain/check-in/measures';
import { listLineSegments } from './chart';
import { buildCheckInCharts } from './check-in-charts';

function createPeriod(startDate: string, values: Partial<CheckInValues>[]) {
  return {
    startDate,
    days: values.map((fields) => ({ ...EMPTY_CHECK_IN, id: startDate, date: startDate, ...fields })),
  };
}

it('averages only the days that have a value', () => {
  const periods = [createPeriod('2027-01-04', [{ sleepHours: 8 }, { sleepHours: 7 }, { mood: 3 }])];

  const [sleepChart] = buildCheckInCharts({ unit: 'week', showsYear: false, periods });

  expect(sleepChart.points).toMatchObject([{ text: '7.5 hours', remark: 'on average' }]);
});

it('draws a rating on its whole scale', () => {
  const [moodChart] = buildCheckInCharts({
    unit: 'day',
    showsYear: false,
    periods: [createPeriod('2027-01-04', [{ mood: 4 }])],
  });

  expect(moodChart.ticks.map(({ label }) => label)).toEqual(['1', '2', '3', '4', '5']);
});

it('breaks a line at a day without a value', () => {
  const periods = [
    createPeriod('2027-01-04', [{ mood: 2 }]),
    createPeriod('2027-01-05', [{ mood: 3 }]),
    createPeriod('2027-01-06', []),
    createPeriod('2027-01-07', [{ mood: 4 }]),
  ];

  const [moodChart] = buildCheckInCharts({ unit: 'day', showsYear: false, periods });

  expect(listLineSegments(moodChart)).toMatchObject([[{ value: 2 }, { value: 3 }], [{ value: 4 }]]);
});
