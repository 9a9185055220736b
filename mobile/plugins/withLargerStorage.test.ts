const withLargerStorage = require('./withLargerStorage');

test('raises Android’s storage limit once, however often the project is generated', async () => {
  const config = withLargerStorage({ name: 'Companion', slug: 'companion' });
  const apply = async (modResults) =>
    (await config.mods.android.gradleProperties({ ...config, modResults, modRequest: {} }))
      .modResults;

  expect(await apply(await apply([]))).toEqual([
    { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' },
  ]);
});
