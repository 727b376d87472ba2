import { useStore } from '@tanstack/react-form';
import Send from 'lucide-react-native/icons/send';
import * as z from 'zod/v3';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { FormSheet } from '@/components/sheets/form-sheet';
import { formatNumber } from '@/domain/numbers';
import { useAccount } from '@/hooks/use-account';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';
import { enqueueFeedback, flushFeedbackQueue } from './feedback-queue';

const MAX_FEEDBACK_LENGTH = 2000;

const formSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Write a few words first')
    .max(MAX_FEEDBACK_LENGTH, `Use at most ${formatNumber(MAX_FEEDBACK_LENGTH)} characters`),
});

export function FeedbackSheet({ onClose }: { onClose: () => void }) {
  const { store, apiClient } = useAccount();
  const write = useWrite();
  const showToast = useToast();
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { text: '' },
    validators: { onDynamic: formSchema },
    onSubmit: async ({ value }) => {
      if (!(await write((writer) => enqueueFeedback(writer, formSchema.parse(value).text)))) return;
      onClose();
      const isSent = await flushFeedbackQueue(store, apiClient);
      showToast({ message: isSent ? 'Feedback sent. Thank you.' : 'Saved. It will be sent when you are online.' });
    },
  });
  const characterCount = useStore(form.store, (state) => state.values.text.trim().length);

  return (
    <FormSheet
      title="Send feedback"
      hasUnsavedChanges={characterCount > 0}
      onClose={onClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Send" icon={Send} />
        </form.AppForm>
      }
    >
      <form.AppField name="text">
        {(field) => (
          <field.TextField
            label="What would make your week easier?"
            placeholder="A feature you need, or something that gets in your way"
            hint={`${formatNumber(characterCount)} of ${formatNumber(MAX_FEEDBACK_LENGTH)} characters`}
            multiline
            numberOfLines={6}
            autoFocus
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
