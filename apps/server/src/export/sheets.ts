import {
  kindOfWork,
  labelsOf,
  recordColumns,
  treeColumns,
  type Row,
  type Settings,
  type SheetColumn,
  type SheetSource,
  type Table,
} from '@bonsai/domain';

type Values<Item> = Record<string, SheetColumn<Item>['value']>;

export interface Sheet<Item> {
  file: string;
  columns: SheetColumn<Item>[];
}

/** A sheet that is for people to read, and that no import takes back. */
function sheet<Item>(file: string, values: Values<Item>): Sheet<Item> {
  const columns = Object.entries(values).map(([header, value]) => ({
    header,
    role: 'skip',
    value,
  }));
  return { file, columns };
}

const yesOrNo = (isSo: unknown): string => (isSo ? 'Yes' : 'No');

function idAndTime(what: string): Values<Row> {
  return { [`${what} ID`]: ({ id }) => id, 'Saved at': ({ createdAt }) => createdAt };
}

/** The sheet of each table. */
export function sheetsOf(source: SheetSource): { [T in Table]: Sheet<Row<T>> } {
  const treeName = ({ bonsaiId }: { bonsaiId: string }) => source.trees.get(bonsaiId)?.name;
  return {
    bonsai: { file: 'trees.csv', columns: treeColumns(source) },
    records: { file: 'records.csv', columns: recordColumns(source) },
    todos: sheet<Row<'todos'>>('todos.csv', {
      Due: ({ dueOn }) => dueOn,
      Tree: treeName,
      Work: (todo) => kindOfWork(todo, source.kinds).name,
      Title: ({ title }) => title,
      Status: ({ status }) => status,
      'Repeats every (days)': ({ repeatDays }) => repeatDays,
      'In months': ({ repeatMonths }) => repeatMonths.join(', '),
      'Repeats yearly on (month-day)': ({ repeatYearlyOn }) => repeatYearlyOn,
      'Wire check every (days)': ({ checkDays }) => checkDays,
      Outcome: ({ outcome }) => (outcome === 'stillFine' ? 'still fine' : outcome),
      'Series ID': ({ occurrenceOf }) => occurrenceOf,
      'Tree ID': ({ bonsaiId }) => bonsaiId,
      'Record ID': ({ doneRecordId }) => doneRecordId,
      'Batch ID': ({ batchId }) => batchId,
      ...idAndTime('To-do'),
    }),
    photos: sheet<Row<'photos'>>('photos.csv', {
      Date: ({ takenOn }) => takenOn,
      Tree: treeName,
      File: ({ id }) => source.photoPath?.(id) ?? 'Not on the server',
      'Dated by': ({ datedBy }) => datedBy,
      'Width (px)': ({ width }) => width,
      'Height (px)': ({ height }) => height,
      'Tree ID': ({ bonsaiId }) => bonsaiId,
      ...idAndTime('Photo'),
    }),
    substrates: sheet('substrates.csv', {
      Name: ({ name }) => name,
      'Components (parts)': ({ components }) =>
        components.map(({ type, parts }) => `${type} (${parts})`).join(', '),
      ...idAndTime('Substrate'),
    }),
    gardens: sheet('gardens.csv', {
      Name: ({ name }) => name,
      Order: ({ sortIndex }) => sortIndex,
      ...idAndTime('Garden'),
    }),
    tags: sheet('tags.csv', { Name: ({ name }) => name, ...idAndTime('Tag') }),
    properties: sheet('properties.csv', {
      Name: ({ name }) => name,
      Kind: ({ kind }) => kind,
      Unit: ({ unit }) => unit,
      Choices: ({ choices }) => choices.join('\n'),
      Hidden: ({ hiddenAt }) => yesOrNo(hiddenAt),
      Order: ({ sortIndex }) => sortIndex,
      ...idAndTime('Property'),
    }),
    kinds: sheet('kinds-of-work.csv', {
      Name: ({ name, type }) => name || labelsOf(type).action,
      'Counts as': ({ type }) => labelsOf(type).action,
      Icon: ({ icon }) => icon,
      Hidden: ({ hiddenAt }) => yesOrNo(hiddenAt),
      Order: ({ sortIndex }) => sortIndex,
      ...idAndTime('Kind'),
    }),
  };
}

export const SETTINGS_SHEET = sheet<Settings>('settings.csv', {
  Units: ({ units }) => units,
  'Show All My Bonsai': ({ showAllGarden }) => yesOrNo(showAllGarden),
  'Log property changes': ({ logPropertyChanges }) => yesOrNo(logPropertyChanges),
  'Shown on a bonsai': ({ visibleProperties }) => visibleProperties.join(', '),
});
