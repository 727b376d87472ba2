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

export type AdaptOption = { title: string; change: string; version: WorkoutVersion };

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

/** Returns null if `version` has the same sets and equipment as `currentVersion`. */
function describeChange(kind: WorkoutKind, currentVersion: WorkoutVersion, version: WorkoutVersion): string | null {
  const setCount = countSets(kind, version);
  const currentSetCount = countSets(kind, currentVersion);
  const changesEquipment = version.isNoEquipment !== currentVersion.isNoEquipment;
  if (setCount === currentSetCount) {
    return changesEquipment ? version.exercises.map(({ exercise }) => exercise).join(', ') : null;
  }

  const setChange = `${formatCount(setCount, kind === 'run' ? 'run' : 'set')} instead of ${currentSetCount}`;
  if (!changesEquipment) return setChange;
  return `${setChange}, ${version.isNoEquipment ? 'bodyweight only' : 'with equipment'}`;
}

/** Lists every version of `day` other than `currentVersion`, each with what it changes. */
export function listAdaptOptions(
  day: ProgramDay,
  currentVersion: WorkoutVersion,
  preferences: TrainingPreferences
): AdaptOption[] {
  const options = (preferences.gymAccess ? GYM_ADAPTATIONS : NO_GYM_ADAPTATIONS).flatMap((adaptation) => {
    const version = buildWorkoutVersion(day, adaptation, preferences);
    const change = describeChange(day.kind, currentVersion, version);
    return change === null ? [] : { title: adaptation.title, change, version };
  });
  return uniqueWith(options, (first, second) => isDeepEqual(first.version, second.version));
}
