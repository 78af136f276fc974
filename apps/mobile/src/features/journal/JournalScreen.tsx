import {
  addMonths,
  ALL_TREES,
  countsAs,
  filterTrees,
  isDay,
  isKept,
  kindKeyOf,
  NO_FILTER,
  type Day,
  type Todo,
  type Tree,
  type TreeFilter,
} from '@bonsai/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Cover } from '@/components/Cover';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SPACE, themedStyles } from '@/core/theme';
import { useToday } from '@/core/use-today';
import { useCollection } from '@/stores/collection';
import { useWorkFilter, WorkFilterChips, type WorkFilter } from '../history/WorkFilterChips';
import { openNewTree } from '../navigation/destinations';
import { TreeFilterChips } from '../tree-filter/TreeFilterChips';
import { JournalDays } from './JournalDays';
import { SearchResults } from './SearchResults';
import { useSearchableTrees } from './use-search';

function isWanted(todo: Todo, { kind, hidesWatering }: WorkFilter): boolean {
  const key = kindKeyOf(todo);
  return kind ? countsAs(key, kind) : !(hidesWatering && key === 'water');
}

function useTrees(filter: TreeFilter): { all: readonly Tree[]; trees: readonly Tree[] } {
  const tags = useCollection((view) => view.tags);
  const summaries = useCollection((view) => view.summaries);
  const all = [...useCollection((view) => view.trees).values()];
  return { all, trees: filterTrees(all, filter, { tags, summaries }) };
}

function useOpenTodos(trees: readonly Tree[], filter: WorkFilter): readonly Todo[] {
  const todos = useCollection((view) => view.openTodos);
  const kept = new Set(trees.filter(isKept).map(({ id }) => id));
  return [...todos.values()].filter((todo) => kept.has(todo.bonsaiId) && isWanted(todo, filter));
}

/** The chosen day is part of the address. Without one it is today, also after midnight. */
function useChosenDay(today: Day): [Day, (day: Day) => void] {
  const { day = '' } = useLocalSearchParams<{ day?: string }>();
  const choose = (next: Day): void => router.setParams({ day: next === today ? undefined : next });
  return [isDay(day) ? day : today, choose];
}

export function JournalScreen(): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const [day, setDay] = useChosenDay(today);
  const [typed, setTyped] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  // The first results come with their key. Later ones give way to the typing.
  const query = useDeferredValue(typed.trim()) || typed.trim();
  const [treeFilter, setTreeFilter] = useState(NO_FILTER);
  const { all, trees } = useTrees(treeFilter);
  const chips = useWorkFilter(trees.map(({ id }) => id));
  const { filter } = chips;
  const openTodos = useOpenTodos(trees, filter);
  const searchable = useSearchableTrees(trees, isTyping || query !== '');
  if (all.length === 0) {
    return (
      <Screen title="Journal" place="tab">
        <EmptyState
          heading="Nothing written yet"
          line="The work on all of your trees is read back here."
          action={{ label: 'Add a tree', onPress: () => openNewTree(ALL_TREES) }}
        />
      </Screen>
    );
  }
  const actions = query === '' && (
    <Row wrap style={styles.actions}>
      {day !== today && <Button look="plain" label="Today" onPress={() => setDay(today)} />}
      <Button
        look="plain"
        label={day === today ? 'A year ago' : 'A year before'}
        onPress={() => setDay(addMonths(day, -12))}
      />
    </Row>
  );
  const shared = { trees, filter, openTodos };
  return (
    <Screen title="Journal" place="tab" actions={actions}>
      <Row style={styles.search}>
        <SearchField
          label="Search the journal"
          text={typed}
          onChange={setTyped}
          onFocusChange={setIsTyping}
        />
      </Row>
      <View style={styles.chips}>
        <TreeFilterChips trees={all} filter={treeFilter} onChange={setTreeFilter} />
        <WorkFilterChips {...chips} />
      </View>
      <Cover by={query !== '' && <SearchResults {...shared} trees={searchable} query={query} />}>
        <JournalDays {...shared} narrowed={trees.length < all.length} day={day} onDay={setDay} />
      </Cover>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  actions: { maxWidth: '62%', justifyContent: 'flex-end' },
  search: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  chips: { minHeight: SPACE.s, borderBottomWidth: 1, borderColor: palette.border },
}));
