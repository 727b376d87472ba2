import * as z from 'zod/v3';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email like name@example.com');

function createPasswordSchema(tooShortMessage: string): z.ZodString {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, tooShortMessage)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
}

export const newPasswordSchema = createPasswordSchema(`Use at least ${MIN_PASSWORD_LENGTH} characters`);
export const currentPasswordSchema = createPasswordSchema(
  `Enter your password, ${MIN_PASSWORD_LENGTH} characters or more`
);
