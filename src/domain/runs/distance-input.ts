import * as z from 'zod/v3';
import type { Profile } from '@/domain/records';
import { getFieldInput } from '@/domain/training/set-input';

/** Parses a distance in the member's units to metres. Empty text gives null. */
export function buildDistanceSchema({ effortType, units }: Profile): z.ZodType<number | null, z.ZodTypeDef, string> {
  const { parseText, isValid, errorMessage } = getFieldInput('distanceM', effortType, units);
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : parseText(text)))
    .refine((distanceM) => distanceM === null || isValid(distanceM), errorMessage);
}
