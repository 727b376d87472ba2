import * as z from 'zod/v3';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { AuthFormLayout } from './auth-form-layout';
import { EMAIL_FIELD } from './credential-fields';
import { emailSchema } from './credential-schemas';
import { useAuthRequest } from './use-auth-request';

const formSchema = z.object({ email: emailSchema });

type Props = { initialEmail: string; onSubmit: (email: string) => Promise<void> };

export function ResetEmailForm({ initialEmail, onSubmit }: Props) {
  const { errorMessage, runRequest } = useAuthRequest();
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { email: initialEmail },
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }) => runRequest(() => onSubmit(formSchema.parse(value).email)),
  });

  return (
    <form.AppForm>
      <AuthFormLayout
        introduction="We will email you a code, and you choose a new password."
        submitLabel="Send code"
        errorMessage={errorMessage}
      >
        <form.AppField name="email">
          {(field) => <field.TextField {...EMAIL_FIELD} enterKeyHint="go" autoFocus />}
        </form.AppField>
      </AuthFormLayout>
    </form.AppForm>
  );
}
