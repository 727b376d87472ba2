import type { MeasureType } from '@/api/generated/schema';

export const EQUIPMENT_LABELS = {
  none: 'No equipment',
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  cable: 'Cable',
  machine: 'Machine',
  band: 'Band',
  other: 'Other kit',
};

export type Exercise = {
  name: string;
  measureType: MeasureType;
  /** `barbell` means a standard bar, for which the log shows plates. */
  equipment: keyof typeof EQUIPMENT_LABELS;
  cue: string;
  /** Other names, mostly those that Strong, Hevy and FitNotes export. */
  aliases?: string[];
};
