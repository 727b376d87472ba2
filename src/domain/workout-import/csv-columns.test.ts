import { parseWorkoutCsv } from './parse-workout-csv';

const HEVY_HEADER =
  'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type';
const HEVY_ROW = 'Legs,"2 Mar 2026, 18:05","2 Mar 2026, 19:05",,Squat (Barbell),,,0,normal';
const POUNDS_100_KG = 45.359237;

it.each([
  [
    'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes',
    '2026-03-02 18:05:00,Legs,Squat (Barbell),0,100.0,5,0.0,0,',
    100,
  ],
  [
    'Date,Workout Name,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes',
    '2026-03-02 18:05:00,Legs,Squat (Barbell),1,100,5,0,0,,',
    100,
  ],
  [
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,RPE',
    '2026-03-02 18:05:00,Legs,1h,Squat (Barbell),D,100.0,5.0,0,0.0,',
    100,
  ],
  [
    'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
    '2026-03-02 18:05:00,Beine,38min,Squat (Barbell),F,100.0,5,0,0,,,',
    100,
  ],
  [
    "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes,RPE",
    '2026-03-02 18:05:00,Jambes,35min,Squat (Barbell),É,100.0,5,0,0,',
    100,
  ],
  [
    'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes;Workout Duration',
    '2026-03-02 18:05:00;Legs;Squat (Barbell);1;100;lbs;5;;;;0;;;2h 18m',
    POUNDS_100_KG,
  ],
  [
    'Workout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (kg);Reps;RPE;Distance (meters);Seconds;Notes;Workout Notes',
    '1;2026-03-02 18:05:00;Legs;600;Squat (Barbell);1;100.0;5;;;;;',
    100,
  ],
  [`${HEVY_HEADER},weight_kg,reps,distance_km,duration_seconds,rpe`, `${HEVY_ROW},100,5,,,`, 100],
  [`${HEVY_HEADER},weight_lbs,reps,distance_miles,duration_seconds,rpe`, `${HEVY_ROW},100,5,,,`, POUNDS_100_KG],
  [
    'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time',
    '2026-03-02,Barbell Squat,Legs,100,5,,,',
    100,
  ],
  [
    'Date,Exercise,Category,Weight (lbs),Reps,Distance,Distance Unit,Time',
    '2026-03-02,Barbell Squat,Legs,100,5,,,',
    POUNDS_100_KG,
  ],
  [
    'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time,Comment',
    '2026-03-02,Barbell Squat,Legs,100,kgs,5,,,,',
    100,
  ],
  [
    'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps,Distance,Distance Unit,Time,Notes,Kind',
    '2026-03-02,Barbell Squat,Legs,,100,5,,,,,wr',
    POUNDS_100_KG,
  ],
])('reads the layout %s', (header, row, weightKg) => {
  const { sessions } = parseWorkoutCsv(`${header}\n${row}`, { weightUnit: 'kg', distanceUnit: 'km' });

  expect(sessions).toMatchObject([{ date: '2026-03-02', sets: [{ exercise: 'Back squat', weightKg, reps: 5 }] }]);
});

it.each([
  ['km', '2', 2000],
  ['distance_miles', '2', 3218.688],
  ['Distance (meters)', '2', 2],
  ['Distance,Distance Unit', '2,mi.', 3218.688],
  ['Distance,Distance Unit', '2,yd', 1.8288],
])('converts the distance under %s written as %s', (header, cells, distanceM) => {
  const text = `Date,Exercise,Weight,Reps,${header}\n2026-03-02,Run,,,${cells}`;

  const { sessions } = parseWorkoutCsv(text, { weightUnit: 'kg', distanceUnit: 'km' });

  expect(sessions).toMatchObject([{ sets: [{ distanceM }] }]);
});
