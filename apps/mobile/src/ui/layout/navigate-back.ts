import { router, type Href } from 'expo-router';

/** Returns to the previous screen, or to `parentHref` after a deep link or a reload. */
export function navigateBack(parentHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}
