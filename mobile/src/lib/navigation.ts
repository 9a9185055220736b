import { router, type Href } from 'expo-router';

import { afterNextFrame } from './afterNextFrame';

/** For a large screen: the press shows first, then the screen is built. */
export function openScreen(href: Href): void {
  void afterNextFrame().then(() => router.navigate(href));
}

/** Back, or Home when the screen was opened directly and has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes whatever is stacked over the tabs. */
export function goHome(): void {
  router.dismissTo('/');
}
