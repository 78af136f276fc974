import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  addTree,
  changeTrees,
  correctEntry,
  deleteEntries,
  isChangeEntry,
  planChanges,
  shownChanges,
  timelineOf,
  type ChangeEntry,
  type Write,
} from '../src';
import { World } from './world';

const TODAY = new World().today;
const ADDED_DAYS_AGO = 20;
const dayAt = (daysAgo: number) => addDays(TODAY, -daysAgo);

function worldAfter(batches: readonly Write[][]): World {
  const world = new World();
  for (const writes of batches) world.apply(writes);
  return world;
}

function plant() {
  const moment = { ...new World().moment, today: dayAt(ADDED_DAYS_AGO) };
  const writes = addTree({ name: 'Ash', heightCm: 500 }, moment);
  return { planted: writes as Write[], treeId: writes[0].row.id };
}

function put(world: World, treeId: string, heightCm: number, day: string, logs = true): Write[] {
  const { collection, moment } = world;
  const settings = { ...collection.settings, logPropertyChanges: logs };
  return changeTrees([{ treeId, values: { heightCm } }], { ...collection, settings }, moment, {
    day,
  });
}

const entriesOf = (world: World) => world.history().filter(isChangeEntry);

/** All that a keeper can see of the height. */
function seen(world: World, treeId: string) {
  const changes = shownChanges(world.history(), world.collection);
  const points = timelineOf(world.tree(treeId), 'heightCm', world.history(), world.collection);
  return {
    present: world.tree(treeId).heightCm,
    points: points.map(({ day, text, entry }) => [day, text, entry && changes.get(entry.id)?.from]),
  };
}

interface Fact {
  day: string;
  value: number;
  entryId?: string | undefined;
}

/** The rules, worked out on a plain list with none of the product's code. */
class Notebook {
  private facts: Fact[] = [{ day: dayAt(ADDED_DAYS_AGO), value: 500 }];

  add(fact: Fact) {
    const isKept = fact.entryId ?? fact.day > this.facts.at(-1)!.day;
    if (isKept) this.set([...this.facts, fact]);
  }

  change(entryId: string, values: Partial<Fact> | null) {
    this.set(
      this.facts.flatMap((fact) =>
        fact.entryId !== entryId ? fact : values ? { ...fact, ...values } : [],
      ),
    );
  }

  /** Of two values in a row that were not logged, the later has overwritten the earlier. */
  private set(facts: Fact[]) {
    facts.sort((a, b) => a.day.localeCompare(b.day));
    this.facts = facts.filter(
      (fact, index) => fact.entryId ?? facts[index + 1]?.entryId ?? index === facts.length - 1,
    );
  }

  get seen() {
    return {
      present: this.facts.at(-1)!.value,
      points: this.facts.map(({ day, value, entryId }, index) => [
        day,
        `${value}`,
        entryId && `${this.facts[index - 1]?.value ?? ''}`,
      ]),
    };
  }
}

const otherDays = (length: number) =>
  fc.uniqueArray(
    fc.integer({ min: 0, max: 60 }).filter((daysAgo) => daysAgo !== ADDED_DAYS_AGO),
    { minLength: length, maxLength: length },
  );

test('values on different days give one timeline, in any order of entry and of arrival', () => {
  const order = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 });
  const property = fc.property(
    otherDays(6),
    order,
    order,
    fc.boolean(),
    (days, entry, arrival, logs) => {
      const { planted, treeId } = plant();
      const oneDevice = worldAfter([planted]);
      for (const n of entry) oneDevice.apply(put(oneDevice, treeId, 10 + n, dayAt(days[n]!), logs));
      const offline = days.map((ago, n) =>
        put(worldAfter([planted]), treeId, 10 + n, dayAt(ago), logs),
      );
      const server = worldAfter([planted, ...arrival.map((n) => offline[n]!)]);
      expect(seen(server, treeId)).toEqual(seen(oneDevice, treeId));
      const newest = Math.min(...days);
      expect(server.tree(treeId).heightCm).toBe(
        newest < ADDED_DAYS_AGO ? 10 + days.indexOf(newest) : 500,
      );
      expect(entriesOf(server)).toHaveLength(logs ? 6 : 0);
    },
  );
  fc.assert(property, { seed: 14, numRuns: 60 });
});

