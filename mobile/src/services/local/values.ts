import type { DeviceValues, Slot } from '../contracts/deviceValues';
import { createSignal } from '../support/signal';
import { coalesce } from '../support/turns';
import type { Vault } from './vault';

type Contents = Record<string, unknown>;

export interface ValueFile extends DeviceValues {
  /** Takes in what is stored, another tab's writes included, and writes what is still waiting. */
  settle(): Promise<void>;
}

/** Usable at once, and from memory alone for as long as `vault` rejects. */
export function createValueFile(
  vault: () => Promise<Vault>,
  file: 'values' | 'session',
): ValueFile {
  const changed = createSignal();
  const waiting = new Map<string, { value: unknown }>();
  let stored: Contents = {};

  function takeIn(contents: Contents): void {
    // A slot keeps its identity unless it really changed, so that screens do not redraw.
    const same = (key: string): boolean =>
      contents[key] === stored[key] ||
      JSON.stringify(contents[key]) === JSON.stringify(stored[key]);
    const differing = Object.keys({ ...stored, ...contents }).filter((key) => !same(key));
    if (differing.length === 0) return;
    stored = { ...stored, ...Object.fromEntries(differing.map((key) => [key, contents[key]])) };
    changed.emit();
  }

  const settle = coalesce(async () =>
    (await vault()).use(file, async (files) => {
      takeIn((await files.reread<Contents>(file)) ?? {});
      const batch = [...waiting];
      if (batch.length === 0) return;
      const next = { ...stored, ...Object.fromEntries(batch.map(([k, { value }]) => [k, value])) };
      await files.write(file, next);
      stored = next;
      for (const [key, change] of batch) if (waiting.get(key) === change) waiting.delete(key);
    }),
  );

  function put(key: string, value: unknown): Promise<void> {
    waiting.set(key, { value });
    changed.emit();
    return settle();
  }

  return {
    subscribe: changed.subscribe,
    get<T>({ key, empty }: Slot<T>) {
      const { value } = waiting.get(key) ?? { value: stored[key] };
      return value === undefined ? empty : (value as T);
    },
    set: (slot, value) => put(slot.key, value),
    clear: (slot) => put(slot.key, undefined),
    settle,
  };
}
