import fc from 'fast-check';

import { RECORD_TYPES } from '@companion/core/model/records';
import { toInstant } from '@companion/core/model/time';
import { stampEdit, supersedes } from '@companion/core/rules/merge';

import { atOnce, tally } from '../../testing/apiClient';
import { newRecordPath, pullAll, SAMPLES } from '../../testing/sampleRecords';
import { serverForSuite } from '../../testing/testServer';

const server = serverForSuite();
const { reflection } = SAMPLES;
let member;
beforeEach(async () => {
  member = await server.signIn();
});

describe('fields', () => {
  test.each(RECORD_TYPES)('a %s comes back as sent, less what is not its own', async (type) => {
    const path = newRecordPath(type);
    const { data } = await member.put(path, {
      ...SAMPLES[type],
      id: 'x',
      userId: 'y',
      syncState: 'local',
      deleted: true,
    });
    expect(data).toEqual({ ...SAMPLES[type], type, id: path.split('/').pop() });
    expect((await pullAll(member)).records).toEqual([data]);
  });

  test('nullable fields may be left out, and optional ones may be null', async () => {
    const { intensityAfter, outcome, endedAt, ...begun } = SAMPLES['urge-session'];
    const { data } = await member.put(newRecordPath('urge-session'), {
      ...begun,
      checkIns: null,
      toolId: 'their_tool',
    });
    expect(data).toMatchObject({ intensityAfter: null, outcome: null, endedAt: null });
    expect(data).not.toHaveProperty('checkIns');
  });

  test.each([
    '2027-01-06T07:30:00+05:30',
    '2027-01-05T21:00:00.000000-0500',
    '2027-01-06T03:00+01',
    '2027-01-06T02:00Z',
  ])('%s is understood', async (createdAt) => {
    const { data } = await member.put(newRecordPath(), { ...reflection, createdAt });
    expect(data.createdAt).toBe('2027-01-06T02:00:00.000Z');
  });

  test('any words come back unchanged, even an emoji cut in half', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 900 }), async (typed) => {
        const thoughts = `${typed.replaceAll('\0', '')}\ud83c`;
        expect((await member.put(newRecordPath(), { ...reflection, thoughts })).data.thoughts).toBe(
          thoughts,
        );
      }),
      { numRuns: 40 },
    ));

  test.each(
    [
      ['urge-session', 'intensityBefore', 11],
      ['urge-session', 'intensityAfter', '3'],
      ['urge-session', 'durationSec', 1.5],
      ['urge-session', 'outcome', 'won'],
      ['urge-session', 'startedAt', '2027-02-30T00:00:00Z'],
      ['urge-session', 'endedAt', '2027-01-06T02:00:00'],
      ['urge-session', 'checkIns', [[]]],
      ['urge-session', 'checkIns', [{ atSec: 1, intensity: -1 }], 'checkIns.0.intensity'],
      ['reflection', 'trigger', '🌊'.repeat(101)],
      ['reflection', 'helped', 'a\0b'],
      ['reflection', 'feelings', [1]],
      ['reflection', 'sessionId', 'one'],
      ['reflection', 'updatedAt', undefined],
      ['reflection', 'localDate', '2027-02-29'],
      ['lesson-progress', 'lessonId', ''],
      ['plan-item', 'kind', 'rule'],
      ['preferences', 'breathSec', 2],
    ].map(([type, key, value, field = key]) => ({ type, key, value, field })),
  )('a $type with a bad $field is refused by name', async ({ type, key, value, field }) => {
    const answer = await member.put(newRecordPath(type), { ...SAMPLES[type], [key]: value });
    expect(answer).toMatchObject({ status: 400, error: { code: 'invalid_input', field } });
    expect((await pullAll(member)).records).toEqual([]);
  });

  test('a bad type, id or cursor is named', async () => {
    expect((await member.delete(newRecordPath('users'))).error.field).toBe('type');
    expect((await member.delete('/records/reflection/1')).error.field).toBe('id');
    expect((await member.get('/records?cursor=-1')).error.field).toBe('cursor');
  });
});

