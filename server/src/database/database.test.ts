import { setImmediate } from 'node:timers/promises';

import { atOnce } from '../testing/apiClient';
import { serverForSuite } from '../testing/testServer';

const server = serverForSuite();

test('one transaction’s rollback never takes another’s write with it', async () => {
  const { database } = server.context;
  await database.query('CREATE TABLE marks (n integer)');
  await atOnce(60, async (n) => {
    const mark = () => database.query('INSERT INTO marks VALUES ($1)', [n]);
    if (n % 3 === 0) return mark();
    const work = database.transaction(async () => {
      await database.transaction(mark);
      await setImmediate();
      if (n % 3 === 2) await database.query('SELECT 1 / 0');
    });
    return n % 3 === 2 ? expect(work).rejects.toThrow('division by zero') : work;
  });
  const rows = await database.query('SELECT n FROM marks ORDER BY n');
  expect(rows.map(({ n }) => n)).toEqual([...Array(60).keys()].filter((n) => n % 3 !== 2));
});

test('a statement that failed once can run again', async () => {
  const divide = (by) => server.context.database.query('SELECT 6 / $1::integer AS n', [by]);
  await expect(divide(0)).rejects.toThrow('division by zero');
  expect(await divide(2)).toEqual([{ n: 3 }]);
});
