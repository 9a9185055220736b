import type { RecordPage, UrgeSession, WireRecord } from '@companion/core/model/records';
import { toInstant } from '@companion/core/model/time';

import { notSignedIn } from '../../utils/apiError';
import type { Clock } from '../../utils/clock';
import type { Member } from '../auth/signIn.service';
import type { UsageService } from '../usage/usage.service';
import type { RecordBody } from './records.dto';
import type { RecordKey, RecordRow, RecordsRepository, RecordWrite } from './records.repository';

const PAGE_SIZE = 1000;
const FIRST_CURSOR = '0';

/** Ids are the member's own: the same id under two accounts is two unrelated records. */
export class RecordsService {
  constructor(
    private readonly records: RecordsRepository,
    private readonly usage: UsageService,
    private readonly clock: Clock,
  ) {}

  put(member: Member, key: RecordKey, { updatedAt, ...fields }: RecordBody): Promise<WireRecord> {
    const chargeOn =
      key.type === 'urge-session' ? this.usage.dateCharged(member, fields as UrgeSession) : null;
    return this.write(member.id, {
      ...key,
      fields,
      updatedAt,
      now: toInstant(this.clock()),
      chargeOn,
    });
  }

  /** An unknown id gets a marker too, since its upload may still be on the way. */
  remove(userId: string, key: RecordKey): Promise<WireRecord> {
    const now = toInstant(this.clock());
    return this.write(userId, { ...key, fields: null, updatedAt: now, now, chargeOn: null });
  }

  async changesSince(userId: string, cursor: string | undefined): Promise<RecordPage> {
    const after = cursor || FIRST_CURSOR;
    const rows = await this.records.findAfter(userId, after, PAGE_SIZE + 1);
    const page = rows.slice(0, PAGE_SIZE);
    return {
      records: page.map(toWire),
      cursor: page.at(-1)?.sequence ?? after,
      hasMore: rows.length > PAGE_SIZE,
    };
  }

  async allLive(userId: string): Promise<WireRecord[]> {
    return (await this.records.findLive(userId)).map(toWire);
  }

  private async write(userId: string, write: RecordWrite): Promise<WireRecord> {
    const held =
      (await this.records.write(userId, write)) ?? (await this.records.find(userId, write));
    if (!held) throw notSignedIn();
    return toWire(held);
  }
}

function toWire({ type, id, updatedAt, fields }: RecordRow): WireRecord {
  return {
    type,
    id,
    updatedAt: updatedAt.toISOString(),
    ...(fields ?? { deleted: true }),
  } as WireRecord;
}
