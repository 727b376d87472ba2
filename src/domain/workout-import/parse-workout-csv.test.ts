import { range } from 'remeda';
import { shiftDate } from '@/domain/dates';
import { readCsvFixture } from '@test/workout-csv';
import type { CsvOptions } from './csv-format';
import { parseWorkoutCsv } from './parse-workout-csv';

const STRONG_CSV = readCsvFixture('strong');

function parseText(text: string, options: Partial<CsvOptions> = {}) {
  return parseWorkoutCsv(text, { weightUnit: 'kg', distanceUnit: 'km', ...options });
}

function parseRows(rows: string[], options?: Partial<CsvOptions>) {
  return parseText(['Date,Exercise,Weight,Reps,RPE,Notes', ...rows].join('\n'), options);
}

describe('sessions', () => {
  it('reads the sets of a Strong workout without its rest timer', () => {
    expect(parseText(STRONG_CSV).sessions[0].sets).toMatchObject([
      { exercise: 'Back squat', order: 0, weightKg: 40, reps: 8, isWarmup: true, effortType: null },
      { exercise: 'Back squat', order: 1, weightKg: 82.5, reps: 5, isWarmup: false, effortValue: 8.5 },
      { exercise: 'Plank', order: 0, weightKg: null, reps: null, durationSec: 45 },
    ]);
  });

  it('ends a Strong workout after its duration', () => {
    expect(parseText(STRONG_CSV).sessions[0].endedAt).toBe(new Date(2026, 11, 2, 19, 10).getTime());
  });

  it('ends a Hevy workout at its end time', () => {
    expect(parseText(readCsvFixture('hevy')).sessions[0].endedAt).toBe(new Date(2026, 11, 3, 7, 40).getTime());
  });

  it('lists the exercises of a FitNotes date in the order of their first set', () => {
    expect(parseText(readCsvFixture('fitnotes')).sessions[0].plannedExercises).toMatchObject([
      { exercise: 'Back squat', measureType: 'weight_reps', sets: 2 },
      { exercise: 'Sandbag shoulder', measureType: 'weight_reps', sets: 1 },
    ]);
  });

  it('reads every row of a long file with multi-line notes', () => {
    const rows = range(0, 2500).map((index) => `${shiftDate('2019-01-01', index)},Row,50,5,,"one\ntwo"`);

    expect(parseRows(rows).sessions).toHaveLength(2500);
  });
});

describe('units', () => {
  it('needs units for a file that states none', () => {
    expect(parseText(STRONG_CSV)).toMatchObject({ needsWeightUnit: true, needsDistanceUnit: true });
  });

  it('needs no units for a file whose header states them', () => {
    expect(parseText(readCsvFixture('hevy'))).toMatchObject({ needsWeightUnit: false, needsDistanceUnit: false });
  });

  it('applies the chosen unit where the file states none', () => {
    expect(parseRows(['2026-03-02,Row,100,5'], { weightUnit: 'lb' }).sessions[0].sets[0].weightKg).toBe(45.359237);
  });

  it('gives a set the same id when another unit rejects the row before it', () => {
    const rows = ['2026-03-02,Leg press,600,5', '2026-03-02,Leg press,400,5'];

    const [kilogramSet] = parseRows(rows, { weightUnit: 'kg' }).sessions[0].sets;
    const [, poundSet] = parseRows(rows, { weightUnit: 'lb' }).sessions[0].sets;

    expect(kilogramSet.id).toBe(poundSet.id);
  });
});

describe('a file that a spreadsheet saved again', () => {
  it.each([
    ['a byte order mark', `\uFEFF${STRONG_CSV}`],
    ['CRLF', STRONG_CSV.replaceAll('\n', '\r\n')],
    ['mixed line endings', STRONG_CSV.replace('\n', '\r\n')],
    ['semicolons and decimal commas', STRONG_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['blank rows', STRONG_CSV.replaceAll('\n', '\n\n,,,\n')],
    ['a title above the header', `My workouts\n\n${STRONG_CSV}`],
    ['day-first dates', STRONG_CSV.replace(/2026-12-(\d\d)/g, '$1/12/2026')],
    ['month-first dates', STRONG_CSV.replace(/2026-12-(\d\d)/g, '12/$1/26')],
  ])('gives the same sessions with %s', (_description, text) => {
    expect(parseText(text).sessions).toEqual(parseText(STRONG_CSV).sessions);
  });

  it('refuses to guess between day and month', () => {
    expect(() => parseRows(['02/03/2026,Row,50,5'])).toThrow('Row 2 has the date “02/03/2026”');
  });

  it('reads ambiguous dates in the chosen order', () => {
    expect(parseRows(['02/03/2026,Row,50,5'], { dateOrder: 'monthFirst' }).sessions[0].date).toBe('2026-02-03');
  });

  it('reads three digits after a comma as decimals in a file with semicolons', () => {
    expect(parseText('Date;Exercise;Weight;Reps\n2026-03-02;Row;61,235;5').sessions[0].sets[0].weightKg).toBe(61.235);
  });
});

describe('invalid input', () => {
  it('lists a row that is dated after today', () => {
    const { rejectedRows } = parseRows(['2062-03-02,Row,50,5'], { today: '2027-01-12' });

    expect(rejectedRows).toMatchObject([{ reason: '“2062-03-02” is in the future' }]);
  });

  it.each([
    ['2026-03-02,Row,50,150', 'Reps is “150”, but must be a whole number from 1 to 100'],
    ['2026-03-02,Row,2956,5', 'Weight is “2956”, but must be 0 to 500 kg'],
    ['2026-03-02,Row,50,5,11', 'RPE is “11”, but must be 1 to 10, in steps of 0.5'],
    ['2026-03-02,Row,0,0', 'No reps, distance or time'],
    ['2026-03-02,,50,5', 'No exercise name'],
    ['soon,Row,50,5', '“soon” is not a date like 2026-03-25'],
    ['2026-03-02,Row,52,5,5,,', 'More values than the header has columns'],
  ])('lists the row %s with its number and reason', (row, reason) => {
    const { sessions, rejectedRows } = parseRows(['2026-03-02,Row,50,5,,', row]);

    expect(sessions[0].sets).toHaveLength(1);
    expect(rejectedRows).toMatchObject([{ rowNumber: 3, reason }]);
  });

  it('explains a missing header row', () => {
    expect(() => parseText('2026-03-02,Row,50,5')).toThrow('no header row');
  });

  it('names the row whose open quotation mark would hide the rest of the file', () => {
    expect(() => parseRows(['2026-03-02,"Row,50,5', '2026-03-03,Row,50,5'])).toThrow('Row 2 has a quotation mark');
  });

  it("truncates long names and ids to the server's limits", () => {
    const text = `Date,Workout Name,Exercise,Weight,Reps\n2026-03-02 18:05,${'w'.repeat(300)},${'e'.repeat(300)},50,5`;

    const [session] = parseText(text).sessions;

    expect(session).toMatchObject({ name: 'w'.repeat(120), sets: [{ exercise: 'e'.repeat(120) }] });
    expect(session.sets[0].id.length).toBeLessThanOrEqual(200);
  });
});
