import { isDeepEqual, uniqueWith } from 'remeda';
import type { ProgramDay, WorkoutKind } from '@/api/generated/schema';
import { formatCount } from '@/domain/numbers';
import {
  buildWorkoutVersion,
  countSets,
  type Adaptation,
  type TrainingPreferences,
  type WorkoutVersion,
} from './workout-versions';

export type AdaptOption = { title: string; changes: string[]; version: WorkoutVersion };

type TitledAdaptation = Adaptation & { title: string };

const GYM_ADAPTATIONS: TitledAdaptation[] = [
  { isShort: false, isNoEquipment: false, title: 'Full version' },
  { isShort: true, isNoEquipment: false, title: 'Short version' },
  { isShort: false, isNoEquipment: true, title: 'No equipment' },
  { isShort: true, isNoEquipment: true, title: 'Short, no equipment' },
];

// Without gym access the alternatives are the usual workout, and equipment is the exception.
const NO_GYM_ADAPTATIONS: TitledAdaptation[] = [
  { isShort: false, isNoEquipment: true, title: 'Full version' },
  { isShort: true, isNoEquipment: true, title: 'Short version' },
  { isShort: false, isNoEquipment: false, title: 'At a gym' },
  { isShort: true, isNoEquipment: false, title: 'Short, at a gym' },
];

function listChanges(kind: WorkoutKind, currentVersion: WorkoutVersion, version: WorkoutVersion): string[] {
  const changes: string[] = [];
  const setCount = countSets(kind, version);
  const currentSetCount = countSets(kind, currentVersion);
  if (setCount !== currentSetCount) {
    changes.push(`${formatCount(setCount, kind === 'run' ? 'run' : 'set')} instead of ${currentSetCount}`);
  }
  if (version.isNoEquipment !== currentVersion.isNoEquipment) {
    changes.push(version.exercises.map(({ exercise }) => exercise).join(', '));
  }
  return changes;
}

/** Lists every version of `day` other than `currentVersion`, each with what it changes. */
export function listAdaptOptions(
  day: ProgramDay,
  currentVersion: WorkoutVersion,
  preferences: TrainingPreferences
): AdaptOption[] {
  const options = (preferences.gymAccess ? GYM_ADAPTATIONS : NO_GYM_ADAPTATIONS).map((adaptation) => {
    const version = buildWorkoutVersion(day, adaptation, preferences);
    return { title: adaptation.title, changes: listChanges(day.kind, currentVersion, version), version };
  });
  const distinctOptions = uniqueWith(options, (first, second) => isDeepEqual(first.version, second.version));
  return distinctOptions.filter(({ changes }) => changes.length > 0);
}
