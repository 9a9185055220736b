import { describeError, type Logger } from '../config/logger';

/** Runs a chore on a timer, one run at a time. The function returned stops it and waits for it. */
export function repeat(
  everyMs: number,
  chore: () => Promise<void>,
  logger: Logger,
): () => Promise<void> {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= chore()
      .catch((error: unknown) => logger.warn({ error: describeError(error) }, 'A chore failed'))
      .finally(() => (running = undefined));
  }, everyMs).unref();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
