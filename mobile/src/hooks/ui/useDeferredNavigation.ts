import { router, type Href } from 'expo-router';
import { useRef } from 'react';

/** Opens a screen just after the next frame, so that the press is drawn before the screen is built. */
export function useDeferredNavigation(href: Href): () => void {
  const waiting = useRef(false);
  return () => {
    if (waiting.current) return;
    waiting.current = true;
    requestAnimationFrame(() =>
      setTimeout(() => {
        waiting.current = false;
        router.navigate(href);
      }),
    );
  };
}
