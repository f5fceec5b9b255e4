// The desktop KeyValueStore on the browser's own IndexedDB.
import { build } from 'esbuild';
import { expect, test } from './fixtures';

test('reads of one task share a transaction, and each sees exactly the writes that precede it', async ({ page }) => {
  const { outputFiles } = await build({
    entryPoints: [require.resolve('../../src/services/storage/keyValueStore.web.ts')],
    globalName: 'storeModule',
    bundle: true,
    write: false,
  });
  await page.goto('/favicon.png');
  await page.addScriptTag({ content: outputFiles[0].text });
  const result = await page.evaluate(async () => {
    const store = storeModule.createKeyValueStore();
    await store.writeEntries([['key', 'first']]);
    const modes = [];
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (name, mode) {
      modes.push(mode);
      return transaction.call(this, name, mode);
    };
    const readBoth = () => Promise.all([store.getItem('key'), store.getEntries('k')]);
    const [before, , after] = await Promise.all([readBoth(), store.writeEntries([['key', 'second']]), readBoth()]);
    return { before, after, later: await store.getItem('key'), modes };
  });
  expect(result).toEqual({
    before: ['first', [['key', 'first']]],
    after: ['second', [['key', 'second']]],
    later: 'second',
    modes: ['readonly', 'readwrite', 'readonly', 'readonly'],
  });
});
