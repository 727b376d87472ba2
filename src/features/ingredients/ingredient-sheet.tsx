import { useStore } from '@tanstack/react-form';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/v3';
import { unitValues, type Aisle, type Unit, type UnitSystem } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { LabelledField } from '@/components/form/labelled-field';
import { Select } from '@/components/form/select';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { FormSheet } from '@/components/sheets/form-sheet';
import { selectInputUnit, toShownAmount } from '@/domain/ingredients/amount-format';
import { findIngredient, resolveIngredientName, type IngredientTable } from '@/domain/ingredients/ingredient-table';
import { createVocabularySchema, nameSchema, optionalQuantitySchema } from '@/domain/input-schemas';
import { capitaliseName } from '@/domain/names';
import { formatInputNumber } from '@/domain/numbers';
import { useProfile } from '@/hooks/use-profile';
import { IngredientSuggestions } from './ingredient-suggestions';
import { UNIT_OPTIONS } from './unit-options';
import { useIngredientTable } from './use-ingredient-table';

const formSchema = z.object({
  name: nameSchema,
  qty: optionalQuantitySchema,
  unit: createVocabularySchema(unitValues),
});

export type IngredientFields = { name: string; aisle: Aisle; qty: number | null; unit: Unit | null };

type Props = {
  title: string;
  subtitle?: string;
  initialFields?: Omit<IngredientFields, 'aisle'>;
  /** Resolves to whether the fields were stored. Otherwise the sheet stays open with its text. */
  onSave: (fields: IngredientFields) => boolean | Promise<boolean>;
  onDelete?: () => boolean | Promise<boolean>;
  onClose: () => void;
};

function selectDefaultUnit(table: IngredientTable, name: string, unitSystem: UnitSystem): Unit {
  return selectInputUnit(findIngredient(table, name)?.defaultUnit ?? 'piece', unitSystem);
}

function buildFormValues(table: IngredientTable, fields: Props['initialFields'], unitSystem: UnitSystem) {
  const name = capitaliseName(fields?.name ?? '');
  if (!fields || fields.qty === null) return { name, qty: '', unit: selectDefaultUnit(table, name, unitSystem) };
  const { qty, unit } = toShownAmount({ qty: fields.qty, unit: fields.unit ?? 'piece' }, unitSystem);
  return { name, qty: formatInputNumber(qty), unit };
}

/** Takes a name, resolved through the ingredient table, and an optional amount. */
export function IngredientSheet({ title, subtitle, initialFields, onSave, onDelete, onClose }: Props) {
  const table = useIngredientTable();
  const { units } = useProfile();
  const defaultValues = buildFormValues(table, initialFields, units);
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues,
    validators: { onDynamic: formSchema },
    onSubmit: async ({ value }) => {
      const { name, ...typedAmount } = formSchema.parse(value);
      // The fields show a converted, rounded amount, which must not replace the stored one.
      const isAmountUnchanged = value.qty === defaultValues.qty && value.unit === defaultValues.unit;
      const { qty, unit } = initialFields && isAmountUnchanged ? initialFields : typedAmount;
      if (await onSave({ ...resolveIngredientName(table, name), qty, unit: qty === null ? null : unit })) onClose();
    },
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);

  function proposeUnit(name: string): void {
    const isUnitChosen = form.getFieldMeta('unit')?.isDirty || initialFields?.unit;
    if (isUnitChosen) return;
    form.setFieldValue('unit', selectDefaultUnit(table, name, units), { dontUpdateMeta: true, dontValidate: true });
  }

  async function deleteAndClose(): Promise<void> {
    if (await onDelete?.()) onClose();
  }

  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        <View style={styles.row}>
          {onDelete && <Button label="Delete" icon={Trash} variant="destructive" onPress={deleteAndClose} />}
          <form.AppForm>
            <form.SubmitButton label="Save" style={styles.column} />
          </form.AppForm>
        </View>
      }
    >
      <form.AppField name="name" listeners={{ onChange: ({ value }) => proposeUnit(value) }}>
        {(field) => (
          <View>
            <field.TextField label="Name" autoFocus={!initialFields} enterKeyHint="next" />
            <IngredientSuggestions
              typedText={field.state.value}
              onSelect={({ name }) => field.handleChange(capitaliseName(name))}
            />
          </View>
        )}
      </form.AppField>
      <View style={styles.row}>
        <form.AppField name="qty">
          {(field) => (
            <field.TextField
              label="Quantity"
              placeholder="Optional"
              inputMode="decimal"
              enterKeyHint="go"
              style={styles.column}
            />
          )}
        </form.AppField>
        <form.AppField name="unit">
          {(field) => (
            <LabelledField label="Unit" style={styles.column}>
              <Select label="Unit" options={UNIT_OPTIONS} value={field.state.value} onChange={field.handleChange} />
            </LabelledField>
          )}
        </form.AppField>
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  column: { flex: 1 },
});
