import { useStore } from '@tanstack/react-form';
import * as z from 'zod/v3';
import { DateSelect } from '@/components/form/date-select';
import { LabelledField } from '@/components/form/labelled-field';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { FormSheet } from '@/components/sheets/form-sheet';
import { updateWorkoutDetails } from '@/database/repositories/workout-sessions';
import { nameSchema } from '@/domain/input-schemas';
import { formatInputNumber } from '@/domain/numbers';
import type { WorkoutSession } from '@/domain/records';
import { calculateDurationMin } from '@/domain/training/workout-details';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';

const formSchema = z.object({
  name: nameSchema,
  date: z.string(),
  durationMin: z
    .string()
    .trim()
    .regex(/^\d{0,4}$/, 'Enter whole minutes, like 45')
    .transform((text) => Number(text) || null),
});

/** A workout in progress has only its name to edit. A run's length is edited in its set. */
export function WorkoutDetailsSheet({ session, onClose }: { session: WorkoutSession; onClose: () => void }) {
  const today = useToday();
  const write = useWrite();
  const isSaved = session.status === 'saved';
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: {
      name: session.name,
      date: session.date,
      durationMin: formatInputNumber(calculateDurationMin(session)),
    },
    validators: { onDynamic: formSchema },
    onSubmit: async ({ value }) => {
      const details = formSchema.parse(value);
      const isStored = await write((writer) =>
        isSaved
          ? updateWorkoutDetails(writer, session.id, details, Date.now())
          : writer.updateRecord('workoutSession', session.id, { name: details.name })
      );
      if (isStored) onClose();
    },
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <FormSheet
      title={isSaved ? 'Workout details' : 'Rename workout'}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save" />
        </form.AppForm>
      }
    >
      <form.AppField name="name">
        {(field) => <field.TextField label="Name" autoFocus={!isSaved} selectTextOnFocus enterKeyHint="go" />}
      </form.AppField>
      {isSaved && (
        <>
          <form.AppField name="date">
            {(field) => (
              <LabelledField label="Date">
                <DateSelect label="Date" value={field.state.value} maxDate={today} onChange={field.handleChange} />
              </LabelledField>
            )}
          </form.AppField>
          {session.kind === 'strength' && (
            <form.AppField name="durationMin">
              {(field) => (
                <field.TextField label="Minutes" placeholder="Optional" inputMode="numeric" enterKeyHint="go" />
              )}
            </form.AppField>
          )}
        </>
      )}
    </FormSheet>
  );
}
