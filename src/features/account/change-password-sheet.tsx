import { useStore } from '@tanstack/react-form';
import * as z from 'zod/v3';
import { changePassword } from '@/api/auth';
import { ErrorMessage } from '@/components/form/error-message';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { FormSheet } from '@/components/sheets/form-sheet';
import { CURRENT_PASSWORD_FIELD, NEW_PASSWORD_FIELD } from '@/features/auth/credential-fields';
import { currentPasswordSchema, newPasswordSchema } from '@/features/auth/credential-schemas';
import { useAuthRequest } from '@/features/auth/use-auth-request';
import { useAccount } from '@/hooks/use-account';
import { useToast } from '@/hooks/use-toast';

const formSchema = z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const { apiClient } = useAccount();
  const showToast = useToast();
  const { errorMessage, runRequest } = useAuthRequest();
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { currentPassword: '', newPassword: '' },
    validators: { onDynamic: formSchema },
    onSubmit: async ({ value }) => {
      if (!(await runRequest(() => changePassword(apiClient, value)))) return;
      onClose();
      showToast({ message: 'Password changed' });
    },
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <FormSheet
      title="Change password"
      subtitle="This signs out your other phones and removes any passkeys."
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        <form.AppForm>
          <ErrorMessage message={errorMessage} />
          <form.SubmitButton label="Save" />
        </form.AppForm>
      }
    >
      <form.AppField name="currentPassword">
        {(field) => (
          <field.TextField
            {...CURRENT_PASSWORD_FIELD}
            hint="Forgot it? Sign out and reset it by email."
            enterKeyHint="next"
            autoFocus
          />
        )}
      </form.AppField>
      <form.AppField name="newPassword">
        {(field) => <field.TextField {...NEW_PASSWORD_FIELD} enterKeyHint="go" />}
      </form.AppField>
    </FormSheet>
  );
}
