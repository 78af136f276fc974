import {
  batchTitle,
  DEPARTURE_LABELS,
  detailTexts,
  excerptOf,
  kindOfWork,
  pottingTexts,
  showChange,
  titleOf,
  treeIdsOf,
  type Day,
  type Formats,
  type TextSearch,
  type Tree,
  type TreeRecord,
} from '@bonsai/domain';
import type { ReactNode } from 'react';
import { EntryRow } from '@/components/EntryRow';
import { MarkedText } from '@/components/MarkedText';
import { Text } from '@/components/Text';
import { capitalise, dotted, nearDay } from '@/core/format';
import { useCollection, useKinds } from '@/stores/collection';
import { useFormats } from '@/stores/formats';
import { useOldValues } from '@/stores/old-values';
import { iconOf } from '../kinds/kind-icons';
import {
  openBatch,
  openStory,
  openTodoEditor,
  openTree,
  openTreeTodos,
} from '../navigation/destinations';
import { dueText } from '../todos/due-text';
import { useWho } from '../tree-names/name-trees';
import type { Result } from './use-search';

const SHOWN_TEXTS = 3;

function Found({ texts, search }: { texts: string[]; search: TextSearch }): ReactNode {
  return [...new Set(texts.filter(Boolean))].slice(0, SHOWN_TEXTS).map((text) => (
    <Text key={text} kind="meta" numberOfLines={3}>
      <MarkedText {...excerptOf(text, search)} />
    </Text>
  ));
}

function textsOf(record: TreeRecord, formats: Formats): string[] {
  const { change, notes } = record;
  const details = dotted(...pottingTexts([record], formats), ...detailTexts(record));
  return [change ? showChange(change, formats) : details, notes];
}

interface TextsProps {
  records: TreeRecord[];
  search: TextSearch;
}

/** What only some trees of a batch have, such as a pot, is left out unless it was found. */
function RecordTexts({ records, search }: TextsProps): ReactNode {
  const formats = useFormats();
  const byRecord = records.map((record) => textsOf(record, formats));
  const isOneTree = treeIdsOf(records).length === 1;
  const isShown = (text: string): boolean =>
    isOneTree || byRecord.every((texts) => texts.includes(text)) || search.ranges(text).length > 0;
  return <Found texts={byRecord.flat().filter(isShown)} search={search} />;
}

/** Old values are read from the history, which the rows of other records are spared. */
function ChangeTexts({ records, search }: TextsProps): ReactNode {
  return <RecordTexts records={records.map(useOldValues(records))} search={search} />;
}

const standingOf = ({ departure }: Tree): string =>
  departure ? DEPARTURE_LABELS[departure.reason] : '';

function treeIdsIn(result: Result): readonly string[] {
  if (result.kind === 'todo') return treeIdsOf(result.todos);
  return 'row' in result ? result.row.treeIds : [];
}

interface Props {
  result: Result;
  search: TextSearch;
  today: Day;
}

/** One thing that a search found, with the match marked. A tap opens it. */
export function ResultRow({ result, search, today }: Props): ReactNode {
  const kinds = useKinds();
  const properties = useCollection((view) => view.properties);
  const who = useWho(treeIdsIn(result));
  if (result.kind === 'tree') {
    const { tree, values } = result.match;
    const title = <MarkedText text={tree.name} ranges={search.ranges(tree.name)} />;
    const open = (): void => openTree(tree.id);
    return (
      <EntryRow icon="tree" title={title} when={standingOf(tree)} hint="forward" onPress={open}>
        <Found texts={values.map(({ label, text }) => `${label}: ${text}`)} search={search} />
      </EntryRow>
    );
  }
  if (result.kind === 'story') {
    const { tree } = result;
    const open = (): void => openStory(tree.id);
    return (
      <EntryRow icon="book" title={tree.name} when={standingOf(tree)} hint="forward" onPress={open}>
        <Found texts={[tree.story]} search={search} />
      </EntryRow>
    );
  }
  if (result.kind === 'todo') {
    const [todo] = result.todos;
    const open = (): void => openTodoEditor(result.todos);
    const when = capitalise(dueText(todo, today));
    return (
      <EntryRow icon="calendar" title={who} when={when} hint="forward" onPress={open}>
        <Found texts={[titleOf(todo, kinds)]} search={search} />
      </EntryRow>
    );
  }
  const { records, treeIds, day } = result.row;
  const [record] = records;
  const isDone = result.kind === 'doneTodo';
  const Texts = record.change ? ChangeTexts : RecordTexts;
  return (
    <EntryRow
      icon={isDone ? 'check' : iconOf(kindOfWork(record, kinds))}
      title={dotted(isDone ? 'Done' : batchTitle(records, { properties, kinds }), who)}
      when={capitalise(nearDay(day, today))}
      hint="forward"
      onPress={() => (isDone ? openTreeTodos(record.bonsaiId) : openBatch(record, treeIds))}
    >
      <Texts records={records.slice(0, SHOWN_TEXTS)} search={search} />
    </EntryRow>
  );
}
