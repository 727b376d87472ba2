import { useEffect } from 'react';
import { shiftDate } from '@/domain/dates';
import { listOfflineCoverPaths } from '@/domain/recipes/offline-covers';
import { useMeals } from '@/features/plan-entries/use-meals';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import type { Files } from '@/services/services';
import { useServices } from '@/services/services-context';
import { useFavouriteIds } from './use-favourite-ids';
import { useRecipes } from './use-recipes';

const PLANNED_DAY_COUNT = 14;
// Keeps the downloads out of the launch, and out of the tap that changed the plan.
const START_DELAY_MS = 2000;

/** Downloads one image at a time, which leaves the connection to the screen, and stops at the first error. */
async function cacheImages(files: Files, urls: string[], signal: AbortSignal): Promise<void> {
  for (const url of urls) {
    if (signal.aborted || !(await files.cacheImage(url))) return;
  }
}

/** Stores covers before they are first shown, which may be offline. It resumes when the catalog is reachable again. */
export function useCoverDownloads(): void {
  const { apiUrl, files } = useServices();
  const { dietTags } = useProfile();
  const today = useToday();
  const { recipes, isCatalogOffline } = useRecipes();
  const favouriteIds = useFavouriteIds();
  const meals = useMeals({ startDate: today, endDate: shiftDate(today, PLANNED_DAY_COUNT - 1) });

  useEffect(() => {
    if (isCatalogOffline || !recipes || !favouriteIds || !meals) return;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      const urls = listOfflineCoverPaths({ recipes, meals, favouriteIds, dietTags }).map((path) => apiUrl + path);
      void cacheImages(files, urls, controller.signal);
    }, START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [apiUrl, files, dietTags, recipes, isCatalogOffline, favouriteIds, meals]);
}
