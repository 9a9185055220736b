import { randomUUID } from 'node:crypto';

import type { RecordType, WireRecord } from '@companion/core/model/records';
import { FULL_REFLECTION, FULL_SESSION } from '@companion/core/model/testing/samples';

import type { RecordBody } from '../modules/records/records.dto';
import type { ApiClient } from './apiClient';

const at = '2027-01-06T02:00:00.000Z';
const stamp = { localDate: '2027-01-06', localHour: 2, updatedAt: at };

/** A valid body for each type, with every field filled. */
export const SAMPLES: { [T in RecordType]: Required<RecordBody<T>> } = {
  'urge-session': { ...FULL_SESSION, updatedAt: at },
  reflection: { ...FULL_REFLECTION, updatedAt: at },
  'lesson-progress': { ...stamp, lessonId: 'what-an-urge-is', completedAt: at },
  'plan-item': { kind: 'person', text: 'Sam', phone: '07700 900123', createdAt: at, updatedAt: at },
  preferences: {
    hideStreak: true,
    favouriteActivities: ['walk'],
    hiddenActivities: [],
    breathSec: 10,
    updatedAt: at,
  },
};

export function newRecordPath(type: RecordType = 'reflection'): string {
  return `/records/${type}/${randomUUID()}`;
}

export async function pullAll(
  member: ApiClient,
  from = '',
): Promise<{ records: WireRecord[]; cursor: string }> {
  const { data } = await member.get(`/records?cursor=${from}`);
  if (!data.hasMore) return data;
  const rest = await pullAll(member, data.cursor);
  return { records: [...data.records, ...rest.records], cursor: rest.cursor };
}
