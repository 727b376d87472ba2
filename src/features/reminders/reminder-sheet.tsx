import { useStore } from '@tanstack/react-form';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/v3';
import { reminderKindValues } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { ChipMultiSelect, ChipSelect } from '@/components/chip-select';
import { LabelledField } from '@/components/form/labelled-field';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { FormSheet } from '@/components/sheets/form-sheet';
import { createVocabularySchema } from '@/domain/input-schemas';
import type { Reminder } from '@/domain/records';
import { isDefaultReminder } from '@/domain/reminders/reminders';
import { buildWeekdayOptions } from '@/features/profile/profile-options';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';
import { REMINDER_KINDS } from './reminder-kinds';
import { TimeSelect } from './time-select';
import { useSaveReminder } from './use-reminders';

const KIND_OPTIONS = reminderKindValues.map((kind) => ({ value: kind, label: REMINDER_KINDS[kind].label }));

const formSchema = z.object({
  kind: createVocabularySchema(reminderKindValues),
  time: z.string(),
  days: z.array(z.number()).min(1),
});

type Props = { reminder: Reminder; isNew?: boolean; onClose: () => void };

/** Saving also turns the reminder on, as setting an alarm does. */
export function ReminderSheet({ reminder, isNew, onClose }: Props) {
  const write = useWrite();
  const saveReminder = useSaveReminder();
  const { weekStart } = useProfile();
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { kind: reminder.kind, time: reminder.time, days: reminder.days },
    validators: { onDynamic: formSchema },
    onSubmit: async ({ value }) => {
      if (await saveReminder({ ...value, id: reminder.id, enabled: true })) onClose();
    },
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);

  async function deleteAndClose(): Promise<void> {
    const undoMessage = 'Reminder removed';
    if (await write((writer) => writer.deleteRecords('reminder', [reminder.id]), { undoMessage })) onClose();
  }

  return (
    <FormSheet
      title={isNew ? 'New reminder' : `${REMINDER_KINDS[reminder.kind].label} reminder`}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          {!isNew && !isDefaultReminder(reminder) && (
            <Button label="Delete" icon={Trash} isIconOnly variant="destructive" onPress={deleteAndClose} />
          )}
          <form.AppForm>
            <form.SubmitButton label={reminder.enabled ? 'Save' : 'Save and turn on'} style={styles.saveButton} />
          </form.AppForm>
        </View>
      }
    >
      {isNew && (
        <form.AppField name="kind">
          {(field) => (
            <ChipSelect
              label="Kind"
              options={KIND_OPTIONS}
              isSingleRow
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="time">
        {(field) => <TimeSelect value={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
      <form.AppField name="days">
        {(field) => (
          <LabelledField label="Days" errorMessage={field.state.meta.isValid ? undefined : 'Choose at least one day'}>
            <ChipMultiSelect
              label="Days"
              options={buildWeekdayOptions(weekStart)}
              isSingleRow
              value={field.state.value}
              onChange={field.handleChange}
            />
          </LabelledField>
        )}
      </form.AppField>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 12 },
  saveButton: { flex: 1 },
});
