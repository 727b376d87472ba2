import * as z from 'zod/v3';
import type { Credentials } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { AuthFormLayout } from './auth-form-layout';
import { CURRENT_PASSWORD_FIELD, EMAIL_FIELD, NEW_PASSWORD_FIELD } from './credential-fields';
import { currentPasswordSchema, emailSchema, newPasswordSchema } from './credential-schemas';
import { useAuthRequest } from './use-auth-request';

const SIGN_UP_SCHEMA = z.object({ email: emailSchema, password: newPasswordSchema });
const SIGN_IN_SCHEMA = z.object({ email: emailSchema, password: currentPasswordSchema });

type Props = {
  introduction: string;
  submitLabel: string;
  isNewPassword?: boolean;
  onSubmit: (credentials: Credentials) => Promise<void>;
  /** Leads to another screen, which can take over the email that is typed so far. */
  link: { label: string; onPress: (email: string) => void };
};

export function CredentialsForm({ introduction, submitLabel, isNewPassword, onSubmit, link }: Props) {
  const { errorMessage, runRequest } = useAuthRequest();
  const credentialsSchema = isNewPassword ? SIGN_UP_SCHEMA : SIGN_IN_SCHEMA;
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { email: '', password: '' },
    validators: { onDynamic: credentialsSchema },
    onSubmit: ({ value }) => runRequest(() => onSubmit(credentialsSchema.parse(value))),
  });

  return (
    <form.AppForm>
      <AuthFormLayout introduction={introduction} submitLabel={submitLabel} errorMessage={errorMessage}>
        <form.AppField name="email">
          {(field) => <field.TextField {...EMAIL_FIELD} enterKeyHint="next" autoFocus />}
        </form.AppField>
        <form.AppField name="password">
          {(field) => (
            <field.TextField
              {...(isNewPassword ? NEW_PASSWORD_FIELD : CURRENT_PASSWORD_FIELD)}
              label="Password"
              enterKeyHint="go"
            />
          )}
        </form.AppField>
        <Button
          label={link.label}
          variant="plain"
          size="small"
          onPress={() => link.onPress(form.getFieldValue('email'))}
        />
      </AuthFormLayout>
    </form.AppForm>
  );
}
