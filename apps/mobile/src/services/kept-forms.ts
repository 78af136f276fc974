import { compareText, derivedId } from '@bonsai/domain';
import { Mutex } from 'async-mutex';
import type { FormKeeper, FormRoute } from '@/core/form-keeper';
import type { JsonStore } from './storage/json-store';
import type { Replica } from './sync/replica';

interface KeptForm {
  route: FormRoute;
  part?: string | undefined;
  typed: unknown;
  keptAt: string;
  /** Its screen was opened again. One that could show it has since stored it anew, without this. */
  reopened?: true;
}

/** The router adds parameters of its own, and their order differs after a reload. */
function keyOf({ name, params = {} }: FormRoute, part = ''): string {
  const own = Object.entries(params).filter(([key]) => !key.startsWith('__'));
  return derivedId(name + part, JSON.stringify(own.sort(([a], [b]) => compareText(a, b))));
}

const isKeptForm = (value: unknown): value is KeptForm => !!(value as KeptForm | undefined)?.route;

// Shared, so that a new sign-in reads only after the last one's forms are written.
const inOrder = new Mutex();

/** What is being typed in one account's forms. It lies with that account's data, and is erased with it. */
export class KeptForms implements FormKeeper {
  private readonly store: JsonStore;

  constructor(private readonly replica: Replica) {
    this.store = replica.store.within('forms');
  }

  read(route: FormRoute, part?: string): Promise<unknown> {
    return inOrder.runExclusive(async () => {
      const [kept] = await this.store.get([keyOf(route, part)]);
      return isKeptForm(kept) ? kept.typed : undefined;
    });
  }

  write({ name, params }: FormRoute, typed: unknown, part?: string): Promise<void> {
    const route = { name, params };
    const key = keyOf(route, part);
    const kept: KeptForm = { route, part, typed, keptAt: this.replica.device.moment().now };
    return inOrder.runExclusive(async () => {
      // Reading tells the store which pieces of a long value to drop.
      await this.store.get([key]);
      if (typed === undefined) await this.store.remove([key]);
      else await this.store.set([[key, kept]]);
    });
  }

  /** Oldest first. */
  all(): Promise<KeptForm[]> {
    return inOrder.runExclusive(async () => {
      const stored = await this.store.get(await this.store.keys());
      return stored.filter(isKeptForm).sort((a, b) => compareText(a.keptAt, b.keptAt));
    });
  }

  /** The screens to open again. A form whose subject was gone the last time is dropped. */
  async routesToReopen(): Promise<FormRoute[]> {
    const all = await this.all();
    const waiting = all.filter(({ reopened }) => !reopened);
    await this.store.remove(
      all.filter(({ reopened }) => reopened).map(({ route, part }) => keyOf(route, part)),
    );
    await this.store.set(
      waiting.map((kept) => [keyOf(kept.route, kept.part), { ...kept, reopened: true }]),
    );
    return [...new Map(waiting.map(({ route }) => [keyOf(route), route])).values()];
  }
}
