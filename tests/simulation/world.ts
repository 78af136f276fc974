import { derivedId, NotPossible, Refusal, type Write } from '@bonsai/domain';
import { expect } from 'vitest';
import { Unreachable, type Api } from '@/services/api/api';
import { CacheDamaged } from '@/services/cache/damage';
import { StorageFailed } from '@/services/storage/storage';
import { App, Disk } from '../device/app';
import { useSizes } from '../device/sizes';
import { expectIndexed } from '../device/indexed';
import { freshSync, shownBy, snapshotOf } from '../device/snapshot';
import { connectTo, tokenKeeper } from '../support/backends';
import { newCredentials } from '../support/rows';
import type { Stack } from '../support/stacks';
import { ACTIONS, type ActionName } from './actions';
import { Ledger, type Attempt } from './ledger';
import { NothingToChoose, rollsOf, sceneOf } from './scene';
import { DISK_OF_APP, type Deed, type Fate, type Script, type Step } from './script';
import { expectHistoriesAnnounced } from './shown-histories';

const OVER_AN_HOUR = 3_700_000;
// Small pages cost a request each, so they are kept for the syncs that meet faults.
const WHOLE_PAGES = { pageRows: 10_000 };
const OPENING: ActionName[] = [
  'addGarden',
  'addGarden',
  'addSubstrate',
  'addTree',
  'addTree',
  'addTree',
  'move',
  'recordWithPhoto',
  'record',
  'plan',
  'tag',
  'addTree',
  'noLongerKept',
  'addOwnProperty',
];

interface Undo {
  writes: Write[];
  undoes: Attempt;
}

/** One account's devices, and the network between them and the real server. */
class World {
  private readonly ledger = new Ledger();
  private readonly apps: App[] = [];
  private readonly undos = new Map<number, Undo>();
  private fates: Fate[] = [];
  private late: (() => Promise<unknown>)[] = [];
  private losingTokens = false;
  private ticks = 0;
  private dayOfJune = 20;

  constructor(
    private readonly stack: Stack,
    private readonly script: Script,
    private readonly reach: (what: string) => void,
  ) {}

  async begin() {
    const credentials = newCredentials();
    const disks = [];
    for (const way of ['signUp', 'signIn', 'signIn'] as const) {
      const tokens = tokenKeeper(await connectTo(this.stack, tokenKeeper())[way](credentials));
      const write: typeof tokens.write = async (next) => {
        if (this.losingTokens) throw new Unreachable();
        await tokens.write(next);
      };
      disks.push({ disk: new Disk(), api: connectTo(this.stack, { ...tokens, write }) });
    }
    for (const [index, number] of DISK_OF_APP.entries()) {
      const { disk, api } = disks[number]!;
      const year = 2026 + this.script.yearsWrong[index]!;
      const app = new App(disk, this.overTheNetwork(api, disk), {
        now: () => new Date(Date.UTC(year, 5, this.dayOfJune, 0, 0, this.ticks++)).toISOString(),
        newId: () => derivedId(`${this.script.seed}/${this.ticks++}`),
      });
      this.apps.push(await app.open());
    }
    const { seed, sizes, opening } = this.script;
    useSizes({ ...sizes, ...WHOLE_PAGES });
    for (const deed of opening ?? OPENING.map((name, at) => ({ name, seed: seed + at })))
      await this.act(0, deed);
    // The last device starts with nothing, so that its first sync meets the faults too.
    for (const app of this.apps.slice(0, 2)) await app.sync();
    useSizes(sizes);
  }

  async take(step: Step) {
    const app = this.apps[step.app]!;
    const { killAfter = Infinity, room = Infinity } = step.mishap ?? {};
    app.writesLeft = killAfter;
    app.disk.room = app.disk.used + room;
    if ('deed' in step) await this.act(step.app, step.deed);
    if ('sync' in step) await this.sync(app, step.sync);
    if ('nextDay' in step) this.dayOfJune++;
    if ('tokensExpire' in step) {
      this.stack.passTime(OVER_AN_HOUR);
      this.losingTokens = step.tokensExpire === 'reply lost';
      await this.sync(app, []);
      this.losingTokens = false;
    }
    app.writesLeft = app.disk.room = Infinity;
    if (app.killed) this.reach('sync' in step ? 'a kill in a sync' : 'a kill in a save');
    if (app.killed || 'restart' in step) this.apps[step.app] = await app.restart();
    for (const each of this.apps) await each.hearOtherTabs();
    await this.expectSound(step.app);
  }

