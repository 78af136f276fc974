import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import manifest from '../../../package.json' with { type: 'json' };
import { backup } from './backup/backup';
import { restore, startEpoch } from './backup/restore';
import { readConfig, type Config } from './config';
import { startServer } from './server';
import { closeServices, openServices } from './services';

const HELP = `Usage: bonsai-records [command]

With no command, serves the API and the web app.

Commands:
  backup <folder>    Copy the embedded database and the photos into a new folder
  restore <folder>   Replace them with a backup; devices then send back what is newer
  new-epoch          Tell devices that the database was restored by other means
  --help, --version

Settings, as environment variables:
  PORT, HOST            Where it listens (8080, 127.0.0.1)
  DATA_DIR              The embedded database and the photos (./data)
  DATABASE_URL          PostgreSQL in place of the embedded database
  S3_URL                A bucket in place of the photo folder (https://key:secret@host/bucket)
  SMTP_URL, MAIL_FROM   Sends reset codes; without them, codes are printed here
  SIGNUP                open or closed (open)
  TRUST_PROXY           The address of the reverse proxy
  ALLOWED_ORIGINS       Other web origins that may call the API
  ACCOUNT_RECORDS_MB    What one account may hold in trees and records (1000)
  ACCOUNT_PHOTOS_MB     What it may hold in photos (50000)
  DISK_RESERVE_MB       Disk kept free for signing in and deleting (256)
  WEB_DIR               Another web build to serve`;

const EXIT_WITHIN_MS = 25_000;

async function serve(config: Config): Promise<void> {
  const server = await startServer(config);
  function stop(): Promise<void> {
    // A database, bucket or mail server that hangs must not keep the process. An exit loses nothing.
    setTimeout(() => process.exit(1), EXIT_WITHIN_MS).unref();
    return server.close();
  }
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => void (closing ??= stop()));
  }
  console.log(`Bonsai Records is at ${server.url}`);
}

async function newEpoch(config: Config): Promise<void> {
  const services = await openServices(config, { now: Date.now, log: console.log });
  await startEpoch(services.database).finally(() => closeServices(services));
  console.log('Devices will send back what the server lacks.');
}

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(manifest.version);
  const config = readConfig(process.env);
  const [command, ...folders] = positionals;
  const folder = folders.length === 1 && resolve(...folders);
  if (command === undefined) return serve(config);
  if (command === 'new-epoch' && folders.length === 0) return newEpoch(config);
  if (command === 'backup' && folder) {
    await backup(config, folder);
    return console.log(`Backed up to ${folder}`);
  }
  if (command === 'restore' && folder) {
    const kept = await restore(config, folder);
    return console.log(`Restored ${folder}${kept ? `. The replaced database is in ${kept}` : ''}`);
  }
  throw new Error(`"${positionals.join(' ')}" is not a whole command.\n\n${HELP}`);
}

run().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
