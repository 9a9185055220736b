/** Builds a value on first use, so that importing the screen costs the app nothing at start. */
export function lazy<T>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}
