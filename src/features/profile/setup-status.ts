import * as z from 'zod/v3';
import type { LocalValue } from '@/database/local-values';

/** Set by sign-up, so that first-run setup also survives a restart. */
export const IS_SETUP_PENDING: LocalValue<boolean> = {
  key: 'isSetupPending',
  schema: z.boolean(),
  defaultValue: false,
};
