import { StartupError } from '../utils/startupError';

export type Environment = Readonly<Record<string, string | undefined>>;

/** Reads settings by name. A blank one is unset, and a bad one stops the start with its name. */
export class Settings {
  constructor(private readonly environment: Environment) {}

  text(name: string): string | undefined {
    return this.environment[name]?.trim() || undefined;
  }

  list(name: string): string[] {
    return [...new Set(this.text(name)?.match(/[^\s,]+/g))];
  }

  /** Settings that only work together: all of them, or undefined if none is set. */
  group<Name extends string>(...names: Name[]): Record<Name, string> | undefined {
    const missing = names.filter((name) => this.text(name) === undefined);
    const given = names.find((name) => !missing.includes(name));
    if (given === undefined) return undefined;
    if (missing.length > 0) {
      throw new StartupError(
        `${given} also needs ${new Intl.ListFormat('en-GB').format(missing)}.`,
      );
    }
    return Object.fromEntries(names.map((name) => [name, this.text(name)])) as Record<Name, string>;
  }

  integer(name: string, fallback: number, min: number, max: number): number {
    const text = this.text(name);
    if (text === undefined) return fallback;
    if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
    throw new StartupError(`${name} must be a whole number from ${min} to ${max}.`);
  }

  url(name: string, schemes: readonly string[]): string | undefined {
    const text = this.text(name);
    if (text === undefined) return undefined;
    if (URL.canParse(text) && schemes.includes(new URL(text).protocol.slice(0, -1))) return text;
    const starts = schemes
      .map((scheme) => (scheme === 'mailto' ? 'mailto:' : `${scheme}://`))
      .join(' or ');
    throw new StartupError(`${name} must be an address that starts with ${starts}.`);
  }

  choice<T extends string>(name: string, choices: readonly T[]): T | undefined {
    const text = this.text(name)?.toLowerCase();
    const chosen = choices.find((choice) => choice === text);
    if (text === undefined || chosen !== undefined) return chosen;
    throw new StartupError(`${name} must be one of ${choices.join(', ')}.`);
  }
}