  async end() {
    for (const request of this.late.splice(0)) await request().catch(() => undefined);
    useSizes({ ...this.script.sizes, ...WHOLE_PAGES });
    for (const app of [...this.apps, ...this.apps]) {
      for (const path of Object.keys(app.uploader.failures.getState()))
        await app.uploader.forgetFailure(path);
      await app.hearOtherTabs();
      expect(await app.sync()).toEqual({ kind: 'ok' });
      expect(app.view.unsent, 'A batch was refused').toEqual([]);
    }
    const fresh = await freshSync(this.apps[0]!.api);
    this.ledger.expectExactlyOnce();
    this.ledger.expectKept(fresh);
    this.ledger.work.expectNoneDoubled(fresh);
    for (const lines of fresh.bonsai.map(({ story }) => story.split('\n').filter(Boolean)))
      expect(lines, 'Words are doubled').toEqual([...new Set(lines)]);
    expect(fresh, 'The server differs from its batches applied once').toEqual(this.ledger.replay());
    for (const running of this.apps) {
      expect(await shownBy(running), 'A device differs from a fresh sync').toEqual(fresh);
      const app = await running.restart();
      expect(await shownBy(app), 'A device differs from a fresh sync').toEqual(fresh);
      await expectIndexed(app);
      expect(app.disk.keys('/outbox/').filter((key) => !key.includes('#'))).toEqual([]);
      if (app.disk.keys('#').length > 0) this.reach('a value in pieces');
      if (app.disk.keys('/trees/').some((key) => /\/[4-9]$/.test(key))) this.reach('a chunk split');
    }
  }

  /** What holds at every moment, offline too. */
  private async expectSound(index: number) {
    const app = this.apps[index]!;
    const { partial } = app.replica.cache.state;
    if (app.disk.apps.size === 1) expect(app.replica.damaged, 'A kill did damage').toBe(false);
    // After a failed write, or while another tab's sync lies broken off, it takes a sync to tell.
    if (partial || app.disk.apps.size > 1) await app.replica.reload();
    const shown = await shownBy(app);
    expectHistoriesAnnounced(app, shown);
    const whole = !app.replica.cache.state.partial;
    this.ledger.expectKept(shown, { app: index, whole });
    if (whole) expect(shown, 'A summary is wrong').toEqual(snapshotOf(shown));
    if (app.view.progress !== null) this.reach('a sync of several pages cut off');
  }

  private async act(index: number, deed: Deed) {
    const app = this.apps[index]!;
    const { name, seed } = typeof deed === 'function' ? { name: deed, seed: 0 } : deed;
    const action = typeof name === 'function' ? name : name !== 'undo' && ACTIONS[name];
    try {
      const { writes = [], undoes }: Partial<Undo> = action
        ? { writes: await action(await sceneOf(app, rollsOf(seed))) }
        : (this.undos.get(index) ?? {});
      if (writes.length === 0) return;
      const attempt = this.ledger.attempt(index, writes, undoes);
      this.undos.delete(index);
      const undo = await app.save(writes);
      attempt.saved = true;
      if (name !== 'writeStory') this.undos.set(index, { writes: undo, undoes: attempt });
      if (typeof name === 'string') this.reach(undoes?.undoes ? 'redo' : name);
    } catch (error) {
      const isDrawn = typeof deed !== 'function';
      if (isDrawn && (error instanceof NothingToChoose || error instanceof NotPossible)) return;
      // A tab cannot read past another's sync that broke off, until it reloads.
      const isBehind = error instanceof CacheDamaged && app.disk.apps.size > 1;
      if (!app.killed && !isBehind && !(error instanceof StorageFailed)) throw error;
    }
  }

  private async sync(app: App, fates: readonly Fate[]) {
    this.fates = [...fates];
    const state = await app.sync();
    this.fates = [];
    expect(state.kind).not.toBe('expired');
    if (state.kind === 'failing' && !app.killed) expect(state.message).toMatch(/Busy|some space/);
  }

  private overTheNetwork(api: Api, disk: Disk): Api {
    const carry = async <Result>(request: () => Promise<Result>) => {
      const fate = this.fates.shift() ?? 'arrives';
      if (typeof fate === 'string') this.reach(fate);
      if (fate === 'late') this.late.push(request);
      if (fate === 'dropped' || fate === 'late') throw new Unreachable();
      if (fate === 'busy') throw new Refusal(503, null, 'Busy');
      if (fate === 'repeated') await request();
      const reply = await request();
      if (fate === 'reply lost') throw new Unreachable();
      if (typeof fate === 'object') await this.interrupt(fate.app, fate.meanwhile, disk);
      return reply;
    };
    return {
      ...api,
      sync: (query) => carry(() => api.sync(query)),
      uploadPhoto: (id, file) => carry(() => api.uploadPhoto(id, file)),
      sendBatch: (batch) =>
        carry(async () => {
          await api.sendBatch(batch);
          this.ledger.committed.set(batch.id, batch);
        }),
    };
  }

  private async interrupt(index: number, deed: Deed, syncing: Disk) {
    const app = this.apps[index]!;
    const fates = this.fates.splice(0);
    await this.late
      .shift()?.()
      .catch(() => undefined);
    await app.hearOtherTabs();
    await this.act(index, deed);
    if (app.disk !== syncing) await app.sync();
    this.fates = fates;
  }
}

/** Throws if a promise is broken. `reach` hears of each action and fault that took place. */
export async function play(stack: Stack, script: Script, reach = (_what: string) => {}) {
  // One address may sign up only so many accounts an hour.
  stack.passTime(OVER_AN_HOUR);
  try {
    const world = new World(stack, script, reach);
    await world.begin();
    for (const step of script.steps) await world.take(step);
    await world.end();
  } finally {
    useSizes();
  }
}
