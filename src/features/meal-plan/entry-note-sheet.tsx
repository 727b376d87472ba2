import { useStore } from '@tanstack/react-form';
import * as z from 'zod/v3';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { FormSheet } from '@/components/sheets/form-sheet';
import { nameSchema } from '@/domain/input-schemas';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import type { Meal } from '@/domain/meal-plan/meals';
import { useWrite } from '@/hooks/use-write';

const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`);

/** Edits the note of a meal. A free-text meal has no other name, so there the note is required. */
export function EntryNoteSheet({ meal, onClose }: { meal: Meal; onClose: () => void }) {
  const write = useWrite();
  const isName = meal.recipeSnapshot === null;
  const formSchema = z.object({ note: isName ? nameSchema : noteSchema });
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { note: meal.note },
    validators: { onDynamic: formSchema },
    onSubmit: async ({ value }) => {
      const fields = formSchema.parse(value);
      const undoMessage = isName ? 'Meal renamed' : 'Note saved';
      if (await write((writer) => writer.updateRecord('planEntry', meal.id, fields), { undoMessage })) onClose();
    },
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <FormSheet
      title={meal.recipeSnapshot?.name ?? 'Rename meal'}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save" />
        </form.AppForm>
      }
    >
      <form.AppField name="note">
        {(field) =>
          isName ? (
            <field.TextField label="Name" autoFocus enterKeyHint="go" />
          ) : (
            <field.TextField label="Note" placeholder="Anything to remember" autoFocus multiline />
          )
        }
      </form.AppField>
    </FormSheet>
  );
}
