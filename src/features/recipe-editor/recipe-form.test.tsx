import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { configureReanimatedLogger, ReanimatedLogLevel, useAnimatedRef } from 'react-native-reanimated';
import type { Recipe } from '@/api/generated/schema';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { listOwnRecipes } from '@/database/repositories/own-recipes';
import type { Store } from '@/database/store';
import type { OwnRecipe } from '@/domain/records';
import { createTableIngredient } from '@test/factories/ingredient-table';
import { createIngredient, createRecipe } from '@test/factories/meals';
import { pressButton } from '@test/press-button';
import { renderScreen } from '@test/render-screen';
import { BasicFields } from './basic-fields';
import { IngredientsSection } from './ingredients-section';
import { MacrosSection } from './macros-section';
import { TagsSection } from './tags-section';
import { useRecipeForm } from './use-recipe-form';

// Jest's ScrollView has no native view tag, which auto-scroll warns about on every mount.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const catalog = {
  ingredients: [
    createTableIngredient({ name: 'oats', kcal: 400 }),
    createTableIngredient({ name: 'bacon', kcal: 500, dietTags: [] }),
  ],
};

/** The editor without its navigation, which Playwright covers. */
function Form({ recipe }: { recipe: OwnRecipe }) {
  const { form } = useRecipeForm(recipe, () => undefined);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  return (
    <form.AppForm>
      <StackScrollView ref={scrollRef}>
        <BasicFields form={form} />
        <IngredientsSection form={form} scrollRef={scrollRef} />
        <MacrosSection form={form} />
        <TagsSection form={form} />
        <form.SubmitButton label="Save recipe" />
      </StackScrollView>
    </form.AppForm>
  );
}

/** The recipe has 100 g of oats for two servings, which give 200 kcal each. */
function renderForm(overrides: Partial<Recipe> = {}) {
  const ingredients = [createIngredient({ name: 'oats', qty: 100, unit: 'g' })];
  const recipe = createRecipe({ servings: 2, kcal: 200, ingredients, ...overrides });
  return renderScreen(<Form recipe={{ ...recipe, ownerId: 'account' }} />, { catalog });
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function saveRecipe(store: Store) {
  await pressButton('Save recipe');
  await waitFor(async () => expect(await listOwnRecipes(store.database)).toHaveLength(1));
  return (await listOwnRecipes(store.database))[0];
}

it('counts a pasted ingredient at once', async () => {
  await renderForm();

  typeText('New ingredient', '100 g bacon\n1 papaya');

  expect(screen.getByLabelText('Energy (kcal)')).toHaveDisplayValue('450');
});

it('recalculates the macros when the servings change', async () => {
  const { store } = await renderForm();

  await pressButton('Decrease servings');

  expect(await saveRecipe(store)).toMatchObject({ kcal: 400 });
});

it('keeps a typed macro when the ingredients change', async () => {
  const { store } = await renderForm();

  typeText('Energy (kcal)', '321');
  typeText('New ingredient', '100 g bacon\n');

  expect(await saveRecipe(store)).toMatchObject({ kcal: 321 });
});

it('keeps a macro that was typed in an earlier edit', async () => {
  await renderForm({ kcal: 321 });

  typeText('New ingredient', '100 g bacon\n');

  expect(screen.getByLabelText('Energy (kcal)')).toHaveDisplayValue('321');
});

it('replaces typed macros on request', async () => {
  await renderForm({ kcal: 321 });

  await pressButton('Fill in from ingredients');

  expect(screen.getByLabelText('Energy (kcal)')).toHaveDisplayValue('200');
});

it('adds a suggestion with the typed amount', async () => {
  await renderForm();

  typeText('New ingredient', '50 g bac');
  await pressButton('Bacon');

  expect(screen.getByLabelText('Look up bacon, 250 kcal')).toBeOnTheScreen();
});

it('saves a line that was typed but not added', async () => {
  const { store } = await renderForm({ ingredients: [] });

  typeText('New ingredient', '50 g bacon');

  expect(await saveRecipe(store)).toMatchObject({ ingredients: [{ name: 'bacon', qty: 50 }] });
});

it('keeps a paste that exceeds a limit in its field', async () => {
  await renderForm();

  typeText('New ingredient', '1 egg\n999999 g bacon');

  expect(screen.getByLabelText('New ingredient')).toHaveProp('value', '1 egg\n999999 g bacon');
});

it('restores a deleted ingredient at its index on Undo', async () => {
  const { store } = await renderForm({ ingredients: ['leek', 'kale'].map((name) => createIngredient({ name })) });
  await pressButton('Leek');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(await saveRecipe(store)).toMatchObject({ ingredients: [{ name: 'leek' }, { name: 'kale' }] });
});

it('offers the cached table in the lookup while offline', async () => {
  await renderForm();

  await pressButton(/^Look up oats/);

  expect(await screen.findByText('Offline – try again later')).toBeOnTheScreen();
  expect(screen.getByText('400 kcal')).toBeOnTheScreen();
});

it('names an ingredient that contradicts a diet tag', async () => {
  await renderForm({ dietTags: ['vegetarian'] });

  typeText('New ingredient', '100 g bacon\n');

  expect(screen.getByText('Bacon is not usually vegetarian.')).toBeOnTheScreen();
});
