import * as v from 'valibot';
import { changeField, pottingChangeField } from './change-fields';
import {
  booleanField,
  choiceField,
  dayField,
  idField,
  listField,
  mapField,
  nameField,
  numberField,
  objectMessage,
  optionalList,
  orderField,
  orEmpty,
  orNull,
  textField,
  timeField,
} from './fields';
import { LIMITS, RANGES } from './limits';
import { HIDEABLE_PROPERTIES, PROPERTY_FIELDS } from './properties';
import { storagePathField } from './storage-paths';
import { TODO_PLAN_FIELDS } from './todo-fields';
import { TREE_PLACE_FIELDS } from './tree-places';
import { RECORD_TYPES, WORK_TYPES } from './work-types';

const garden = {
  id: idField,
  name: nameField('Name', LIMITS.gardenName),
  sortIndex: orderField,
  createdAt: timeField,
};

const tag = {
  id: idField,
  name: nameField('Name', LIMITS.tagName),
  createdAt: timeField,
};

const bonsai = {
  id: idField,
  ...PROPERTY_FIELDS,
  /** By the id of the keeper's own property. A number is held as its text, such as "12.5". */
  ownValues: mapField(idField, textField('Value'), LIMITS.treeValues),
  /** For each property, the day as of which its value is known, and when that was saved. */
  propertyDays: mapField(textField('Property'), dayField('Day'), LIMITS.treeValues),
  propertyTimes: mapField(textField('Property'), timeField, LIMITS.treeValues),
  /** Where it stood before its last move. The nil UUID stands for no garden. */
  previousGardenId: orNull(idField),
  ...TREE_PLACE_FIELDS,
  story: orEmpty(textField('Story', LIMITS.story)),
  coverPhotoId: orNull(idField),
  createdAt: timeField,
  updatedAt: timeField,
};

const TOO_MANY_PHOTOS = `A record takes at most ${LIMITS.recordPhotos} photos`;
const TOO_MUCH_POTTING = `A repot sets at most ${LIMITS.pottingValues} properties`;

const record = {
  id: idField,
  bonsaiId: idField,
  type: choiceField('Type', RECORD_TYPES),
  /** One of the keeper's own kinds of work, which counts as `type`. */
  kindId: orNull(idField),
  date: dayField('Date'),
  notes: orEmpty(textField('Notes', LIMITS.notes)),
  photoIds: optionalList(idField, LIMITS.recordPhotos, TOO_MANY_PHOTOS),
  details: mapField(textField('Detail'), textField('Detail'), LIMITS.recordDetails),
  /** The pot and mix that a repot put the tree into. */
  potting: optionalList(pottingChangeField, LIMITS.pottingValues, TOO_MUCH_POTTING),
  change: orNull(changeField),
  fromTodoId: orNull(idField),
  batchId: orNull(idField),
  /** With a derived id: names the save that made it, for as long as that save alone may undo it. */
  completionId: orNull(idField),
  createdAt: timeField,
};

const todo = {
  id: idField,
  bonsaiId: idField,
  type: choiceField('Type', WORK_TYPES),
  kindId: orNull(idField),
  title: orEmpty(textField('Title')),
  dueOn: dayField('Due date'),
  ...TODO_PLAN_FIELDS,
  status: choiceField('Status', ['open', 'done']),
  doneRecordId: orNull(idField),
  batchId: orNull(idField),
  /** Names the Action that closed it or moved it on, for as long as that Action alone may take it back. */
  completionId: orNull(idField),
  createdAt: timeField,
};

const photo = {
  id: idField,
  bonsaiId: idField,
  storagePath: storagePathField,
  width: numberField('Width', RANGES.pixels),
  height: numberField('Height', RANGES.pixels),
  takenOn: dayField('Photo date'),
  /** Who gave it a date of its own. Without one, it follows a record that has its date. */
  datedBy: orNull(choiceField('Dated by', ['camera', 'keeper'])),
  // The server owns this, so whatever is sent passes.
  uploadState: v.fallback(v.picklist(['pending', 'uploaded']), 'pending'),
  createdAt: orNull(timeField),
};

