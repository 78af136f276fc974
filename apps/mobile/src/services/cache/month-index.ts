import { groupBy, withDefaults, withoutDefaults, type Month } from '@bonsai/domain';
import { dequal } from 'dequal';
import QuickLRU from 'quick-lru';
import type { JsonStore } from '../storage/json-store';
import { readIntact } from './damage';
import { outlineOf, type Line, type Outline, type Part } from './month-lines';

export type PartKey = `${Month}/${Part}`;
export type YearOutline = Partial<Record<PartKey, Outline>>;

export interface IndexRoot {
  /** A tree's place in this list is its number. A deleted tree keeps its place. */
  treeIds: readonly string[];
  /** Newest first. */
  years: readonly string[];
}

const [TREE_IDS, YEARS] = ['tree-ids', 'years'];

export const yearIn = (monthOrKey: string): string => monthOrKey.slice(0, 4);
export const partIn = (key: PartKey): Part => key.slice(8) as Part;

/**
 * The whole collection's records by month, with a batch as one line. It is derived from the trees'
 * chunks, so that a month costs the same however many trees and years there are.
 */
export class MonthIndex {
  private storedRoot: Partial<IndexRoot> | undefined;
  private readonly outlines = new Map<string, YearOutline>();
  private readonly recent = new QuickLRU<PartKey, Line[]>({ maxSize: 600 });

  /** A cache that `hasTrees` has an index, if only an empty one, so that a lost one shows. */
  constructor(
    private readonly store: JsonStore,
    private readonly hasTrees: () => boolean,
  ) {}

  async clear(): Promise<void> {
    await this.store.clear();
    this.storedRoot = {};
    this.outlines.clear();
    this.recent.clear();
  }

  async root(): Promise<IndexRoot> {
    if (!this.storedRoot) {
      const mayLack = (): boolean => !this.hasTrees();
      const [treeIds, years] = await readIntact<string[]>(this.store, [TREE_IDS, YEARS], mayLack);
      this.storedRoot = { ...(treeIds && { treeIds }), ...(years && { years }) };
    }
    return { treeIds: [], years: [], ...this.storedRoot };
  }

  /** One outline of all of these years. */
  async outline(years: readonly string[]): Promise<YearOutline> {
    const listed = (await this.root()).years.filter((year) => years.includes(year));
    const missing = listed.filter((year) => !this.outlines.has(year));
    const stored = await readIntact<YearOutline>(this.store, missing);
    missing.forEach((year, index) => this.outlines.set(year, stored[index] ?? {}));
    return Object.assign({}, ...listed.map((year) => this.outlines.get(year))) as YearOutline;
  }

  /** A part that no outline names has no lines. */
  async lines(keys: readonly PartKey[]): Promise<Map<PartKey, Line[]>> {
    const outline = await this.outline(keys.map(yearIn));
    const found = new Map(keys.map((key) => [key, this.recent.get(key) ?? []]));
    const missing = keys.filter((key) => outline[key] && !this.recent.has(key));
    const stored = await readIntact<Line[]>(this.store, missing);
    missing.forEach((key, index) => {
      const lines = (stored[index] ?? []).map(({ record, trees }) => ({
        record: withDefaults('records', record),
        trees,
      }));
      found.set(key, lines);
      this.recent.set(key, lines);
    });
    return found;
  }

  /**
   * Stores each value before the one that names it, and only if it differs. After a crash the same
   * change can be made again.
   */
  async write(
    treeIds: readonly string[],
    before: ReadonlyMap<PartKey, Line[]>,
    after: ReadonlyMap<PartKey, Line[]>,
  ): Promise<void> {
    const root = await this.root();
    if (treeIds.length !== this.storedRoot?.treeIds?.length) {
      await this.store.set([[TREE_IDS, treeIds]]);
      this.storedRoot = { ...this.storedRoot, treeIds };
    }
    const changed = [...after].filter(([key, lines]) => !dequal(lines, before.get(key) ?? []));
    const stored = ({ record, trees }: Line): unknown => ({
      record: withoutDefaults('records', record),
      trees,
    });
    await this.store.set(changed.map(([key, lines]) => [key, lines.map(stored)]));
    for (const [key, lines] of changed) this.recent.set(key, lines);

    const outlines: [string, YearOutline][] = [];
    for (const [year, parts] of groupBy(after, ([key]) => yearIn(key))) {
      const old = await this.outline([year]);
      const outline = Object.fromEntries([
        ...Object.entries(old).filter(([key]) => !after.has(key as PartKey)),
        ...parts
          .filter(([, lines]) => lines.length > 0)
          .map(([key, lines]) => [key, outlineOf(partIn(key), lines)]),
      ]) as YearOutline;
      if (!dequal(outline, old)) outlines.push([year, outline]);
    }
    await this.store.set(outlines);
    const years = [...new Set([...root.years, ...outlines.map(([year]) => year)])].sort().reverse();
    if (years.length !== this.storedRoot?.years?.length) {
      await this.store.set([[YEARS, years]]);
      this.storedRoot = { ...this.storedRoot, years };
    }
    for (const [year, outline] of outlines) this.outlines.set(year, outline);
  }
}
