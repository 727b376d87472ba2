import { router } from 'expo-router';

/** A screen that was opened by a link has nothing beneath it, and returns to the first screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
