import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as v from 'valibot';

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  webDir: string;
  databaseUrl: string | undefined;
  s3Url: string | undefined;
  mail: { url: string; from: string } | undefined;
  signUpOpen: boolean;
  trustedProxies: string[];
  allowedOrigins: string[];
  rowQuotaBytes: number;
  photoQuotaBytes: number;
  diskReserveBytes: number;
}

function urlOf(protocols: string[], example: string, accepts = (_: URL) => true) {
  const isRight = (text: string): boolean =>
    URL.canParse(text) && protocols.includes(new URL(text).protocol) && accepts(new URL(text));
  return v.optional(v.pipe(v.string(), v.check(isRight, `must look like ${example}`)));
}

function isNetwork(text: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  return isIP(address) > 0 && Number(bits) <= (isIP(address) === 4 ? 32 : 128);
}

const isOrigin = (text: string): boolean =>
  URL.canParse(text) && /^https?:\/\/[^/*]+\/?$/i.test(text);

const list = v.pipe(
  v.optional(v.string(), ''),
  v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
);

function megabytes(byDefault: number) {
  const message = 'must be a whole number of megabytes, from 1 to 999999999';
  const toBytes = (text: string): number => Number(text) * 1e6;
  const given = v.pipe(v.string(), v.regex(/^[1-9]\d{0,8}$/, message), v.transform(toBytes));
  return v.optional(given, String(byDefault));
}

const NOT_A_PORT = 'must be a whole number from 0 to 65535';

const settings = v.object({
  PORT: v.optional(
    v.pipe(v.string(), v.digits(NOT_A_PORT), v.transform(Number), v.maxValue(65_535, NOT_A_PORT)),
    '8080',
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  DATA_DIR: v.optional(v.string(), 'data'),
  WEB_DIR: v.optional(v.string(), fileURLToPath(new URL('../../mobile/dist', import.meta.url))),
  DATABASE_URL: urlOf(['postgres:', 'postgresql:'], 'postgres://user:password@host/database'),
  S3_URL: urlOf(['http:', 'https:'], 'https://key:secret@host/bucket', (url) =>
    Boolean(url.username && url.password),
  ),
  SMTP_URL: urlOf(['smtp:', 'smtps:'], 'smtps://user:password@host', (url) => url.host !== ''),
  MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@', 'must hold an e-mail address'))),
  SIGNUP: v.optional(v.picklist(['open', 'closed'], 'must be open or closed'), 'open'),
  TRUST_PROXY: v.pipe(
    list,
    v.everyItem(isNetwork, 'must list IP addresses or networks, such as 127.0.0.1,10.0.0.0/8'),
  ),
  ACCOUNT_RECORDS_MB: megabytes(1000),
  ACCOUNT_PHOTOS_MB: megabytes(50_000),
  DISK_RESERVE_MB: megabytes(256),
  ALLOWED_ORIGINS: v.pipe(
    list,
    v.everyItem(isOrigin, 'must list origins, such as https://app.example.com'),
  ),
});

/** An empty variable counts as unset. A message never repeats a value, which may hold a password. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = v.safeParse(settings, given);
  if (!result.success) {
    throw new Error(`${v.getDotPath(result.issues[0])} ${result.issues[0].message}`);
  }
  const { SMTP_URL, MAIL_FROM, ...rest } = result.output;
  if (SMTP_URL && !MAIL_FROM) throw new Error('MAIL_FROM must be set along with SMTP_URL');
  return {
    port: rest.PORT,
    host: rest.HOST,
    dataDir: resolve(rest.DATA_DIR),
    webDir: resolve(rest.WEB_DIR),
    databaseUrl: rest.DATABASE_URL,
    s3Url: rest.S3_URL,
    mail: SMTP_URL && MAIL_FROM ? { url: SMTP_URL, from: MAIL_FROM } : undefined,
    signUpOpen: rest.SIGNUP === 'open',
    trustedProxies: rest.TRUST_PROXY,
    allowedOrigins: rest.ALLOWED_ORIGINS.map((text) => new URL(text).origin),
    rowQuotaBytes: rest.ACCOUNT_RECORDS_MB,
    photoQuotaBytes: rest.ACCOUNT_PHOTOS_MB,
    diskReserveBytes: rest.DISK_RESERVE_MB,
  };
}

/** Runs a step of the start, and names the setting behind it if it fails. */
export async function usingSetting<Result>(
  name: string,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`${name} cannot be used: ${message || code}`, { cause });
  }
}