describe('merging', () => {
  test('the server keeps the version that core’s rule would', () => {
    const steps = fc.array(fc.option(fc.nat(5), { freq: 8 }), { minLength: 1, maxLength: 6 });
    return fc.assert(
      fc.asyncProperty(steps, async (stamps) => {
        const path = newRecordPath();
        let held;
        for (const [index, stamp] of stamps.entries()) {
          const incoming =
            stamp === null
              ? { deleted: true }
              : { thoughts: `Edit ${index}`, updatedAt: toInstant(stamp) };
          const { data } = await (incoming.deleted
            ? member.delete(path)
            : member.put(path, { ...reflection, ...incoming }));
          if (!held || supersedes(incoming, held)) held = incoming;
          expect(data).toMatchObject(held);
        }
      }),
      { numRuns: 40 },
    );
  });

  test('a stamp from the future cannot lock a record, even within one millisecond', async () => {
    const path = newRecordPath();
    let held = (await member.put(path, { ...reflection, updatedAt: '2099-01-01T00:00:00Z' })).data;
    expect(held.updatedAt).toBe(toInstant(server.clock.now));
    for (const thoughts of ['Second', 'Third']) {
      held = (await member.put(path, { ...reflection, thoughts, updatedAt: stampEdit(held, 0) }))
        .data;
      expect(held.thoughts).toBe(thoughts);
    }
  });

  test('deletion erases the words and beats a later edit', async () => {
    const path = newRecordPath();
    await member.put(path, reflection);
    const { data: marker } = await member.delete(path);
    expect(Object.keys(marker).sort()).toEqual(['deleted', 'id', 'type', 'updatedAt']);
    expect(
      (await member.put(path, { ...reflection, updatedAt: '2099-01-01T00:00:00Z' })).data,
    ).toEqual(marker);
    const stored = await server.context.database.query('SELECT fields FROM records WHERE id = $1', [
      marker.id,
    ]);
    expect(stored).toEqual([{ fields: null }]);
  });

  test('of edits that arrive together, the latest stays', async () => {
    const path = newRecordPath();
    await atOnce(30, (index) =>
      member.put(path, { ...reflection, updatedAt: toInstant((index * 7) % 30) }),
    );
    expect((await pullAll(member)).records).toMatchObject([{ updatedAt: toInstant(29) }]);
  });
});

test('knowing a record’s id gives another member no hold on it', async () => {
  const path = newRecordPath();
  const { data: mine } = await member.put(path, reflection);
  const other = await server.signIn();
  const stale = {
    ...reflection,
    thoughts: 'Theirs',
    userId: member.user.id,
    updatedAt: toInstant(0),
  };
  expect((await pullAll(other)).records).toEqual([]);
  expect((await other.put(path, stale)).data.thoughts).toBe('Theirs');
  await other.put(path, { ...stale, updatedAt: '2099-01-01T00:00:00Z' });
  await other.delete(path);
  expect((await pullAll(member)).records).toEqual([mine]);
});

describe('the change feed', () => {
  test('a cursor gives only what changed since, deletions included', async () => {
    const [kept, deleted] = [newRecordPath(), newRecordPath()];
    for (const path of [kept, deleted]) await member.put(path, reflection);
    const { cursor } = await pullAll(member);
    await member.put(kept, reflection);
    expect(await pullAll(member, cursor)).toEqual({ records: [], cursor, hasMore: false });
    const { data: marker } = await member.delete(deleted);
    expect((await pullAll(member, cursor)).records).toEqual([marker]);
  });

  test('a cursor from before a restore from backup still gets later writes', async () => {
    await atOnce(3, () => member.put(newRecordPath(), reflection));
    const { cursor } = await pullAll(member);
    for (const table of ['records', 'record_sequences']) {
      await server.context.database.query(`DELETE FROM ${table} WHERE user_id = $1`, [
        member.user.id,
      ]);
    }
    server.clock.advance(1000);
    const { data } = await member.put(newRecordPath(), reflection);
    expect((await pullAll(member, cursor)).records).toEqual([data]);
  });

  test('a reader that follows many writers misses nothing, and pages hold a thousand', async () => {
    let writing = true;
    const writes = atOnce(10, async () => {
      const answers = [];
      while (answers.length < 101) answers.push(await member.put(newRecordPath(), reflection));
      return answers;
    }).finally(() => (writing = false));
    const seen = [];
    for (let cursor = '', last = false; !last;) {
      last = !writing;
      const page = await pullAll(member, cursor);
      seen.push(...page.records.map(({ id }) => id));
      cursor = page.cursor;
    }
    const answers = (await writes).flat();
    expect(tally(answers)).toEqual({ ok: 1010 });
    expect(seen.sort()).toEqual(answers.map(({ data }) => data.id).sort());
    const { data } = await member.get('/records');
    expect([data.records.length, data.hasMore]).toEqual([1000, true]);
    expect((await pullAll(member, data.cursor)).records).toHaveLength(10);
  });
});
