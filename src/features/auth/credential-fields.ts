import { MIN_PASSWORD_LENGTH } from './credential-schemas';

// Props of `field.TextField` that give each credential its keyboard and its autofill.
export const EMAIL_FIELD = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const CURRENT_PASSWORD_FIELD = {
  label: 'Current password',
  autoComplete: 'current-password',
  isPassword: true,
} as const;

export const NEW_PASSWORD_FIELD = {
  label: 'New password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
  autoComplete: 'new-password',
  isPassword: true,
} as const;