export const COMPONENT_FIELDS = {
  type: nameField('Component'),
  parts: numberField('Parts', RANGES.parts),
};
export const COMPONENT_COUNT_MESSAGE = `A mix has 1 to ${LIMITS.components} components`;

const substrate = {
  id: idField,
  name: nameField('Name'),
  components: v.pipe(
    listField(
      v.strictObject(COMPONENT_FIELDS, objectMessage),
      LIMITS.components,
      COMPONENT_COUNT_MESSAGE,
    ),
    v.minLength(1, COMPONENT_COUNT_MESSAGE),
  ),
  createdAt: timeField,
};

const TOO_MANY_CHOICES = `A property has at most ${LIMITS.choices} choices`;

export const choiceNameField = nameField('Choice');

const ownProperty = {
  id: idField,
  name: nameField('Name', LIMITS.propertyName),
  kind: choiceField('Kind', ['text', 'number', 'choice']),
  unit: orEmpty(textField('Unit', LIMITS.unit)),
  choices: optionalList(choiceNameField, LIMITS.choices, TOO_MANY_CHOICES),
  sortIndex: orderField,
  hiddenAt: orNull(timeField),
  createdAt: timeField,
};

/** A kind of work of the keeper's own, or their changes to a built-in one. Empty text keeps the type's. */
const kind = {
  id: idField,
  type: choiceField('Type', WORK_TYPES),
  name: orEmpty(textField('Name', LIMITS.kindName)),
  icon: orEmpty(textField('Icon', LIMITS.kindName)),
  sortIndex: orderField,
  hiddenAt: orNull(timeField),
  createdAt: timeField,
};

export const SETTINGS_FIELDS = {
  visibleProperties: listField(textField('Property'), 100, 'At most 100 properties are listed'),
  logPropertyChanges: booleanField,
  showAllGarden: booleanField,
  units: choiceField('Units', ['cm', 'in']),
};

/** Each table's fields, with the tables that others point at first. */
export const ROW_FIELDS = {
  gardens: garden,
  substrates: substrate,
  tags: tag,
  properties: ownProperty,
  kinds: kind,
  bonsai,
  photos: photo,
  todos: todo,
  records: record,
};

type Values<Fields extends v.ObjectEntries> = {
  [Name in keyof Fields]: v.InferOutput<Fields[Name]>;
};

export type Table = keyof typeof ROW_FIELDS;
export type Rows = { [T in Table]: Values<(typeof ROW_FIELDS)[T]> };
export type Row<T extends Table = Table> = Rows[T];

export type Garden = Rows['gardens'];
export type Substrate = Rows['substrates'];
export type Tag = Rows['tags'];
export type OwnProperty = Rows['properties'];
export type KindRow = Rows['kinds'];
export type Tree = Rows['bonsai'];
export type Photo = Rows['photos'];
export type Todo = Rows['todos'];
export type TreeRecord = Rows['records'];
export type PropertyChange = NonNullable<TreeRecord['change']>;
export type PottingChange = TreeRecord['potting'][number];
export type Settings = Values<typeof SETTINGS_FIELDS>;
export type Units = Settings['units'];

export const TABLES = Object.keys(ROW_FIELDS) as readonly Table[];

export function perTable<Value>(make: (table: Table) => Value): Record<Table, Value> {
  return Object.fromEntries(TABLES.map((table) => [table, make(table)])) as Record<Table, Value>;
}

/** For code that is driven by a list of field names. */
export function fieldValue(row: object, name: string): unknown {
  return (row as Record<string, unknown>)[name];
}

/** The Action that alone may undo a record or a to-do. Rows of other tables have none. */
export const completionIdOf = (row: Row): string | null =>
  'completionId' in row ? row.completionId : null;

export const DEFAULT_SETTINGS: Settings = {
  visibleProperties: HIDEABLE_PROPERTIES.map((property) => property.key),
  logPropertyChanges: true,
  showAllGarden: true,
  units: 'cm',
};
