import { NotPossible, targetId, type RowWrite, type Write } from '@bonsai/domain';
import {
  planImport,
  planUndoOfImport,
  toPastChoices,
  writesOfUndo,
  type ImportChoices,
  type ImportPlan,
  type ImportUndo,
  type SheetTable,
} from '@bonsai/domain/importing';
import type { OnProgress } from '../cache/update-index';
import type { CollectionState } from '../sync/replica';
import { readEditedFields } from './edited-fields';
import { cutOffImportOf, type PastImport, type TableReading } from './past-imports';
import { saveInPieces, type Sender } from './save-in-pieces';

const KEY = 'imports';

const UNDO_NEEDS_SERVER =
  'Undo needs the server, to spare what your other devices have added since. Try again once this device has synced.';

const idsIn = (writes: readonly Write[], op: Write['op']): string[] =>
  writes.flatMap((write) => (write.op === op ? targetId(write as RowWrite) : []));

/** Plans, saves and undoes the imports of one account. */
export class Importer {
  constructor(private readonly sender: Sender) {}

  /** Oldest first. */
  async past(): Promise<PastImport[]> {
    const [stored] = await this.sender.replica.store.get([KEY]);
    return Array.isArray(stored) ? (stored as PastImport[]) : [];
  }

  /** With the time of an earlier plan, it makes the same rows unless the collection has changed. */
  async plan(
    table: SheetTable,
    choices: ImportChoices,
    { pause, now }: { pause?: (done: number) => Promise<void>; now?: string } = {},
  ): Promise<ImportPlan> {
    const { replica } = this.sender;
    const collection = await this.wholeCollection();
    const moment = { ...replica.device.moment(), ...(now && { now }) };
    return planImport(table, choices, collection, moment, {
      readRecords: async (treeIds) => (await replica.read({ table: 'records', treeIds })).rows,
      ...(pause && { pause }),
    });
  }

  /** It is noted first, so that it can be undone however early it is cut off. */
  async save(
    source: string,
    { table, choices }: TableReading,
    plan: ImportPlan,
    onProgress: OnProgress,
  ): Promise<PastImport> {
    const begun = cutOffImportOf(source, await this.past());
    const importedAt = [...(begun?.importedAt ?? []), plan.importedAt];
    const { headers, hasHeader } = table;
    const readAs = { headers, hasHeader, choices: toPastChoices(table, choices) };
    const cutOff = await this.note({ source, importedAt, state: 'cutOff', readAs });
    const saved = await saveInPieces(this.sender, `Import of ${source}`, plan.steps, onProgress);
    void this.sender.syncNow();
    return saved < plan.steps.length ? cutOff : this.note({ ...cutOff, state: 'done' });
  }

  /** For an import that was cut off after its last row, or that another device has finished. */
  async noteFinished(source: string): Promise<void> {
    const begun = cutOffImportOf(source, await this.past());
    if (begun) await this.note({ ...begun, state: 'done' });
  }

  /** Work that another device has added spares a tree too, so only an unsent import is undone offline. */
  async planUndo({ importedAt }: PastImport): Promise<ImportUndo> {
    const { replica, syncer } = this.sender;
    await this.sender.syncNow();
    const isInSync = syncer.state.getState().kind === 'ok';
    const collection = await this.wholeCollection();
    const undo = await planUndoOfImport(importedAt, collection, {
      read: async (table, treeId) => (await replica.read({ table, treeIds: [treeId] })).rows,
      editedFields: await readEditedFields(replica),
      everyImportAt: (await this.past()).flatMap((each) => each.importedAt),
    });
    if (isInSync) return undo;
    const unsent = new Set(collection.unsent.flatMap(({ writes }) => idsIn(writes, 'create')));
    if (idsIn(writesOfUndo(undo), 'delete').every((id) => unsent.has(id))) return undo;
    throw new NotPossible(UNDO_NEEDS_SERVER);
  }

  /**
   * Plans afresh, as work may have come in while the keeper was asked. It gives nothing if only a part
   * was saved. The import stays on offer while a tree of it is spared.
   */
  async undo(past: PastImport, onProgress: OnProgress): Promise<ImportUndo | undefined> {
    const undo = await this.planUndo(past);
    const label = `Undo: Import of ${past.source}`;
    const isSaved = async (steps: Write[][], show: OnProgress): Promise<boolean> =>
      (await saveInPieces(this.sender, label, steps, show)) === steps.length;
    const isWhole =
      (await isSaved(undo.steps, onProgress)) && (await isSaved(undo.laterSteps, () => undefined));
    void this.sender.syncNow();
    if (!isWhole) return undefined;
    if (undo.spared.length === 0) await this.note({ ...past, state: 'undone' });
    return undo;
  }

  /** With a part of the collection missing, its rows would be imported a second time. */
  private async wholeCollection(): Promise<CollectionState> {
    const { view } = this.sender.replica;
    const isWhole = ({ synced, progress }: CollectionState): boolean => synced && progress === null;
    if (!isWhole(view.getState())) await this.sender.syncNow();
    if (isWhole(view.getState())) return view.getState();
    throw new NotPossible('This device has not fetched your collection yet. Try again online.');
  }

  private async note(noted: PastImport): Promise<PastImport> {
    const others = (await this.past()).filter(
      ({ importedAt }) => importedAt[0] !== noted.importedAt[0],
    );
    await this.sender.replica.store.set([[KEY, [...others, noted]]]);
    return noted;
  }
}
