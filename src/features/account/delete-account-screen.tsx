import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import * as z from 'zod/v3';
import { deleteAccount } from '@/api/account';
import { ListCard } from '@/components/card';
import { ErrorMessage } from '@/components/form/error-message';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { ListRow } from '@/components/list-row';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { Text } from '@/components/text';
import { useSession } from '@/features/auth/session/session-provider';
import { useAuthRequest } from '@/features/auth/use-auth-request';
import { useAccount } from '@/hooks/use-account';
import { ExportRow } from './export-row';

const formSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^delete$/i, 'Type the word DELETE to continue'),
});

export function DeleteAccountScreen() {
  const { email, apiClient } = useAccount();
  const { wipeSession } = useSession();
  const { errorMessage, runRequest } = useAuthRequest();
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { confirmation: '' },
    validators: { onDynamic: formSchema },
    onSubmit: async () => {
      if (await runRequest(() => deleteAccount(apiClient))) await wipeSession('deleted');
    },
  });

  return (
    <StackScreen title="Delete account">
      <StackScrollView
        footer={
          <form.AppForm>
            <ErrorMessage message={errorMessage} />
            <form.SubmitButton label="Delete my account" icon={Trash} variant="destructive" />
          </form.AppForm>
        }
      >
        <Text variant="bodyLarge" color="textSecondary">
          This deletes{' '}
          <Text variant="bodyLarge" weight="bold">
            {email}
          </Text>{' '}
          with all its plans, recipes, workouts and check-ins. It cannot be undone.
        </Text>
        <ListCard>
          <ListRow title="From your phones" subtitle="This one now, others when they next connect" icon={Smartphone} />
          <ListRow title="From our server" subtitle="Records now, photos and backups within 30 days" icon={Cloud} />
        </ListCard>
        <ListCard>
          <ExportRow />
        </ListCard>
        <form.AppField name="confirmation">
          {(field) => (
            <field.TextField
              label="Type DELETE to confirm"
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      </StackScrollView>
    </StackScreen>
  );
}
