import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';

const SOURCE = new URL(
  '../../apps/mobile/node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
  import.meta.url,
);

test('Android’s storage reports a database that will not open, and does not delete it', async () => {
  const opening = /boolean ensureDatabase\(\) \{.*?\n {2}\}/s.exec(await readFile(SOURCE, 'utf8'));
  expect(opening?.[0]).toContain('getWritableDatabase()');
  expect(opening?.[0]).not.toMatch(/deleteDatabase\(|throw last/);
});
