import * as v from 'valibot';
import { addKind, type KindPlan } from '../actions/kinds';
import { addOwnProperty, type OwnPropertyPlan } from '../actions/own-properties';
import { addSubstrate } from '../actions/substrates';
import { addTree } from '../actions/trees';
import { checkedBy } from '../forms/typed-field';
import type { Reading } from '../forms/typed-number';
import { nameKey } from '../forms/typed-text';
import { collectionOf, type Collection, type Moment } from '../model/collection';
import { perTable, ROW_FIELDS, type Row, type Table } from '../model/rows';
import { create, type Create } from '../wire/writes';
import { LINKED_TABLES, type LinkedRows, type LinkedTable } from './app-data';
import { remembered } from '../model/remembered';
import { idPrefixOf, originFrom, originOf } from './imported-ids';

type NamedTable = LinkedTable | 'bonsai';

/** The gardens, tags, mixes, properties and kinds that a sheet names: found, or else made once. */
export class NamedRows {
  /** The collection with what has been made so far. */
  readonly view: Collection;
  private readonly made: Create<NamedTable>[] = [];
  private readonly rows = perTable(() => new Map<string, Row>());
  private readonly byName = new Map<string, string>();
  private readonly byOrigin = new Map<string, string>();
  private readonly keyOf = remembered(nameKey);
  private readonly prefix: string;
  private nextGardenIndex = 0;

  constructor(
    private readonly before: Collection,
    private readonly moment: Moment,
  ) {
    this.prefix = idPrefixOf(moment.now);
    for (const table of LINKED_TABLES)
      for (const row of before[table].values()) this.note(table, row);
    for (const tree of before.trees.values()) this.note('bonsai', tree);
    this.view = collectionOf((table: Table) => this.rows[table], before.settings);
  }

  /** The writes that make what was not there, with what others point at first. */
  writes(): Create<NamedTable>[] {
    return this.made;
  }

  garden(name: string): string {
    const sortIndex = this.nextGardenIndex;
    return this.named('gardens', name, ({ newId, now }) =>
      create('gardens', { id: newId(), name, sortIndex, createdAt: now }),
    );
  }

  tag(name: string): string {
    return this.named('tags', name, ({ newId, now }) =>
      create('tags', { id: newId(), name, createdAt: now }),
    );
  }

  /** A sheet gives no recipe, so a new mix is one part of itself. */
  substrate(name: string): string {
    const mix = { name, components: [{ type: name, parts: 1 }] };
    return this.named('substrates', name, (moment) => addSubstrate(mix, moment)[0]);
  }

  property(plan: OwnPropertyPlan): string {
    return this.named('properties', plan.name, (at) => addOwnProperty(plan, this.view, at)[0]);
  }

  kind(plan: KindPlan): string {
    return this.named('kinds', plan.name, (moment) => addKind(plan, this.view, moment)[0]);
  }

  tree(name: string): string {
    return this.named('bonsai', name, (moment) => addTree({ name }, moment)[0]);
  }

  idByName(table: NamedTable, name: string): string | undefined {
    return this.byName.get(`${table}/${this.keyOf(name)}`);
  }

  /** What an import made for this name, even if the keeper has renamed it since. */
  idMadeFor(table: NamedTable, name: string): string | undefined {
    return this.byOrigin.get(originFrom(table, nameKey(name)));
  }

  /** The id here of a row that had this id in the account that wrote the sheet. */
  idByOrigin(id: string): string | undefined {
    return this.byOrigin.get(originOf(id));
  }

  /** Finds or makes the rows that come whole with a row of our own sheet. */
  adopt(linked: LinkedRows): void {
    for (const table of LINKED_TABLES) {
      for (const row of linked[table] ?? []) {
        if (this.idByOrigin(row.id)) continue;
        // Two rows of one name in the sheet stay two, and a kind must count as the same type.
        const namesake = this.before[table].get(this.idByName(table, row.name) ?? '');
        const typeOf = (each: object): unknown => 'type' in each && each.type;
        if (namesake && typeOf(namesake) === typeOf(row)) {
          this.byOrigin.set(originOf(row.id), namesake.id);
        } else this.add(create(table, { ...row, id: this.prefix + originOf(row.id) }));
      }
    }
  }

  private named(
    table: NamedTable,
    name: string,
    make: (moment: Moment) => Create<NamedTable>,
  ): string {
    const newId = (): string => this.prefix + originFrom(table, nameKey(name));
    return (
      this.idByName(table, name) ??
      this.idMadeFor(table, name) ??
      this.add(make({ ...this.moment, newId }))
    );
  }

  private add(write: Create<NamedTable>): string {
    this.made.push(write);
    this.note(write.table, write.row);
    return write.row.id;
  }

  private note(table: NamedTable, row: Row<NamedTable>): void {
    const key = `${table}/${nameKey(row.name)}`;
    this.rows[table].set(row.id, row);
    this.byOrigin.set(originOf(row.id), row.id);
    if (!this.byName.has(key)) this.byName.set(key, row.id);
    if (table !== 'gardens') return;
    this.nextGardenIndex = Math.max(this.nextGardenIndex, (row as Row<'gardens'>).sortIndex + 1);
  }
}

const SCHEMAS = { bonsai: v.object(ROW_FIELDS.bonsai), records: v.object(ROW_FIELDS.records) };

/** Holds a row of our own sheet to the server's rules, since its data may have been edited. */
export function checkedRow<T extends keyof typeof SCHEMAS>(table: T, row: object): Reading<Row<T>> {
  return checkedBy<object>(SCHEMAS[table], row) as Reading<Row<T>>;
}
