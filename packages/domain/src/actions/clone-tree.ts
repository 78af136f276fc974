import type { Moment } from '../model/collection';
import type { Photo, Todo, Tree, TreeRecord } from '../model/rows';
import { create, type Create, type Write } from '../wire/writes';

/** The rows to copy along with a tree. Photo rows share their stored files with the originals. */
export interface Belongings {
  photos: readonly Photo[];
  records: readonly TreeRecord[];
  todos: readonly Todo[];
}

/** A value with no time of its own takes its tree's `createdAt`, which the clone does not share. */
function timesOf({ propertyDays, propertyTimes, createdAt }: Tree): Tree['propertyTimes'] {
  const keys = Object.keys(propertyDays);
  return Object.fromEntries(keys.map((key) => [key, propertyTimes[key] ?? createdAt]));
}

export function cloneTree(
  tree: Tree,
  name: string,
  { photos, records, todos }: Belongings,
  moment: Moment,
): [Create<'bonsai'>, ...Write[]] {
  const copies = new Map([...photos, ...todos].map(({ id }) => [id, moment.newId()]));
  for (const { id } of records) copies.set(id, moment.newId('records'));
  const copyOf = (id: string | null): string | null => copies.get(id ?? '') ?? null;
  const bonsaiId = moment.newId();
  const copy = <Owned extends { id: string }>(row: Owned): Owned => ({
    ...row,
    id: copyOf(row.id),
    bonsaiId,
  });
  return [
    {
      ...create('bonsai', {
        ...tree,
        id: bonsaiId,
        name,
        // Copied records stay in the gardens where the work was done, but the clone itself came from none.
        moves: records.length > 0 ? tree.moves : [],
        propertyDays: records.length > 0 ? { ...tree.propertyDays, name: moment.today } : {},
        propertyTimes: records.length > 0 ? { ...timesOf(tree), name: moment.now } : {},
        previousGardenId: null,
        departure: null,
        coverPhotoId: copyOf(tree.coverPhotoId),
        createdAt: moment.now,
        updatedAt: moment.now,
      }),
      asOf: moment.today,
    },
    ...photos.map((photo) => create('photos', copy(photo))),
    ...records.map((record) =>
      create('records', {
        ...copy(record),
        photoIds: record.photoIds.flatMap((id) => copyOf(id) ?? []),
        potting: record.potting.map(({ entryId, ...change }) => {
          const copied = copyOf(entryId ?? null);
          return copied ? { ...change, entryId: copied } : change;
        }),
        fromTodoId: copyOf(record.fromTodoId),
        batchId: null,
        completionId: null,
      }),
    ),
    ...todos.map((todo) =>
      create('todos', {
        ...copy(todo),
        doneRecordId: copyOf(todo.doneRecordId),
        occurrenceOf: copyOf(todo.occurrenceOf),
        batchId: null,
        completionId: null,
      }),
    ),
  ];
}
