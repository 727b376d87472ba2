import * as z from 'zod';

export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email like name@example.com');

export const passwordSchema = z.string().min(8, 'Use at least 8 characters').max(128, 'Use at most 128 characters');

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
