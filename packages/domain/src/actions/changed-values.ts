import { dequal } from 'dequal';
import { fieldValue, type Row, type Table } from '../model/rows';
import { update, type Update } from '../wire/writes';

/** Those of `values` that differ from the row's. */
export function changedValues<Values extends object>(row: object, values: Values): Partial<Values> {
  const changed = Object.entries(values).filter(
    ([name, value]) => value !== undefined && !dequal(fieldValue(row, name), value),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

/** Sends only what changed, so that another device's edit of other fields stands. */
export function updateChanged<T extends Table>(
  table: T,
  row: Row<T>,
  values: Partial<Row<T>>,
): Update<T>[] {
  const set = changedValues(row, values);
  return Object.keys(set).length > 0 ? [update(table, row, set)] : [];
}
