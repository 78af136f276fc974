import type { TreeRecord, Write } from '@bonsai/domain';
import type { MigrationStep } from './step';

const createdRecord = (write: Write): TreeRecord | undefined =>
  write.op === 'create' && write.table === 'records' ? (write.row as TreeRecord) : undefined;

/**
 * In format 1 a repot was tied to its change entries only by equal times. This links an unsent one,
 * whose entries are in its own batch. The server links those that it has, and a sync brings them.
 */
export const repotLinks: MigrationStep = {
  outboxEntry(batch) {
    const created = batch.writes.flatMap((write) => createdRecord(write) ?? []);
    const writes = batch.writes.map((write) => {
      const repot = createdRecord(write);
      if (repot?.type !== 'repot') return write;
      const potting = created.flatMap(({ id, bonsaiId, date, createdAt, change }) => {
        const isOwn =
          bonsaiId === repot.bonsaiId && date === repot.date && createdAt === repot.createdAt;
        return change && isOwn ? [{ ...change, entryId: id }] : [];
      });
      return potting.length > 0 ? ({ ...write, row: { ...repot, potting } } as Write) : write;
    });
    return { ...batch, writes };
  },
};
