import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

type FixtureName = 'strong' | 'hevy' | 'fitnotes';

export function getCsvFixturePath(name: FixtureName) {
  return resolve(__dirname, 'fixtures/workout-csv', `${name}.csv`);
}

export function readCsvFixture(name: FixtureName) {
  return readFileSync(getCsvFixturePath(name), 'utf8');
}
