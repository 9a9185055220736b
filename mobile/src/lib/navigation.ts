import { router } from 'expo-router';

/** Back, or Home when the screen was opened directly and has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes whatever is stacked over the tabs. */
export function goHome(): void {
  router.dismissTo('/');
}
