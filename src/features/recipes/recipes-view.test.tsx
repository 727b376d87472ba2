import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRecipe } from '@test/factories/meals';
import { renderScreen } from '@test/render-screen';
import { RecipesView } from './recipes-view';

const stew = createRecipe({ name: 'Beef stew' });
const porridge = createRecipe({ name: 'Porridge', dietTags: ['vegan'] });
const catalog = { recipes: [stew, porridge] };

function listRowNames() {
  return screen.queryAllByText(/^(Beef stew|Porridge)$/).map((element) => element.props.children);
}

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
