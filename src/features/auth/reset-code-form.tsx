import { useState } from 'react';
import * as z from 'zod/v3';
import { Button } from '@/components/button';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { AuthFormLayout } from './auth-form-layout';
import { NEW_PASSWORD_FIELD } from './credential-fields';
import { newPasswordSchema } from './credential-schemas';
import { useAuthRequest } from './use-auth-request';

const formSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{8}$/, 'Enter the 8 digits from the email'),
  newPassword: newPasswordSchema,
});

type Props = {
  email: string;
  onResend: () => Promise<void>;
  onSubmit: (fields: z.infer<typeof formSchema>) => Promise<void>;
};

export function ResetCodeForm({ email, onResend, onSubmit }: Props) {
  const [isResent, setIsResent] = useState(false);
  const { errorMessage, runRequest } = useAuthRequest();
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { code: '', newPassword: '' },
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }) => runRequest(() => onSubmit(formSchema.parse(value))),
  });

  async function resendCode(): Promise<void> {
    if (!(await runRequest(onResend))) return;
    form.resetField('code');
    setIsResent(true);
  }

  return (
    <form.AppForm>
      <AuthFormLayout
        introduction={`If ${email} has an account, ${isResent ? 'a new code' : 'a code'} is on its way.`}
        submitLabel="Save and sign in"
        errorMessage={errorMessage}
      >
        <form.AppField name="code">
          {(field) => (
            <field.TextField
              label="Code"
              hint="It works for 15 minutes"
              inputMode="numeric"
              autoComplete="one-time-code"
              enterKeyHint="next"
              autoFocus
            />
          )}
        </form.AppField>
        <form.AppField name="newPassword">
          {(field) => <field.TextField {...NEW_PASSWORD_FIELD} enterKeyHint="go" />}
        </form.AppField>
        <Button label="Send a new code" variant="plain" size="small" onPress={resendCode} />
      </AuthFormLayout>
    </form.AppForm>
  );
}
