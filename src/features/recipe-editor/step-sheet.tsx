import { useStore } from '@tanstack/react-form';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/v3';
import { Button } from '@/components/button';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { FormSheet } from '@/components/sheets/form-sheet';
import { MAX_STEP_LENGTH } from '@/domain/limits';
import { STEP_LENGTH_MESSAGE } from '@/domain/recipes/recipe-lines';

const formSchema = z.object({
  step: z.string().trim().min(1, 'Write the step, or delete it').max(MAX_STEP_LENGTH, STEP_LENGTH_MESSAGE),
});

type Props = {
  title: string;
  step: string;
  /** Receives the edited text, null to delete the step, or nothing if the edit is discarded. */
  onClose: (step?: string | null) => void;
};

export function StepSheet({ title, step, onClose }: Props) {
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { step },
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }) => onClose(value.step.trim()),
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);

  const footer = (
    <View style={styles.footer}>
      <Button label="Delete" icon={Trash} variant="destructive" onPress={() => onClose(null)} />
      <form.SubmitButton label="Save" style={styles.save} />
    </View>
  );

  return (
    <form.AppForm>
      <FormSheet title={title} hasUnsavedChanges={hasUnsavedChanges} onClose={onClose} footer={footer}>
        <form.AppField name="step">{(field) => <field.TextField label="What to do" multiline />}</form.AppField>
      </FormSheet>
    </form.AppForm>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: 12 },
  save: { flex: 1 },
});
