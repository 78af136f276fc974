import {
  addPhotos,
  changeTrees,
  deleteTree,
  editRecords,
  recordWork,
  type RecordGroup,
} from '@bonsai/domain';
import { describe, expect, test } from 'vitest';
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
    const note = { ...WATERING, type: 'note', notes: 'Moss' } as const;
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
