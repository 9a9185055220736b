import type { Lineage } from '@companion/core/model/lineage';
import type { RecordPage, WireRecord } from '@companion/core/model/records';

import { failedWith, type Api } from '../contracts/api';
import { fieldsOf, keyOf, type Entry } from '../local/records/changes';
import type { DeviceRecords } from '../local/records/recordStore';
import type { Transport } from '../remote/transport';
import { ignore } from '../support/turns';

/** After this many server errors in one round the fault is the server's, not a record's. */
const ERRORS_PER_ROUND = 3;
const ANSWERS_PER_WRITE = 50;

export interface RecordSync {
  push(): Promise<void>;
  pull(): Promise<void>;
  /** Leaves only what the server does not have. Unless the server answers, nothing goes. */
  dropSynced(): Promise<void>;
  /** Lets refused records be offered again. */
  forgetRefusals(): void;
}

/** The server has the records whether or not this device can store them, so a full one still syncs. */
export function createRecordSync(
  records: DeviceRecords,
  api: Api,
  transport: Transport,
): RecordSync {
  let restored = false;
  const refused = new Set<string>();
  const serverErrors = new Map<string, number>();
  const versionOf = (entry: Entry): string => `${keyOf(entry)} ${entry.updatedAt} ${entry.deleted}`;
  const errorsOf = (entry: Entry): number => serverErrors.get(keyOf(entry)) ?? 0;
  const store = (): Promise<void> => records.settle().catch(ignore);

  async function noticeRestore(): Promise<void> {
    // Without a token, since it is also asked once the sign-in has been refused.
    const { lineage } = await transport<Lineage>({ method: 'GET', path: '/lineage' });
    if (await records.followLineage(lineage)) restored = true;
  }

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
    const from = records.cursor();
    const fetched: WireRecord[] = [];
    let cursor = from;
    try {
      for (let hasMore = true; hasMore;) {
        const query = cursor === null ? '' : `?cursor=${encodeURIComponent(cursor)}`;
        const page: RecordPage = await api.call('GET', `/records${query}`);
        fetched.push(...page.records);
        ({ cursor, hasMore } = page);
      }
    } catch (error) {
      if (failedWith(error, 'invalid_input')) cursor = null;
      throw error;
    } finally {
      // Stored once at the end: each page touches every bucket, so a write a page would be quadratic.
      await records.acceptPull(from, fetched, cursor);
    }
  }

  const push = (): Promise<void> => store().then(pushAll).finally(store);

  return {
    push,
    async pull() {
      await noticeRestore().catch(ignore);
      await pullAll();
      // After the pull, so that only what the server turned out to lack is sent.
      if (restored) await push();
      restored = false;
    },
    dropSynced: () => noticeRestore().then(() => records.dropSynced(), ignore),
    forgetRefusals: () => refused.clear(),
  };
}
