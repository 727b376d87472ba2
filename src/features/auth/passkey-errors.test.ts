import { handlePromptError } from './passkey-errors';

function createError(fields: { name?: string; code?: string; message?: string }) {
  return Object.assign(new Error(), fields);
}

it.each([
  { platform: 'iOS', error: createError({ code: 'ERR_USER_CANCELLED' }) },
  { platform: 'Android', error: createError({ code: 'Passkey Get', message: 'UserCancelled' }) },
  { platform: 'WebAuthn', error: createError({ name: 'NotAllowedError' }) },
])('treats a prompt cancelled on $platform as no error', ({ error }) => {
  expect(handlePromptError(error)).toBeNull();
});

it('gives a next step when the phone has no passkey', () => {
  expect(() => handlePromptError(createError({ code: 'Passkey Get', message: 'NoCredentials' }))).toThrow(
    expect.objectContaining({
      memberMessage: 'This phone has no passkey yet. Sign in with email and add one in Settings.',
    })
  );
});
