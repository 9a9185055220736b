import type { RecordFields, RecordType, WireRecord } from '@companion/core/model/records';
import { toInstant } from '@companion/core/model/time';
import { stampEdit, supersedes } from '@companion/core/rules/merge';

import type { SyncState } from '../../contracts/records';

export type Entry = WireRecord & { syncState: SyncState };

/**
 * A change is applied twice: to memory at once, and later to what is then stored, which another tab
 * may have moved on. So it is a function of the version that it finds.
 */
export type Change = (held: Entry | undefined) => Entry;

export function keyOf({ type, id }: { type: RecordType; id: string }): string {
  return `${type}/${id}`;
}

/** A record's own fields, less what says which record and version it is. */
export function fieldsOf(record: object): object {
  const { type, id, updatedAt, deleted, syncState, ...fields } = record as Partial<Entry>;
  return fields;
}

const NUL_OR_SURROGATES = /\0|[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** PostgreSQL refuses U+0000 and half an emoji, which a paste or a length limit can leave. */
function storable(_key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return value.replace(NUL_OR_SURROGATES, (found) => {
    if (found.length === 2) return found;
    return found === '\0' ? '' : '\ufffd';
  });
}

export function edit<T extends RecordType>(
  target: { type: T; id: string },
  fields: RecordFields[T],
  seen: Entry | undefined,
  now: number,
): Change {
  const clean = JSON.parse(JSON.stringify(fieldsOf(fields), storable));
  const entry: Entry = { ...clean, ...target, updatedAt: stampEdit(seen, now), syncState: 'local' };
  return (held) => {
    if (held?.deleted) return held;
    const updatedAt = stampEdit(held, Date.parse(entry.updatedAt));
    return updatedAt === entry.updatedAt ? entry : { ...entry, updatedAt };
  };
}

export function deletion(target: { type: RecordType; id: string }, now: number): Change {
  const marker: Entry = { ...target, updatedAt: toInstant(now), deleted: true, syncState: 'local' };
  return (held) => (held?.deleted ? held : marker);
}

/** `sent` is the version that this is the server's answer to, if it is one. */
export function arrival(record: WireRecord, sent?: Entry): Change {
  const entry: Entry = { ...record, syncState: 'synced' };
  return (held) => {
    if (!held) return entry;
    if (held.deleted) return entry.deleted && held.syncState === 'local' ? entry : held;
    // The answer may carry an earlier stamp than was sent, since the server clamps a fast clock.
    // An equal stamp is an answer too: the server would keep its own version if it were sent.
    const answered =
      held.syncState === 'local' && [sent?.updatedAt, entry.updatedAt].includes(held.updatedAt);
    return answered || supersedes(entry, held) ? entry : held;
  };
}
