import {
  addPhotos,
  changeTrees,
  completeTodos,
  create,
  deleteTodos,
  deleteTree,
  editRecords,
  editTodos,
  recordWork,
  type RecordGroup,
} from '@bonsai/domain';
import { describe, expect, test } from 'vitest';
import { aTodo } from '../support/rows';
import type { App } from './app';
import { syncAll, WATERING, withServer } from './keeper';
import { shownBy } from './snapshot';

const newKeeper = withServer();

test('Two phones: both edits and both photos end up on both', async () => {
  const { phone, tree, another, agreed } = await newKeeper();
  const tablet = await another();
  const pot = { potLengthCm: 20, potWidthCm: 15, potDepthCm: 5 };
  for (const [app, values] of [
    [phone, { heightCm: 32 }],
    [tablet, pot],
  ] as const) {
    const picture = await app.takePicture();
    await app.save((view, moment) => changeTrees([{ treeId: tree.id, values }], view, moment));
    await app.save((_, moment) => addPhotos(tree, [picture], moment));
  }
  expect(await agreed(phone, tablet)).toMatchObject({
    bonsai: [{ heightCm: 32, ...pot }],
    photos: [{ uploadState: 'uploaded' }, { uploadState: 'uploaded' }],
  });
});

describe('Stale batch', () => {
  async function afterStaleWatering() {
    const keeper = await newKeeper(20);
    const { phone, tree, treeIds } = keeper;
    const tablet = await keeper.another();
    await tablet.save(deleteTree(tree));
    await syncAll(tablet);
    await phone.save((view, moment) => recordWork(treeIds, WATERING, view, moment));
    return { ...keeper, tablet };
  }

  test('19 waterings and the note arrive, and the tree stays deleted', async () => {
    const { phone, tablet, treeIds, agreed } = await afterStaleWatering();
    const note = { ...WATERING, type: 'note' } as const;
    await phone.save((view, moment) => recordWork([treeIds[1]!], note, view, moment));
    const { bonsai, records } = await agreed(phone, tablet);
    expect(bonsai).toHaveLength(19);
    expect(records.map(({ type }) => type).sort()).toEqual(['note', ...Array(19).fill('water')]);
  });

  test('a correction of the whole batch reaches the 19', async () => {
    const { phone, agreed } = await afterStaleWatering();
    const group = { records: (await shownBy(phone)).records, photos: [], entries: [] } as unknown;
    const work = { ...WATERING, notes: 'Rain water' };
    await phone.save((view, moment) =>
      editRecords(group as RecordGroup, work, false, view, moment),
    );
    const { records } = await agreed(phone);
    expect(records.map(({ notes }) => notes)).toEqual(Array(19).fill('Rain water'));
  });
});

describe('one repeating to-do on two offline devices', () => {
  async function withTodo() {
    const keeper = await newKeeper(3);
    const todo = aTodo({ bonsaiId: keeper.tree.id, repeatDays: 7 });
    await keeper.phone.save([create('todos', todo)]);
    await syncAll(keeper.phone);
    const action = async (app: App, alsoOn: string[] = []) => {
      const { writes, undo } = completeTodos([todo], app.moment(), { alsoOn });
      await app.save(writes);
      return undo;
    };
    return { ...keeper, todo, action, tablet: await keeper.another() };
  }

  // In the order of arrival at the server: a capital is a device's Action, a small letter its Undo.
  describe.each([1, 3])('with a record on %d trees', (trees) => {
    test.each([
      ['AB', 'done'],
      ['ABa', 'done'],
      ['ABb', 'done'],
      ['AaB', 'done'],
      ['AaBb', 'open'],
      ['ABab', 'done'],
      ['ABba', 'done'],
    ])('%s leaves it %s', async (order, status) => {
      const { phone, tablet, todo, treeIds, action, agreed } = await withTodo();
      const alsoOn = treeIds.slice(0, trees);
      const undos = { a: await action(phone, alsoOn), b: await action(tablet, alsoOn) };
      for (const letter of order) {
        const app = 'Aa'.includes(letter) ? phone : tablet;
        if (letter === 'a' || letter === 'b') await app.save(undos[letter]);
        await syncAll(app);
      }
      const { todos, openTodos, records } = await agreed(phone, tablet);
      const done = status === 'done';
      expect(todos).toHaveLength(done ? 2 : 1);
      expect(openTodos).toMatchObject([{ dueOn: done ? '2026-06-27' : todo.dueOn }]);
      expect(records.map(({ bonsaiId }) => bonsaiId).sort()).toEqual(done ? alsoOn.sort() : []);
    });
  });

  test('Undo changes nothing once another device has actioned the next to-do', async () => {
    const { phone, tablet, action, agreed } = await withTodo();
    const undo = await action(phone);
    await syncAll(phone, tablet);
    await tablet.save((view, moment) => completeTodos([...view.openTodos.values()], moment).writes);
    const before = await agreed(tablet);
    await phone.save(undo);
    expect(await agreed(phone)).toMatchObject({ records: before.records, todos: { length: 3 } });
  });

  test('an Action on a deleted to-do is skipped, and so is an edit of its successor', async () => {
    const { phone, tablet, todo, action, agreed } = await withTodo();
    await tablet.save(deleteTodos([todo]));
    await syncAll(tablet);
    await action(phone);
    const plan = {
      type: 'wire',
      title: 'Lower branch',
      dueOn: '2026-07-01',
      repeatDays: 7,
    } as const;
    await phone.save((view) => editTodos([...view.openTodos.values()], plan));
    expect(await agreed(phone, tablet)).toMatchObject({ todos: [], records: [] });
  });

  test('in All My Bonsai, the other trees get their record even then', async () => {
    const { phone, tablet, todo, treeIds, action, agreed } = await withTodo();
    await tablet.save(deleteTodos([todo]));
    await syncAll(tablet);
    await action(phone, treeIds);
    const { records } = await agreed(phone, tablet);
    expect(records.map(({ bonsaiId }) => bonsaiId).sort()).toEqual(treeIds.slice(1).sort());
  });
});
