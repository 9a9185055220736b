import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Logs go to standard error, which leaves standard output for the address and sign-in codes. */
export function createLogger(
  level: string,
  destination: DestinationStream = process.stderr,
): Logger {
  return pino({ level, base: undefined }, destination);
}

/** What is safe to log of an error. Its message is not: it can quote a member's text or address. */
export function describeError(error: unknown): { name: string; code?: string; at?: string[] } {
  const { name, code, stack, message } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack?.replace(message ?? '', '').match(/(?<=^ {4}at ).+/gm);
  return { name: name ?? typeof error, code, at: frames?.slice(0, 8) };
}
