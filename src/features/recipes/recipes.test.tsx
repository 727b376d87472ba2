import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createIngredient, createPantryItem, createRecipe } from '@test/factories/meals';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { DietNotice } from './detail/diet-notice';
import { RecipeIngredients } from './detail/recipe-ingredients';
import { RecipePickerSheet } from './recipe-picker-sheet';
import { RecipesView } from './recipes-view';
import { useCoverDownloads } from './use-cover-downloads';

const stew = createRecipe({ name: 'Beef stew', imageUrl: '/media/stew.webp' });
const porridge = createRecipe({
  name: 'Porridge',
  servings: 4,
  dietTags: ['vegan'],
  mealSlots: ['breakfast'],
  ingredients: [createIngredient({ name: 'oats', qty: 200, unit: 'g' })],
});
const catalog = { recipes: [stew, porridge] };

function listRowNames() {
  return screen.queryAllByText(/^(Beef stew|Porridge)$/).map((element) => element.props.children);
}

it("names the profile's diet tag that an own recipe lacks", async () => {
  const recipe = createRecipe({ ownerId: 'account', dietTags: ['vegan'] });

  await renderScreen(<DietNotice recipe={recipe} />, { profile: { dietTags: ['vegetarian', 'gluten_free'] } });

  expect(screen.getByText('Not tagged gluten-free')).toBeOnTheScreen();
});

describe('RecipesView', () => {
  // FlashList lays out its rows on timers, which would otherwise fire outside `act`.
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('sorts the catalog by name', async () => {
    await renderScreen(<RecipesView />, { catalog: { recipes: [porridge, stew] } });

    await waitFor(() => expect(listRowNames()).toEqual(['Beef stew', 'Porridge']));
  });

  it("preselects the profile's diet", async () => {
    await renderScreen(<RecipesView />, { catalog, profile: { dietTags: ['vegetarian'] } });

    await waitFor(() => expect(listRowNames()).toEqual(['Porridge']));
  });

  it('keeps the query when clearing the filters reveals a match', async () => {
    await renderScreen(<RecipesView />, { catalog, profile: { dietTags: ['vegetarian'] } });
    fireEvent.changeText(screen.getByLabelText('Search recipes'), 'beef');

    fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

    await waitFor(() => expect(listRowNames()).toEqual(['Beef stew']));
  });

  it('clears a query that matches nothing', async () => {
    await renderScreen(<RecipesView />, { catalog });
    fireEvent.changeText(screen.getByLabelText('Search recipes'), 'xylophone');

    fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

    await waitFor(() => expect(listRowNames()).toEqual(['Beef stew', 'Porridge']));
  });

  it('lists a new favourite under the Favourites filter', async () => {
    await renderScreen(<RecipesView />, { catalog });

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Favourite Porridge' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Favourites' }));

    await waitFor(() => expect(listRowNames()).toEqual(['Porridge']));
  });
});

describe('RecipePickerSheet', () => {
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
});

describe('RecipeIngredients', () => {
  async function renderTwoServings() {
    const store = await createStore();
    await saveRecords(store, 'pantryItem', [createPantryItem({ name: 'oats', qty: 100, unit: 'g' })]);
    const element = <RecipeIngredients recipe={porridge} date="2027-01-12" servings={2} onServingsChange={jest.fn()} />;
    await renderScreen(element, { store });
  }

  it('scales each amount to the servings', async () => {
    await renderTwoServings();

    expect(await screen.findByText('100 g')).toBeOnTheScreen();
  });

  it('marks an ingredient whose scaled amount the pantry covers', async () => {
    await renderTwoServings();

    expect(await screen.findByText('have')).toBeOnTheScreen();
  });
});

it('downloads covers that no screen has shown', async () => {
  function CoverDownloads() {
    useCoverDownloads();
    return null;
  }

  const { services } = await renderScreen(<CoverDownloads />, { catalog });

  await waitFor(() => expect(services.files.cacheImage).toHaveBeenCalledWith('offline://api/media/stew.webp'));
});
