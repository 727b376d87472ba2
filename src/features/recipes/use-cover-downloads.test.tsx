import { waitFor } from '@testing-library/react-native';
import { createRecipe } from '@test/factories/meals';
import { renderScreen } from '@test/render-screen';
import { useCoverDownloads } from './use-cover-downloads';

const catalog = { recipes: [createRecipe({ imageUrl: '/media/stew.webp' })] };

it('downloads covers that no screen has shown', async () => {
  function CoverDownloads() {
    useCoverDownloads();
    return null;
  }

  const { services } = await renderScreen(<CoverDownloads />, { catalog });

  await waitFor(() => expect(services.files.cacheImage).toHaveBeenCalledWith('offline://api/media/stew.webp'));
});
