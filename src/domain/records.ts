import type { SyncResponse } from '@/api/generated/schema';

/** One write of one record as sync carries it. Null content is a deletion. */
export type Change = SyncResponse['changes'][number];
export type RecordType = Change['type'];

type RecordsByType = { [C in Change as C['type']]: NonNullable<C['content']> & { id: string } };
export type RecordOf<T extends RecordType> = RecordsByType[T];

export type Profile = RecordOf<'profile'>;
export type OwnRecipe = RecordOf<'ownRecipe'>;
export type PlanEntry = RecordOf<'planEntry'>;
export type ShoppingItem = RecordOf<'shoppingItem'>;
export type PantryItem = RecordOf<'pantryItem'>;
export type Enrollment = RecordOf<'enrollment'>;
export type ScheduleOverride = RecordOf<'scheduleOverride'>;
export type WorkoutSession = RecordOf<'workoutSession'>;
export type SetEntry = RecordOf<'setEntry'>;
export type CheckIn = RecordOf<'checkIn'>;
export type Reminder = RecordOf<'reminder'>;
export type DeviceRegistration = RecordOf<'deviceRegistration'>;
