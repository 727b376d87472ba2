import { useState, type PropsWithChildren } from 'react';
import { describeRequestError } from '@/api/errors';
import type { Credentials } from '@/api/generated/schema';
import { ErrorMessage } from '@/components/form/error-message';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { Text } from '@/components/text';
import { credentialsSchema } from './credential-schemas';

const ERROR_MESSAGES = {
  email_taken: 'This email already has an account. Sign in instead.',
  invalid_credentials: 'That email and password do not match.',
  invalid_request: 'Check the spelling of your email.',
};

type Props = PropsWithChildren<{
  introduction: string;
  submitLabel: string;
  isNewPassword?: boolean;
  onSubmit: (credentials: Credentials) => Promise<void>;
}>;

export function CredentialsForm({ introduction, submitLabel, isNewPassword, onSubmit, children }: Props) {
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { email: '', password: '' },
    validators: { onDynamic: credentialsSchema },
    onSubmit: async ({ value }) => {
      setErrorMessage(undefined);
      try {
        await onSubmit(credentialsSchema.parse(value));
      } catch (error) {
        setErrorMessage(describeRequestError(error, ERROR_MESSAGES));
      }
    },
  });

  return (
    <form.AppForm>
      <StackScrollView
        footer={
          <>
            <ErrorMessage message={errorMessage} />
            <form.SubmitButton label={submitLabel} />
          </>
        }
      >
        <Text variant="bodyLarge" color="textSecondary">
          {introduction}
        </Text>
        <form.AppField name="email">
          {(field) => (
            <field.TextField
              label="Email"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="next"
              autoFocus
            />
          )}
        </form.AppField>
        <form.AppField name="password">
          {(field) => (
            <field.TextField
              label="Password"
              hint={isNewPassword ? 'At least 8 characters' : undefined}
              autoComplete={isNewPassword ? 'new-password' : 'current-password'}
              enterKeyHint="go"
              isPassword
            />
          )}
        </form.AppField>
        {children}
      </StackScrollView>
    </form.AppForm>
  );
}
