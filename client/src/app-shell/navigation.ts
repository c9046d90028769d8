import { router } from 'expo-router';

/** Falls back to the feed on a screen that was opened by a link. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
