import type { RecordPage, WireRecord } from '@companion/core/model/records';

import { failedWith, type Api } from '../contracts/api';
import { fieldsOf, keyOf, type Entry } from '../local/records/changes';
import type { DeviceRecords } from '../local/records/recordStore';
import { ignore } from '../support/turns';

/** After this many server errors in one round the fault is the server's, not a record's. */
const ERRORS_PER_ROUND = 3;
const ANSWERS_PER_WRITE = 50;

export interface RecordSync {
  push(): Promise<void>;
  pull(): Promise<void>;
  /** Lets refused records be offered again. */
  forgetRefusals(): void;
}

/** The server has the records whether or not this device can store them, so a full one still syncs. */
export function createRecordSync(records: DeviceRecords, api: Api): RecordSync {
  const refused = new Set<string>();
  const serverErrors = new Map<string, number>();
  const versionOf = (entry: Entry): string => `${keyOf(entry)} ${entry.updatedAt} ${entry.deleted}`;
  const errorsOf = (entry: Entry): number => serverErrors.get(keyOf(entry)) ?? 0;
  const store = (): Promise<void> => records.settle().catch(ignore);

  function send(entry: Entry): Promise<WireRecord> {
    const path = `/records/${entry.type}/${encodeURIComponent(entry.id)}`;
    return entry.deleted
      ? api.call('DELETE', path)
      : api.call('PUT', path, { ...fieldsOf(entry), updatedAt: entry.updatedAt });
  }

  async function pushAll(): Promise<void> {
    const errors: unknown[] = [];
    // Records that met an error go last, so that they never hold up the others.
    const queue = (await records.unsynced()).sort((a, b) => errorsOf(a) - errorsOf(b));
    for (const [index, key] of queue.map(keyOf).entries()) {
      // Looked up afresh: words deleted while they waited must not leave the device.
      const entry = records.entry(key);
      if (entry?.syncState !== 'local' || refused.has(versionOf(entry))) continue;
      try {
        records.acceptAnswer(entry, await send(entry));
      } catch (error) {
        if (failedWith(error, 'offline', 'rate_limited', 'unauthorized')) throw error;
        if (failedWith(error, 'invalid_input', 'too_large', 'forbidden', 'conflict', 'not_found')) {
          refused.add(versionOf(entry));
        } else {
          serverErrors.set(key, errorsOf(entry) + 1);
          if (errors.push(error) === ERRORS_PER_ROUND) break;
        }
      }
      if ((index + 1) % ANSWERS_PER_WRITE === 0) await store();
    }
    if (errors.length > 0) throw errors[0];
  }

  async function pullAll(): Promise<void> {
    for (let hasMore = true; hasMore;) {
      const cursor = records.cursor();
      const query = cursor === null ? '' : `?cursor=${encodeURIComponent(cursor)}`;
      try {
        const page = await api.call<RecordPage>('GET', `/records${query}`);
        records.acceptPage(cursor, page);
        hasMore = page.hasMore;
      } catch (error) {
        if (cursor !== null && failedWith(error, 'invalid_input')) records.moveCursor(cursor, null);
        throw error;
      }
    }
  }

  return {
    push: () => store().then(pushAll).finally(store),
    // Written once at the end: each page touches every bucket, so a write a page would be quadratic.
    pull: () => pullAll().finally(store),
    forgetRefusals: () => refused.clear(),
  };
}
