import { useCatalogIngredients, useCatalogPrograms, useCatalogRecipes } from '@/api/catalog';
import { useFeedbackRetries } from '@/features/feedback/use-feedback-retries';
import { usePhotoUploads } from '@/features/photos/use-photo-uploads';
import { useCoverDownloads } from '@/features/recipes/use-cover-downloads';
import { useReminderNotifications } from '@/features/reminders/use-reminder-notifications';
import { useRestAlert } from '@/features/rest-timer/use-rest-alert';

/** Runs what has to continue on every screen while a member is signed in. */
export function BackgroundTasks(): null {
  // The catalog is cached before it is first needed, which may be offline.
  useCatalogRecipes();
  useCatalogIngredients();
  useCatalogPrograms();
  useReminderNotifications();
  useCoverDownloads();
  usePhotoUploads();
  useRestAlert();
  useFeedbackRetries();
  return null;
}
