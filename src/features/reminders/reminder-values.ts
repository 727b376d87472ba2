import * as z from 'zod/v3';
import type { LocalValue } from '@/database/local-values';

/** Epoch milliseconds. Today shows only the reminders that fell due after it. */
export const BANNER_DISMISSED_AT: LocalValue<number> = {
  key: 'reminderBannerDismissedAt',
  schema: z.number(),
  defaultValue: 0,
};

export const IS_NOTIFICATION_OFFER_DISMISSED: LocalValue<boolean> = {
  key: 'isNotificationOfferDismissed',
  schema: z.boolean(),
  defaultValue: false,
};

export const IS_WORKOUT_OFFER_DISMISSED: LocalValue<boolean> = {
  key: 'isWorkoutReminderOfferDismissed',
  schema: z.boolean(),
  defaultValue: false,
};
