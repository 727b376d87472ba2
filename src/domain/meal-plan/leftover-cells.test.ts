import { proposeLeftoverCell } from './leftover-cells';

const DINNER = { date: '2027-01-12', slot: 'dinner' } as const;
const BREAKFAST = { date: '2027-01-12', slot: 'breakfast' } as const;

it('proposes the next lunch for a dinner', () => {
  expect(proposeLeftoverCell(DINNER, [])).toEqual({ date: '2027-01-13', slot: 'lunch' });
});

it('proposes the next breakfast for a breakfast', () => {
  expect(proposeLeftoverCell(BREAKFAST, [])).toEqual({ date: '2027-01-13', slot: 'breakfast' });
});

it('skips an occupied cell', () => {
  expect(proposeLeftoverCell(DINNER, [{ date: '2027-01-13', slot: 'lunch' }])).toEqual({
    date: '2027-01-13',
    slot: 'dinner',
  });
});

it('proposes the same slot on the next day when every cell is occupied', () => {
  const entries = ['2027-01-13', '2027-01-14'].map((date) => ({ ...BREAKFAST, date }));

  expect(proposeLeftoverCell(BREAKFAST, entries)).toEqual({ date: '2027-01-13', slot: 'breakfast' });
});
