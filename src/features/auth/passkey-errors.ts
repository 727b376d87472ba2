/** An error of the system's passkey prompt, with the text that the member reads. */
export class PasskeyPromptError extends Error {
  constructor(
    readonly memberMessage: string,
    cause: unknown
  ) {
    super('The passkey prompt rejected', { cause });
  }
}

/** iOS names the reason in `code`, Android in `message`, and the WebAuthn standard in `name`. */
function readErrorText(error: unknown): string {
  return error instanceof Error && 'code' in error ? `${String(error.code)} ${String(error)}` : String(error);
}

/** Returns null for a prompt that the member cancelled, and throws a PasskeyPromptError for any other reason. */
export function handlePromptError(error: unknown): null {
  const text = readErrorText(error);
  if (/ERR_USER_CANCELLED|UserCancelled|NotAllowedError/.test(text)) return null;
  if (text.includes('InvalidStateError')) throw new PasskeyPromptError('This phone already has a passkey.', error);
  if (text.includes('NoCredentials')) {
    throw new PasskeyPromptError('This phone has no passkey yet. Sign in with email and add one in Settings.', error);
  }
  throw new PasskeyPromptError('This phone could not use a passkey. Your password still works.', error);
}
