import * as domain from '@bonsai/domain';
import type { Scene } from './scene';

/** Gives the writes of one thing that a keeper does, chosen from what the device shows. */
export type Action = (scene: Scene) => domain.Write[] | Promise<domain.Write[]>;

/** A new entry is all that a new action needs: it is then drawn, undone, redone and checked. */
export const ACTIONS = {
  addGarden: (s) => domain.addGarden(s.words(), s.view.gardens, s.moment),
  renameGarden: (s) => domain.renameGarden(s.one(s.gardens), s.words()),
  shiftGarden: (s) => domain.shiftGarden(s.one(s.gardens), s.one([-1, 1]), s.view.gardens),
  deleteGarden(s) {
    const garden = s.one(s.gardens);
    const trees = s.bonsai.filter(({ gardenId }) => gardenId === garden.id);
    return domain.deleteGarden(garden, s.one([[], trees]), s.moment);
  },
  addTree: (s) => domain.addTree({ name: s.words(), gardenId: s.maybeId(s.gardens) }, s.moment),
  editTree(s) {
    const values = s.one([
      { name: s.words(), heightCm: 1 + s.roll(90) },
      { species: s.words(), substrateId: s.maybeId(s.substrates) },
      { gardenId: s.maybeId(s.gardens) },
      Object.fromEntries(s.properties.map(({ id }) => [id, s.one([s.words(), null])])),
    ]);
    return domain.changeTrees([{ treeId: s.one(s.bonsai).id, values }], s.view, s.moment, {
      day: s.day(),
    });
  },
  measure(s) {
    const edits = s.treeIds().map((treeId) => ({ treeId, values: { heightCm: 1 + s.roll(90) } }));
    return domain.changeTrees(edits, s.view, s.moment);
  },
  correctEntry(s) {
    const correction = s.one([
      { day: s.day() },
      { values: { heightCm: 1 + s.roll(90) }, reason: s.words() },
    ]);
    return domain.correctEntry(s.one(s.entries.filter(domain.isChangeEntry)), correction, s.view);
  },
  addOwnProperty: (s) =>
    domain.addOwnProperty(
      { name: s.words(), kind: 'choice', unit: '', choices: [s.words()] },
      s.view,
      s.moment,
    ),
  editOwnProperty(s) {
    const property = s.one(s.properties);
    return s.one([
      domain.editOwnProperty(property, {
        name: s.words(),
        unit: '',
        choices: [...property.choices, s.words()],
      }),
      domain.showOwnProperty(property, s.one([true, false]), s.moment),
      domain.shiftOwnProperty(property.id, s.one([-1, 1]), s.view),
    ]);
  },
  restoreOldValue: (s) => domain.restoreOldValue(s.one(s.entries), s.view, s.moment),
  move: (s) => domain.moveTrees(s.treeIds(), s.maybeId(s.gardens), s.view, s.moment),
  moveBack: (s) =>
    domain.moveEach(domain.wayBack(s.bonsai, s.view.gardens).edits, s.view, s.moment),
  tag(s) {
    const removeIds = s.tags.filter(() => s.roll(3) === 0).map(({ id }) => id);
    const add = [s.one([s.words(), ...s.tags.map(({ name }) => name)])];
    return domain.tagTrees(s.treeIds(), { add, removeIds }, s.view, s.moment);
  },
  renameTag: (s) =>
    domain.renameTag(s.one(s.tags), s.one([s.words(), s.one(s.tags).name]), s.view.tags),
  deleteTag: (s) => domain.deleteTag(s.one(s.tags), s.view.tags),
  noLongerKept(s) {
    const departure = { reason: s.one(domain.DEPARTURE_REASONS), day: s.day(), note: s.words() };
    return domain.setDeparture([s.one(s.bonsai).id], departure, s.view, s.moment);
  },
  bringBack: (s) =>
    domain.setDeparture(
      [s.one(s.bonsai.filter(({ departure }) => departure)).id],
      null,
      s.view,
      s.moment,
    ),
  walkOrder: (s) => domain.setWalkOrder(s.treeIds().reverse(), s.view, s.moment),
  deleteTree: (s) => domain.deleteTree(s.one(s.bonsai)),
  clone(s) {
    const tree = s.one(s.bonsai);
    const belongings = {
      photos: s.ownedBy(s.photos, tree),
      records: s.one([[], s.ownedBy(s.records, tree)]),
      todos: s.one([[], s.ownedBy(s.todos, tree)]),
    };
    return domain.cloneTree(tree, s.words(), belongings, s.moment);
  },
  writeStory(s) {
    const tree = s.one(s.bonsai);
    const line = `${s.moment.newId()} ${s.words().repeat(s.roll(40))}`;
    return domain.writeStory(tree, `${tree.story}\n${line}`, tree.story, s.moment);
  },
  record: (s) => domain.recordWork(s.treeIds(), s.work(), s.view, s.moment),
  async recordWithPhoto(s) {
    const work = { ...s.work(), pictures: await s.pictures(1) };
    return domain.recordWork(s.treeIds(), work, s.view, s.moment);
  },
  repot(s) {
    const values = { substrateId: s.maybeId(s.substrates), potLengthCm: 10 + s.roll(20) };
    const work = { ...s.work(), type: 'repot', kindId: null } as const;
    return domain.recordWork(s.treeIds(), { ...work, potting: values }, s.view, s.moment);
  },
  correctRepot(s) {
    const repot = s.one(s.records.filter(({ type }) => type === 'repot'));
    const potting = s.one([
      {},
      { substrateId: s.maybeId(s.substrates) },
      { potLengthCm: 10 + s.roll(20) },
    ]);
    const group = domain.recordGroup([repot], s.photos, s.entries);
    const work = {
      type: 'repot',
      date: s.day(),
      potting,
      pictures: domain.picturesOf(group),
    } as const;
    return domain.editRecords(group, work, true, s.view, s.moment);
  },
  addKind: (s) =>
    domain.addKind({ ...s.one(domain.SUGGESTED_KINDS), name: s.words() }, s.view, s.moment),
  editKind: (s) => domain.editKind(s.kind(), { name: s.words(), icon: 'sun' }, s.view),
  showKind: (s) => domain.showKind(s.kind(), s.one([true, false]), s.view, s.moment),
  shiftKind: (s) => domain.shiftKind(s.kind(), s.one([-1, 1]), s.view),
  async editRecords(s) {
    const whole = s.one([true, false]);
    const group = s.group(whole);
    const work = {
      ...s.work(),
      pictures: [...s.one([[], domain.picturesOf(group)]), ...(await s.pictures(s.one([0, 0, 1])))],
    };
    return domain.editRecords(group, work, !whole, s.view, s.moment);
  },
  deleteRecords: (s) => domain.deleteWork(s.group(s.one([true, false])), s.view, s.moment),
  deleteEntry: (s) => domain.deleteEntries([s.one(s.entries)], s.records),
  regroup: (s) => domain.setBatchTrees(s.group(true), s.treeIds(), s.view, s.moment, s.records),
  repeat: (s) => domain.repeatToday(s.group(true), s.view, s.moment),
  plan: (s) => domain.planWork(s.treeIds(), s.plan(), s.view, s.moment),
  editTodos: (s) => domain.editTodos(s.todoGroup(), s.plan()),
  deleteTodos: (s) => domain.deleteTodos(s.one([s.todoGroup(), [s.one(s.todos)]])),
  action(s) {
    const options = s.one([
      {},
      { alsoOn: s.bonsai.map(({ id }) => id) },
      { recorded: s.records.slice(0, 3) },
    ]);
    return domain.completeTodos(s.todoGroup(), s.view, s.moment, {
      ...options,
      madeToday: s.records,
    });
  },
  doneOnSome: (s) =>
    domain.completeTodos(s.some(s.todoGroup()), s.view, s.moment, { madeToday: s.records }),
  skip: (s) => domain.skipTodos(s.todoGroup(), s.moment),
  postpone: (s) => domain.postponeTodos(s.some(s.openTodos), s.one([1, 7]), s.moment),
  stillFine: (s) => domain.markStillFine(s.todoGroup(), s.one([14, 42]), s.moment),
  reopen: (s) =>
    domain.reopenTodo(s.one(s.todos.filter(({ status }) => status === 'done')), s.view, s.moment),
  followUp: (s) => domain.planFollowUp(s.group(true).records, s.one([10, 42]), s.view, s.moment),
  datePhoto: (s) => domain.correctPhotoDate(s.one(s.photos), s.day(), s),
  async addPhotos(s) {
    const tree = s.one(s.bonsai);
    const taken = (await s.pictures(1 + s.roll(2))).map((each) => ({ ...each, takenOn: s.day() }));
    return domain.addPhotos(tree, taken, s.moment);
  },
  setCover(s) {
    const photo = s.one(s.photos);
    return domain.setCover(s.view.trees.get(photo.bonsaiId)!, photo, s.moment);
  },
  deletePhoto: (s) => domain.deletePhoto(s.one(s.photos), s.records),
  deleteBatchPhoto(s) {
    const group = s.group(true);
    return domain.deleteBatchPhoto(s.one(domain.picturesOf(group)), group);
  },
  addSubstrate: (s) => domain.addSubstrate(s.mix(), s.moment),
  editSubstrate: (s) => domain.editSubstrate(s.one(s.substrates), s.mix()),
  cloneSubstrate: (s) => domain.cloneSubstrate(s.one(s.substrates), s.moment),
  deleteSubstrate: (s) => domain.deleteSubstrate(s.one(s.substrates)),
  settings: (s) =>
    s.one([
      domain.changeSettings({ units: s.one(['cm', 'in']) }),
      domain.changeSettings({ logPropertyChanges: s.roll(3) > 0 }),
      domain.showProperty('heightCm', s.one([true, false]), s.view.settings),
    ]),
} satisfies Record<string, Action>;

export type ActionName = keyof typeof ACTIONS;
export const ACTION_NAMES = Object.keys(ACTIONS) as ActionName[];
