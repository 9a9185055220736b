import { RECORD_TYPES, type WireRecord } from '@companion/core/model/records';
import { toInstant } from '@companion/core/model/time';
import { supersedes } from '@companion/core/rules/merge';

import type { Member } from '../contracts/auth';
import type { ExportFile } from '../contracts/export';

const PARTIAL_NOTE =
  'The server was out of reach, so this file holds only what was on the device. Coach messages and community activity are left out. Export again with a signal to get everything.';

function withUnsynced(stored: WireRecord[], unsynced: WireRecord[]): WireRecord[] {
  const keyOf = ({ type, id }: WireRecord): string => `${type}/${id}`;
  const merged = new Map<string, WireRecord>(
    stored.map((record) => [keyOf(record), { ...record, syncState: 'synced' }]),
  );
  for (const record of unsynced) {
    const held = merged.get(keyOf(record));
    if (!held || supersedes(record, held)) merged.set(keyOf(record), record);
  }
  return [...merged.values()].filter((record) => !record.deleted);
}

async function fromDevice({ account, records }: Member, now: number): Promise<object> {
  await records.loadAll();
  return {
    note: PARTIAL_NOTE,
    version: 1,
    exportedAt: toInstant(now),
    ...account.get(),
    records: RECORD_TYPES.flatMap((type): readonly WireRecord[] => records.listAll(type)),
  };
}

/** The server's export with this device's unsynced changes laid over it. */
export async function gatherExport(member: Member, now: number): Promise<ExportFile> {
  // Read first: a change that syncs meanwhile is then in one or the other, never in neither.
  const unsynced = await member.unsyncedRecords();
  const stored = await member.api
    .call<{ records: WireRecord[] }>('GET', '/account/export')
    .catch(() => null);
  const complete = stored !== null;
  const contents = stored
    ? { ...stored, records: withUnsynced(stored.records, unsynced) }
    : await fromDevice(member, now);
  return {
    name: `companion-${toInstant(now).slice(0, 10)}${complete ? '' : '-partial'}.json`,
    json: JSON.stringify({ complete, ...contents }, null, 2),
    complete,
  };
}
