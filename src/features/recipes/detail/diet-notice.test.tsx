import { screen } from '@testing-library/react-native';
import { createRecipe } from '@test/factories/meals';
import { renderScreen } from '@test/render-screen';
import { DietNotice } from './diet-notice';

it("names the profile's diet tag that an own recipe lacks", async () => {
  const recipe = createRecipe({ ownerId: 'account', dietTags: ['vegan'] });

  await renderScreen(<DietNotice recipe={recipe} />, { profile: { dietTags: ['vegetarian', 'gluten_free'] } });

  expect(screen.getByText('Not tagged gluten-free')).toBeOnTheScreen();
});
