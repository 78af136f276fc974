import { NotPossible } from '@bonsai/domain';
import {
  planImport,
  planUndoOfImport,
  type ImportChoices,
  type ImportPlan,
  type ImportUndo,
  type SheetTable,
} from '@bonsai/domain/importing';
import type { OnProgress } from '../cache/update-index';
import type { CollectionState } from '../sync/replica';
import { saveInPieces, type Sender } from './save-in-pieces';

/** An import that this device made. Its rows are told by the times that their ids begin with. */
export interface PastImport {
  /** The file, or the sheet within it. */
  source: string;
  /** More than one if it was cut off and then finished. */
  importedAt: string[];
  state: 'cutOff' | 'done' | 'undone';
}

const KEY = 'imports';

/** Plans, saves and undoes the imports of one account. */
export class Importer {
  constructor(private readonly sender: Sender) {}

  /** Oldest first. */
  async past(): Promise<PastImport[]> {
    const [stored] = await this.sender.replica.store.get([KEY]);
    return Array.isArray(stored) ? (stored as PastImport[]) : [];
  }

  async plan(
    table: SheetTable,
    choices: ImportChoices,
    pause?: (done: number) => Promise<void>,
  ): Promise<ImportPlan> {
    const { replica } = this.sender;
    return planImport(table, choices, await this.wholeCollection(), replica.device.moment(), {
      readRecords: async (treeIds) => (await replica.read({ table: 'records', treeIds })).rows,
      ...(pause && { pause }),
    });
  }

  /** It is noted first, so that it can be undone however early it is cut off. */
  async save(source: string, plan: ImportPlan, onProgress: OnProgress): Promise<PastImport> {
    const begun = (await this.past()).find(
      (each) => each.source === source && each.state === 'cutOff',
    );
    const importedAt = [...(begun?.importedAt ?? []), plan.importedAt];
    const cutOff = await this.note({ source, importedAt, state: 'cutOff' });
    const saved = await saveInPieces(this.sender, `Import of ${source}`, plan.steps, onProgress);
    void this.sender.syncNow();
    return saved < plan.steps.length ? cutOff : this.note({ ...cutOff, state: 'done' });
  }

  async planUndo({ importedAt }: PastImport): Promise<ImportUndo> {
    const { replica } = this.sender;
    // Work that another device has added spares a tree too.
    await this.sender.syncNow();
    const everyImportAt = (await this.past()).flatMap((each) => each.importedAt);
    return planUndoOfImport(
      importedAt,
      everyImportAt,
      await this.wholeCollection(),
      async (table, treeId) => (await replica.read({ table, treeIds: [treeId] })).rows,
    );
  }

  /** Tells whether all of it was saved. The import stays on offer while a tree of it is spared. */
  async undo(past: PastImport, undo: ImportUndo, onProgress: OnProgress): Promise<boolean> {
    const label = `Undo: Import of ${past.source}`;
    const saved = await saveInPieces(this.sender, label, undo.steps, onProgress);
    void this.sender.syncNow();
    const isSaved = saved === undo.steps.length;
    if (isSaved && undo.spared.length === 0) await this.note({ ...past, state: 'undone' });
    return isSaved;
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
