import { chmodSync, existsSync, statSync, writeFileSync } from 'node:fs';

const GROUP_AND_OTHERS = 0o077;

/** Closes a file or folder, if it is there, to every other user of the machine. */
export function makePrivate(path: string): void {
  const mode = statSync(path, { throwIfNoEntry: false })?.mode ?? 0;
  if (mode & GROUP_AND_OTHERS) chmodSync(path, mode & 0o700);
}

/** Called before SQLite opens the file, because SQLite gives its journals the mode of the database. */
export function makeDatabasePrivate(path: string): void {
  // Closing a database that SQLite has open in this process would drop SQLite's locks on it.
  if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: 0o600 });
  for (const suffix of ['', '-wal', '-shm']) makePrivate(path + suffix);
}
