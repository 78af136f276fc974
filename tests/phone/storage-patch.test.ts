import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { APP } from '../../scripts/web-build';

const SOURCE = join(
  APP,
  'node_modules/@react-native-async-storage/async-storage',
  'android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
);

test('Android’s storage reports a database that will not open, and does not delete it', async () => {
  const opening = /boolean ensureDatabase\(\) \{.*?\n {2}\}/s.exec(await readFile(SOURCE, 'utf8'));
  expect(opening?.[0]).toContain('getWritableDatabase()');
  expect(opening?.[0]).not.toMatch(/deleteDatabase\(|throw last/);
});
