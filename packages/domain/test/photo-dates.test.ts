import { expect, test } from 'vitest';
import {
  addPhotos,
  correctPhotoDate,
  editRecords,
  picturesOf,
  readPastDay,
  readYear,
  recordGroup,
  recordWork,
  type Some,
  type TreeRecord,
  type WorkType,
} from '../src';
import { World } from './world';

const TODAY = '2026-06-20';

function withTrees(...names: string[]) {
  const world = new World();
  const ids = names.map((name) => world.addTree(name));
  const group = () =>
    recordGroup(world.rows('records') as Some<TreeRecord>, world.rows('photos'), []);
  const redate = (date: string) => {
    const type = group().records[0].type as WorkType;
    const work = { type, date, pictures: picturesOf(group()) };
    return editRecords(group(), work, false, world.collection, world.moment);
  };
  const correct = (day: string) => correctPhotoDate(world.rows('photos')[0]!, day, group());
  const prune = (...days: (string | null)[]) => {
    const pictures = days.map((day) => world.picture(day));
    world.act((all, now) => recordWork(ids, { type: 'prune', date: TODAY, pictures }, all, now));
  };
  const photoDays = () => world.rows('photos').map(({ takenOn }) => takenOn);
  const recordDays = () => world.rows('records').map(({ date }) => date);
  return { world, ids, redate, correct, prune, photoDays, recordDays };
}

test('photos follow their record on every tree, but for those that the camera dated', () => {
  const { world, redate, prune, photoDays } = withTrees('Ash', 'Beech');
  prune(null, TODAY);
  const undo = world.apply(redate('1998-04-01'));
  expect(photoDays()).toEqual(['1998-04-01', TODAY, '1998-04-01', TODAY]);
  world.apply(undo);
  expect(photoDays()).toEqual([TODAY, TODAY, TODAY, TODAY]);
});

test('a scan that is a record by itself takes the record along, and they stay together', () => {
  const { world, ids, redate, correct, photoDays, recordDays } = withTrees('Ash');
  world.apply(addPhotos(world.tree(ids[0]!), [world.picture(TODAY)], world.moment));
  world.apply(correct('1998-04-01'));
  expect([photoDays(), recordDays()]).toEqual([['1998-04-01'], ['1998-04-01']]);
  world.apply(redate('1999-05-02'));
  expect(photoDays()).toEqual(['1999-05-02']);
});

test.each(['first', 'last'])('a correction that arrives %s outlasts a redating', (order) => {
  const { world, redate, correct, prune, photoDays, recordDays } = withTrees('Ash', 'Beech');
  prune(null);
  const batches = [correct('1998-04-01'), redate('2026-06-01')];
  for (const writes of order === 'first' ? batches : batches.reverse()) world.apply(writes);
  expect([...photoDays(), ...recordDays()]).toEqual([
    ...['1998-04-01', '1998-04-01'],
    ...['2026-06-01', '2026-06-01'],
  ]);
});

test('a year that is surely a slip is questioned, and an old one is not', () => {
  const days = ['0026-03-01', '0098-03-01', '0202-03-01', '1902-03-01'];
  expect(days.map((day) => readPastDay(day, 'Date', TODAY))).toEqual([
    { problem: 'Date is in the year 26. Did you mean 2026?' },
    { problem: 'Date is in the year 98. Did you mean 1998?' },
    { problem: 'Date is in the year 202. Is a digit wrong or missing?' },
    { value: '1902-03-01' },
  ]);
  expect(['85', '900'].map((year) => readYear(year, 'Germination', TODAY))).toEqual([
    { problem: 'Germination is in the year 85. Did you mean 1985?' },
    { value: 900 },
  ]);
});
