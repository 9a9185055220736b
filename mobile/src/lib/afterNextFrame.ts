/** Resolves once a press has been drawn, so that slow work after it never delays the answer. */
export function afterNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
