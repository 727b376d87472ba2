import { fireEvent, screen } from '@testing-library/react-native';
import { createRecipe } from '@test/factories/meals';
import { renderScreen } from '@test/render-screen';
import { RecipePickerSheet } from './recipe-picker-sheet';

const stew = createRecipe({ name: 'Beef stew' });
const porridge = createRecipe({ name: 'Porridge', mealSlots: ['breakfast'] });
const catalog = { recipes: [stew, porridge] };

function listRowNames() {
  return screen.queryAllByText(/^(Beef stew|Porridge)$/).map((element) => element.props.children);
}

async function renderPicker() {
  const onPick = jest.fn();
  await renderScreen(<RecipePickerSheet title="Breakfast" slot="breakfast" onPick={onPick} />, { catalog });
  await screen.findByText('Porridge');
  return onPick;
}

it('lists the recipes that suit the slot first', async () => {
  await renderPicker();

  expect(listRowNames()).toEqual(['Porridge', 'Beef stew']);
});

it('picks the typed text as a free-text meal', async () => {
  const onPick = await renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search or type any meal'), ' Toast ');
  fireEvent.press(await screen.findByText('Add “Toast”'));

  expect(onPick).toHaveBeenCalledWith({ recipe: null, note: 'Toast' });
});