test('three devices that add, correct, redate and delete while offline end with the one true timeline', () => {
  const STEPS = 16;
  const step = fc.record({
    device: fc.nat(2),
    act: fc.constantFrom('log', 'log', 'log', 'unlogged', 'correct', 'redate', 'delete'),
    pick: fc.nat(),
    syncs: fc.boolean(),
  });
  const steps = fc.array(step, { minLength: 4, maxLength: STEPS, size: 'max' });
  const property = fc.property(steps, otherDays(STEPS + 1), (script, days) => {
    const { planted, treeId } = plant();
    const arrived = [planted];
    const server = worldAfter(arrived);
    const notebook = new Notebook();
    const devices = [0, 1, 2].map(() => ({
      world: worldAfter(arrived),
      unsent: [] as { writes: Write[]; note: () => void }[],
    }));
    const sync = (device: (typeof devices)[0]) => {
      for (const { writes, note } of device.unsent.splice(0)) {
        arrived.push(writes);
        server.apply(writes);
        note();
        expect(seen(server, treeId)).toEqual(notebook.seen);
      }
      device.world = worldAfter(arrived);
    };

    script.forEach(({ device: index, act, pick, syncs }, n) => {
      const device = devices[index]!;
      const { world } = device;
      const [day, value] = [dayAt(days[n]!), 10 + n];
      const entry: ChangeEntry | undefined = entriesOf(world)[pick % entriesOf(world).length];
      const save = (writes: Write[], note: () => void) => {
        world.apply(writes);
        if (writes.length > 0) device.unsent.push({ writes, note });
      };
      if (act === 'log' || act === 'unlogged') {
        const writes = put(world, treeId, value, day, act === 'log');
        const entryId = writes.find((write) => write.op === 'create')?.row.id;
        save(writes, () => notebook.add({ day, value, entryId }));
      } else if (entry && act === 'delete') {
        save(deleteEntries([entry], []), () => notebook.change(entry.id, null));
      } else if (entry) {
        const correction = act === 'redate' ? { day } : { values: { heightCm: value } };
        const noted = act === 'redate' ? { day } : { value };
        save(correctEntry(entry, correction, world.collection), () =>
          notebook.change(entry.id, noted),
        );
      }
      if (syncs) sync(device);
    });
    for (const device of devices) sync(device);

    // Logging a value and deleting it leaves things as they were, and so does any Undo.
    const before = seen(server, treeId);
    const day = dayAt(days[STEPS]!);
    const [planned] = planChanges(
      server.tree(treeId),
      { heightCm: 999 },
      server.collection,
      day,
      TODAY,
    );
    server.apply(server.apply(put(server, treeId, 999, day)));
    expect(seen(server, treeId)).toEqual(before);
    server.apply(put(server, treeId, 999, day));
    expect(server.tree(treeId).heightCm === 999).toBe(planned?.effect === 'present');
    server.apply(
      deleteEntries(
        entriesOf(server).filter(({ change }) => change.to === '999'),
        [],
      ),
    );
    expect(seen(server, treeId)).toEqual(before);
    for (const { id } of entriesOf(server)) {
      const entry = () => entriesOf(server).find((each) => each.id === id)!;
      server.apply(server.apply(deleteEntries([entry()], [])));
      expect(seen(server, treeId)).toEqual(before);
      server.apply(server.apply(correctEntry(entry(), { day }, server.collection)));
      expect(seen(server, treeId)).toEqual(before);
    }
  });
  fc.assert(property, { seed: 14, numRuns: 100 });
});
