import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Refusal, TABLES } from '@bonsai/domain';
import { onTestFinished } from 'vitest';

export type Values = Record<string, unknown>;
type Page = Record<string, Values[]>;
interface SentWrite {
  table: string;
  id?: string;
  row?: Values;
  set?: Values;
}

/** How a server of another release differs from this one. Each function changes what it is given. */
export interface Differences {
  /** It may throw a `Refusal`. */
  writes?(writes: SentWrite[]): void;
  page?(page: Page): void;
}

/** The real server, behind a proxy that makes it act as another release. */
export async function actingAs(server: string, differences: Differences) {
  const release = { url: '', differences };
  const proxy = createServer(async (request, response) => {
    const { method = 'GET', url = '', headers } = request;
    const answer = (status: number, body: unknown) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    const sent = method === 'POST' ? JSON.parse(await text(request)) : undefined;
    try {
      if (url === '/batch') release.differences.writes?.(sent.writes);
    } catch (error) {
      const { status, field, message } = error as Refusal;
      return answer(status, { field, message });
    }
    const reply = await fetch(server + url, {
      method,
      headers: { authorization: headers.authorization ?? '', 'content-type': 'application/json' },
      ...(sent && { body: JSON.stringify(sent) }),
    });
    const body = await reply.json();
    if (reply.ok && url.startsWith('/sync')) release.differences.page?.(body as Page);
    return answer(reply.status, body);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close().closeAllConnections());
  release.url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return release;
}

/** A later release, which keeps `extras` by row id: two more fields, a work type, and a table. */
export function newerServer(extras: Map<unknown, Values>): Differences {
  return {
    writes(writes) {
      for (const { id, row, set } of writes) {
        const values = row ?? set ?? {};
        const own = { ...extras.get(id ?? values.id) };
        if (!('dueOn' in values) && 'status' in values) own.status = values.status;
        if ('weather' in values) own.weather = values.weather;
        if (values.type === 'airLayer') own.type = values.type;
        for (const name of Object.keys(own)) Reflect.deleteProperty(values, name);
        if (row && own.type) row.type = 'note';
        extras.set(id ?? values.id, own);
      }
    },
    page(page) {
      for (const table of TABLES) {
        for (const row of page[table] ?? []) Object.assign(row, extras.get(row.id));
      }
      page.pots = [{ id: 'pot', name: 'Tokoname' }];
      page.deleted?.push({ table: 'pots', id: 'broken' });
    },
  };
}

const FIRST_RELEASE_FIELDS: Record<string, string> = {
  gardens: 'name sortIndex',
  substrates: 'name components',
  bonsai: `name gardenId species commonName style source acquiredOn estGermYear heightCm
    trunkWidthCm potLengthCm potWidthCm potDepthCm potDescription substrateId previousGardenId story
    coverPhotoId updatedAt`,
  photos: 'bonsaiId storagePath width height takenOn uploadState',
  todos: 'bonsaiId type title dueOn repeatDays status doneRecordId batchId completionId',
  records: 'bonsaiId type date notes photoIds change fromTodoId batchId',
  settings: 'visibleProperties logPropertyChanges showAllGarden units',
};

function unknownAtFirst(table: string, values: Values): string[] {
  const known = ['id', 'createdAt', ...(FIRST_RELEASE_FIELDS[table]?.split(/\s+/) ?? [])];
  return Object.keys(values).filter((name) => !known.includes(name));
}

/** The first release, with its own words for what it does not know. */
export const FIRST_SERVER: Differences = {
  writes(writes) {
    writes.forEach((write, index) => {
      const { table, row, set } = write;
      // It passes over what a write holds beside these.
      for (const name of Object.keys(write)) {
        if (!/^(op|table|id|row|set|when|base)$/.test(name)) Reflect.deleteProperty(write, name);
      }
      if (!(table in FIRST_RELEASE_FIELDS)) {
        const tables = 'gardens, substrates, bonsai, photos, todos, records';
        const message = `The table must be one of ${tables}; settings can only be updated`;
        throw new Refusal(400, `writes.${index}.table`, message);
      }
      const [name] = unknownAtFirst(table, row ?? set ?? {});
      const field = `writes.${index}.${row ? 'row' : 'set'}.${name}`;
      if (name) throw new Refusal(400, field, 'This field is not known');
    });
  },
  page(page) {
    const known = /^(settings|deleted|moved|cursor|next|total|epoch|restoredCursor)$/;
    for (const name of Object.keys(page)) {
      if (!known.test(name) && !(name in FIRST_RELEASE_FIELDS)) Reflect.deleteProperty(page, name);
    }
    for (const table of TABLES) {
      for (const row of page[table] ?? []) {
        for (const name of unknownAtFirst(table, row)) Reflect.deleteProperty(row, name);
      }
    }
  },
};
