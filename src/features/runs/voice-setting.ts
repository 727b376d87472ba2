import * as z from 'zod/v3';
import type { LocalValue } from '@/database/local-values';

export const IS_VOICE_ENABLED: LocalValue<boolean> = {
  key: 'isRunVoiceEnabled',
  schema: z.boolean(),
  defaultValue: true,
};
