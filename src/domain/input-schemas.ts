import * as z from 'zod/v3';
import { parseQuantity } from '@/domain/ingredients/quantity-text';
import { MAX_NAME_LENGTH, MAX_QUANTITY } from './limits';
import { formatNumber } from './numbers';

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

/** Parses the text of a quantity field. Empty text gives null. */
export const optionalQuantitySchema = z
  .string()
  .trim()
  .refine((text) => text === '' || parseQuantity(text) !== null, 'Enter a number, like 2 or 1.5')
  .transform(parseQuantity)
  .pipe(
    z
      .number()
      .max(MAX_QUANTITY, `Enter at most ${formatNumber(MAX_QUANTITY)}`)
      .nullable()
  );

/** `z.enum` needs a tuple, and the generated vocabularies are arrays. */
export function createVocabularySchema<Value extends string>(values: readonly Value[]): z.ZodType<Value> {
  return z.custom<Value>((input) => values.some((value) => value === input));
}
