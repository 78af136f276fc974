import {
  findTable,
  guessChoices,
  sheetsToImport,
  writesOfUndo,
  isSameOutcome,
  type ImportPlan,
  type Sheet,
  type SheetKind,
} from '@bonsai/domain/importing';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { ask } from '@/components/overlay/overlays';
import { showToast } from '@/components/overlay/toast';
import { messageOf } from '@/core/format';
import { holdReload } from '@/core/reload-holds';
import { feelSaved } from '@/core/touch-feedback';
import type { Account } from '@/services/account';
import { moment } from '@/services/device/moment';
import { Importer } from '@/services/sheets/importer';
import {
  cutOffImportOf,
  lastReadingOf,
  type PastImport,
  type TableReading,
} from '@/services/sheets/past-imports';
import { pickFile } from '@/services/sheets/pick-file';
import { readSheets } from '@/services/sheets/read-sheets';
import { isAnswering } from '@/services/sync/syncer';
import { countsOf, sparedText, undoQuestion } from './import-words';

interface SheetOfFile {
  fileName: string;
  sheets: Sheet[];
  sheet: Sheet;
}

/** The sheet on show, and how it is to be read. */
export type ChosenSheet = SheetOfFile & TableReading;

const sourceOf = ({ fileName, sheets, sheet }: SheetOfFile): string =>
  sheets.length > 1 ? `${fileName}, ${sheet.name}` : fileName;

interface ImportState {
  open: ChosenSheet | undefined;
  plan: ImportPlan | undefined;
  problem: string | undefined;
  /** What is under way. While it is `saving`, nothing else can be started. */
  progress: { doing: string; done: number; saving: boolean } | undefined;
  past: PastImport[];
  /** What has just come in, which decides what the screen suggests next. */
  imported: 'trees' | 'records' | undefined;
}

/** The sheet's days can be read in two ways, and the keeper has not said which is meant. */
export function awaitsDayOrder({ open, plan }: Pick<ImportState, 'open' | 'plan'>): boolean {
  return !!plan?.dayQuestion && !open?.choices.dayOrder;
}

const CLOSED = {
  open: undefined,
  plan: undefined,
  problem: undefined,
  progress: undefined,
  imported: undefined,
};
const WAITS_FOR_SERVER = 'The rest waits until the server has taken the unsent changes.';
const CHANGED_MEANWHILE =
  'Your collection has changed meanwhile. Look at the preview again before you import.';

const CHECK_REACH_MS = 5000;

const wait = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));
const letScreenDraw = (): Promise<void> => wait(0);

/** The state of the import screen. It outlives the screen, so a long import goes on behind others. */
export class ImportSession {
  readonly state = createStore<ImportState>(() => ({ ...CLOSED, past: [] }));
  private readonly importer: Importer;
  /** Rises with each choice, so that a preview of an earlier one is dropped. */
  private turn = 0;
  private plannedAt: object | undefined;

  constructor(private readonly account: Account) {
    this.importer = new Importer(account);
  }

  async listPast(): Promise<void> {
    this.state.setState({ past: await this.importer.past() });
  }

  async chooseFile(): Promise<void> {
    // So that the preview most likely knows what other devices have imported.
    void this.account.syncNow();
    const file = await pickFile();
    if (!file) return;
    this.close();
    this.state.setState({ progress: { doing: 'Opening the file', done: 0, saving: false } });
    try {
      await letScreenDraw();
      const sheets = await readSheets(file);
      const inFile = (sheet: Sheet): SheetOfFile => ({ fileName: file.name, sheets, sheet });
      const { past } = this.state.getState();
      const cutOff = sheets.find((sheet) => cutOffImportOf(sourceOf(inFile(sheet)), past));
      this.show(inFile(cutOff ?? (this.inOrder(sheets)[0] as Sheet)));
    } catch (error) {
      this.state.setState({ progress: undefined, problem: messageOf(error) });
    } finally {
      file.discard();
    }
  }

  /** Opens a sheet as it was last imported, or else with fresh guesses. */
  show({ fileName, sheets, sheet }: SheetOfFile): void {
    const open = { fileName, sheets, sheet };
    const [{ past }, view] = [this.state.getState(), this.account.replica.view.getState()];
    const last = lastReadingOf(sheet, sourceOf(open), past, view, moment().today);
    if (last) void this.preview({ ...open, ...last });
    else this.guessAgain(open, {});
  }

  /** Guesses afresh, apart from what the keeper has overruled. */
  guessAgain(
    open: SheetOfFile,
    { hasHeader, kind }: { hasHeader?: boolean; kind?: SheetKind },
  ): void {
    const table = findTable(open.sheet, hasHeader);
    const choices = guessChoices(table, this.account.replica.view.getState(), moment().today, kind);
    void this.preview({ ...open, table, choices });
  }

