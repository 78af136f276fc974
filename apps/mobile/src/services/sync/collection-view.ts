import {
  collectionOf,
  type Collection,
  type Draft,
  type Row,
  type Settings,
  type Summaries,
  type Table,
  type Todo,
} from '@bonsai/domain';
import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Cache } from '../cache/cache';
import type { Entry } from '../outbox/outbox';
import type { Overlay } from '../outbox/overlay';
import { FIRST_REVISIONS, revised, treesTouchedBy, type Revisions } from './revisions';

/** What the screens show: the cache, with the outbox applied in order. */
export interface CollectionState extends Collection {
  openTodos: ReadonlyMap<string, Todo>;
  summaries: Summaries;
  unsent: readonly Entry[];
  /** Whether the server has been heard from, so that an empty list really is empty. */
  synced: boolean;
  /** The share that has arrived of a sync of several pages. */
  progress: number | null;
  revisions: Revisions;
}

type Maps = Partial<Record<Table | 'summaries', ReadonlyMap<string, object>>>;

const isShown = (table: Table, row: Row): boolean =>
  table !== 'todos' || (row as Todo).status === 'open';

/** Keeps the screens' state. What did not change keeps its identity, so only its own screens draw again. */
export class CollectionView {
  readonly store: StoreApi<CollectionState>;
  private readonly maps: Maps = {};
  /** For a value that has been compared, the equal one that is shown in its place. */
  private readonly shownFor = new WeakMap<object, object>();

  constructor(
    private readonly cache: Cache,
    overlay: Overlay,
  ) {
    this.store = createStore(() => ({
      ...this.compose(overlay, overlay.draft.settings),
      ...this.syncProgress(),
      unsent: [] as readonly Entry[],
      revisions: FIRST_REVISIONS,
    }));
  }

  /** Shows an overlay that has been laid afresh. */
  showAll(overlay: Overlay, unsent: readonly Entry[], changedTrees: string[] | 'all'): void {
    const shown = this.store.getState();
    this.store.setState({
      ...this.compose(overlay, this.kept(shown.settings, overlay.draft.settings)),
      ...this.syncProgress(),
      unsent: sameEntries(shown.unsent, unsent) ? shown.unsent : unsent,
      revisions: revised(shown.revisions, changedTrees),
    });
  }

  /** Shows one more batch, at a cost that does not grow with those before it. */
  showSave(overlay: Overlay, entry: Entry, changes: Draft): void {
    const shown = this.store.getState();
    const treeIds = treesTouchedBy(changes);
    const rowsOf = (table: Table): ReadonlyMap<string, Row> => {
      const ids = [...changes.written.of(table).keys(), ...changes.removed.of(table).keys()];
      return this.patch(table, ids, (id) => {
        const row = overlay.draft.get(table, id);
        return row && isShown(table, row) ? row : undefined;
      });
    };
    this.store.setState({
      ...collectionOf(rowsOf, this.kept(shown.settings, overlay.draft.settings)),
      openTodos: rowsOf('todos') as ReadonlyMap<string, Todo>,
      summaries: this.patch(
        'summaries',
        treeIds,
        (id) => overlay.summaries.get(id) ?? shown.summaries.get(id),
      ),
      unsent: shown.unsent.concat(entry),
      revisions: revised(shown.revisions, treeIds),
    });
  }

  /** Shows that the queue is shorter. The rows look as they did while they were in it. */
  showSent(unsent: readonly Entry[]): void {
    this.store.setState({ ...this.syncProgress(), unsent });
  }

  private compose(
    overlay: Overlay,
    settings: Settings,
  ): Collection & Pick<CollectionState, 'openTodos' | 'summaries'> {
    const todos = [...overlay.current('todos')].filter(([, todo]) => isShown('todos', todo));
    const summaries = new Map([...this.cache.current.summaries, ...overlay.summaries]);
    return {
      ...collectionOf((table) => this.replace(table, overlay.current(table)), settings),
      openTodos: this.replace('todos', new Map(todos)),
      summaries: this.replace('summaries', summaries),
    };
  }

  private syncProgress(): Pick<CollectionState, 'synced' | 'progress'> {
    const { epoch, next, fetched, total } = this.cache.state;
    return {
      synced: epoch !== null,
      progress: next === null ? null : Math.min(1, fetched / Math.max(total, 1)),
    };
  }

  /** Gives the map that is shown, unless these values differ from it. */
  private replace<Value extends object>(
    name: keyof Maps,
    values: Map<string, Value>,
  ): ReadonlyMap<string, Value> {
    const shown = this.maps[name] as ReadonlyMap<string, Value> | undefined;
    if (!shown?.size) return (this.maps[name] = shown && values.size === 0 ? shown : values);
    let isSame = shown.size === values.size;
    values.forEach((value, id) => {
      const before = shown.get(id);
      if (before === value) return;
      if (this.kept(before, value) === before) values.set(id, before);
      else isSame = false;
    });
    return (this.maps[name] = isSame ? shown : values);
  }

  private patch<Value extends object>(
    name: keyof Maps,
    ids: readonly string[],
    valueOf: (id: string) => Value | undefined,
  ): ReadonlyMap<string, Value> {
    const shown = this.maps[name] as ReadonlyMap<string, Value>;
    let patched: Map<string, Value> | undefined;
    for (const id of new Set(ids)) {
      const [before, value] = [shown.get(id), valueOf(id)];
      if (before === (value && this.kept(before, value))) continue;
      patched ??= new Map(shown);
      if (value) patched.set(id, value);
      else patched.delete(id);
    }
    return (this.maps[name] = patched ?? shown);
  }

  private kept<Value extends object>(shown: Value | undefined, value: Value): Value {
    if (!shown || shown === value) return value;
    if (this.shownFor.get(value) !== shown && !dequal(shown, value)) return value;
    this.shownFor.set(value, shown);
    return shown;
  }
}

const sameEntries = (a: readonly Entry[], b: readonly Entry[]): boolean =>
  a.length === b.length && a.every((entry, at) => entry === b[at]);
