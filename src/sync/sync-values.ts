import * as z from 'zod/v3';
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

export const SKIPPED_FIELD_PATHS: LocalValue<string[]> = {
  key: 'skippedFieldPaths',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** Set when the server has been restored from a backup, which may lack photos that this phone uploaded. */
export const IS_PHOTO_CHECK_PENDING: LocalValue<boolean> = {
  key: 'isPhotoCheckPending',
  schema: z.boolean(),
  defaultValue: false,
};
