import * as domain from '@bonsai/domain';
import type { App } from '../device/app';
import { shownBy } from '../device/snapshot';

/** Gives a whole number below `bound`. */
export type Roll = (bound: number) => number;

export class NothingToChoose extends Error {}

/** What a keeper sees and chooses from, on one device at one moment. */
export async function sceneOf(app: App, roll: Roll) {
  const shown = await shownBy(app);
  const moment = app.moment();
  const one = <Item>(items: readonly Item[]) => {
    if (items.length === 0) throw new NothingToChoose();
    return items[roll(items.length)]!;
  };
  const some = <Item>(items: readonly Item[]) => {
    const sure = one(items);
    return items.filter((item) => item === sure || roll(3) > 0);
  };
  const day = () => domain.addDays(moment.today, -roll(12));
  const words = () => `${one(['Moss', 'Érable', '盆栽', '🌳🌲'])} ${roll(1000)}`;
  const pictures = (count: number) =>
    Promise.all(Array.from({ length: count }, () => app.takePicture()));
  const ownedBy = <Row extends { bonsaiId: string }>(rows: Row[], { id }: domain.Tree) =>
    rows.filter(({ bonsaiId }) => bonsaiId === id);
  const entries = shown.records.filter(({ type }) => type === 'propertyChange');
  const kind = () => {
    const { type, kindId } = one(domain.allKinds(app.view.kinds));
    return { type, kindId };
  };
  const maybeId = (rows: { id: string }[]) => one([null, ...rows.map(({ id }) => id)]);
  return {
    ...{ ...shown, view: app.view, moment, roll, one, some, day, words, pictures, ownedBy },
    ...{ entries, maybeId },
    treeIds: () => some(shown.bonsai).map(({ id }) => id),
    kind,
    work: () => ({
      ...kind(),
      date: day(),
      notes: one(['', words(), words()]),
      details: one<Record<string, string>>([{}, {}, { product: words() }, { part: words() }]),
    }),
    plan: () => ({
      ...kind(),
      title: words(),
      dueOn: day(),
      repeatDays: one([null, 1, 7]),
      repeatMonths: one([[], [], [3, 4, 12]]),
      repeatYearlyOn: one([null, null, '02-29']),
    }),
    mix: () => ({ name: words(), components: [{ type: words(), parts: 1 + roll(9) }] }),
    todoGroup() {
      const todo = one(shown.openTodos);
      const group = shown.openTodos.filter(({ batchId }) => batchId && batchId === todo.batchId);
      return group.length > 0 && roll(3) > 0 ? group : [todo];
    },
    group(whole: boolean): domain.RecordGroup {
      const record = one(shown.records.filter(({ type }) => type !== 'propertyChange'));
      const key = domain.batchKey(record);
      const rest = shown.records.filter((each) => each !== record && domain.batchKey(each) === key);
      const records: domain.RecordGroup['records'] = [record, ...(whole ? rest : [])];
      return domain.recordGroup(records, shown.photos, entries);
    },
  };
}

export type Scene = Awaited<ReturnType<typeof sceneOf>>;

/** A seeded Lehmer generator. */
export function rollsOf(seed: number): Roll {
  let state = (seed % 2_147_483_646) + 1;
  return (bound) => (state = (state * 48_271) % 2_147_483_647) % bound;
}
