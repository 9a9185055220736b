import { router, type Href } from 'expo-router';

import { afterNextFrame } from './afterNextFrame';

// Each of these lets the press be drawn first: changing screens takes longer than a frame.

export function openScreen(href: Href): void {
  void afterNextFrame().then(() => router.navigate(href));
}

/** Back, or Home when the screen was opened directly and has nothing behind it. */
export function goBack(): void {
  void afterNextFrame().then(() => (router.canGoBack() ? router.back() : router.replace('/')));
}

/** Closes whatever is stacked over the tabs. */
export function goHome(): void {
  void afterNextFrame().then(() => router.dismissTo('/'));
}