  async preview(open: ChosenSheet): Promise<void> {
    const turn = ++this.turn;
    const pause = async (done: number): Promise<void> => {
      if (turn !== this.turn) throw new Error('The choices have changed');
      this.state.setState({ progress: { doing: 'Reading the rows', done, saving: false } });
      await letScreenDraw();
    };
    this.state.setState({ open, problem: undefined });
    this.plannedAt = this.collectionVersion();
    const result = await pause(0)
      .then(() => this.importer.plan(open.table, open.choices, { pause }))
      .then(
        (plan) => ({ plan }),
        (error: unknown) => ({ plan: undefined, problem: messageOf(error) }),
      );
    if (turn !== this.turn) return;
    this.state.setState({ ...result, progress: undefined });
    if (result.plan?.steps.length === 0 && result.plan.alreadyHere > 0) {
      await this.importer.noteFinished(sourceOf(open));
      await this.listPast();
    }
  }

  close(): void {
    if (this.state.getState().progress?.saving) return;
    this.turn++;
    this.state.setState(CLOSED);
  }

  async importAll(): Promise<void> {
    const { open, plan: previewed } = this.state.getState();
    if (!open || !previewed) return;
    const { fileName, sheets, sheet } = open;
    let plan = previewed;
    const past = await this.saving('Importing', async (show) => {
      plan = await this.upToDate(open, previewed);
      return isSameOutcome(plan, previewed) && this.importer.save(sourceOf(open), open, plan, show);
    });
    if (!past) {
      this.state.setState({ plan });
      return showToast({ message: CHANGED_MEANWHILE });
    }
    if (past.state === 'cutOff') {
      await this.preview(open);
      return this.state.setState({ problem: `A part is imported. ${WAITS_FOR_SERVER}` });
    }
    feelSaved();
    showToast({ message: `Imported ${countsOf(plan)}` });
    const tables = this.inOrder(sheets);
    const next = tables.includes(sheet) && tables[tables.indexOf(sheet) + 1];
    this.close();
    if (next) this.show({ fileName, sheets, sheet: next });
    else this.state.setState({ imported: plan.made.records.length > 0 ? 'records' : 'trees' });
  }

  async undo(past: PastImport): Promise<void> {
    const asked = await this.saving('Finding its rows', () => this.importer.planUndo(past));
    if (writesOfUndo(asked).length > 0 && !(await ask(undoQuestion(past, asked)))) return;
    this.close();
    const undo = await this.saving('Undoing', (show) => this.importer.undo(past, show));
    if (!undo) return this.state.setState({ problem: `A part is undone. ${WAITS_FOR_SERVER}` });
    const outcome = writesOfUndo(undo).length > 0 ? 'Undone.' : 'There is nothing to undo.';
    showToast({ message: `${outcome} ${sparedText(undo)}`.trim() });
  }

  /** Another device may have imported the same file a moment ago, or renamed one of its trees. */
  private async upToDate({ table, choices }: ChosenSheet, plan: ImportPlan): Promise<ImportPlan> {
    await this.syncWhileInReach();
    if (shallow(this.plannedAt, this.collectionVersion())) return plan;
    return this.importer.plan(table, choices, { pause: letScreenDraw, now: plan.importedAt });
  }

  /** A slow server is waited for. Once one is known to be out of reach, the import goes on without it. */
  private async syncWhileInReach(): Promise<void> {
    const synced = this.account.syncNow().then(() => true);
    while (!(await Promise.race([synced, wait(CHECK_REACH_MS)]))) {
      if (!isAnswering(this.account.syncer.state.getState())) return;
    }
  }

  private async saving<Result>(
    doing: string,
    work: (show: (done: number) => void) => Promise<Result>,
  ): Promise<Result> {
    const show = (done: number): void =>
      this.state.setState({ problem: undefined, progress: { doing, done, saving: true } });
    show(0);
    const release = holdReload();
    try {
      return await work(show);
    } finally {
      release();
      this.state.setState({ progress: undefined });
      await this.listPast();
    }
  }

  private inOrder(sheets: Sheet[]): Sheet[] {
    return sheetsToImport(sheets, this.account.replica.view.getState(), moment().today);
  }

  /** All that a plan rests on. A part that has not changed keeps its identity. */
  private collectionVersion(): object {
    const { unsent: _unsent, ...rest } = this.account.replica.view.getState();
    return rest;
  }
}

const sessions = new WeakMap<Account, ImportSession>();

export function importSessionOf(account: Account): ImportSession {
  const session = sessions.get(account) ?? new ImportSession(account);
  sessions.set(account, session);
  return session;
}
