import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { UnitSystem } from '@/api/generated/schema';
import { renderScreen } from '@test/render-screen';
import { IngredientSheet } from './ingredient-sheet';

async function renderSheet(grams: number, units: UnitSystem) {
  const onSave = jest.fn();
  const initialFields = { name: 'oats', qty: grams, unit: 'g' } as const;
  await renderScreen(
    <IngredientSheet title="Edit" initialFields={initialFields} onSave={onSave} onClose={jest.fn()} />,
    {
      profile: { units },
    }
  );
  return onSave;
}

async function saveFields(onSave: jest.Mock) {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(onSave).toHaveBeenCalled());
  return onSave.mock.lastCall[0];
}

it('shows an imperial member the converted amount', async () => {
  await renderSheet(100, 'imperial');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3.53');
  expect(screen.getByLabelText('Unit: oz')).toBeOnTheScreen();
});

it.each(['metric', 'imperial'] as const)('keeps an unedited amount exactly in %s units', async (units) => {
  const onSave = await renderSheet(33.3333, units);

  expect(await saveFields(onSave)).toMatchObject({ qty: 33.3333, unit: 'g' });
});

it('saves an edited quantity in the shown unit', async () => {
  const onSave = await renderSheet(100, 'imperial');

  fireEvent.changeText(screen.getByLabelText('Quantity'), '4');

  expect(await saveFields(onSave)).toMatchObject({ qty: 4, unit: 'oz' });
});
