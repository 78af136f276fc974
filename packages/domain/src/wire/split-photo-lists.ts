import { LIMITS } from '../model/limits';
import type { TreeRecord } from '../model/rows';
import type { Create, Update, Write } from './writes';

/**
 * A merge can leave a record with more photos than one write may list. A write of such a record
 * then goes as several: the first lists six, and each of the others adds up to six more.
 */
export function splitPhotoLists(anyWrite: Write): Write[] {
  if (anyWrite.table !== 'records' || anyWrite.op === 'delete') return [anyWrite];
  // A row that is sent back after a restore goes whole.
  if (anyWrite.op === 'create' && anyWrite.editTimes) return [anyWrite];
  const write = anyWrite as Create<'records'> | Update<'records'>;
  const values: Partial<TreeRecord> = write.op === 'create' ? write.row : write.set;
  const rest = values.photoIds?.slice(LIMITS.recordPhotos) ?? [];
  if (rest.length === 0) return [write];

  const first = { photoIds: values.photoIds?.slice(0, LIMITS.recordPhotos) ?? [] };
  const seen = write.op === 'update' ? write.base?.photoIds : undefined;
  const base = seen && { photoIds: seen.filter((id) => !rest.includes(id)) };
  const parts: Write[] = [
    write.op === 'create'
      ? { ...write, row: { ...write.row, ...first } }
      : {
          ...write,
          set: { ...write.set, ...first },
          ...(base && { base: { ...write.base, ...base } }),
        },
  ];
  const id = write.op === 'create' ? write.row.id : write.id;
  const when = write.when ?? { table: 'records', id, equals: {} };
  while (rest.length > 0) {
    const photoIds = rest.splice(0, LIMITS.recordPhotos);
    const known = photoIds.filter((photoId) => seen?.includes(photoId));
    parts.push({
      op: 'update',
      table: 'records',
      id,
      when,
      set: { photoIds },
      base: { photoIds: known },
    });
  }
  return parts;
}
