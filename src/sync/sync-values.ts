import * as z from 'zod';
import type { LocalValue } from '@/database/local-values';

export const SYNC_CURSOR: LocalValue<string | null> = {
  key: 'syncCursor',
  schema: z.string().nullable(),
  defaultValue: null,
};

export const HAS_COMPLETED_FIRST_PULL: LocalValue<boolean> = {
  key: 'hasCompletedFirstPull',
  schema: z.boolean(),
  defaultValue: false,
};
