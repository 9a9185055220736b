export type Lock = <T>(name: string, work: () => Promise<T>) => Promise<T>;

/** For a failure that changes nothing and is tried again later. */
export function ignore(): void {}

/** Runs the work under each name one at a time, in order, within this process. */
export function createLock(): Lock {
  const tails = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    tails.set(name, result.catch(ignore));
    return result;
  };
}

/** Every call made while `work` runs shares the one run that follows it. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  return () => {
    if (next) return next;
    next = running.then(() => {
      next = null;
      return work();
    });
    running = next.catch(ignore);
    return next;
  };
}
