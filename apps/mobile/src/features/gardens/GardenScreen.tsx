import {
  ALL_TREES,
  filterTrees,
  FORMER_TREES,
  gardenName,
  NO_FILTER,
  treesEverIn,
  type TreeFilter,
} from '@bonsai/domain';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { Button, IconButton, type Action } from '@/components/Button';
import { Gone } from '@/components/Gone';
import { useDismissKey } from '@/components/overlay/use-dismiss-key';
import { Screen } from '@/components/Screen';
import { SEARCH_PAUSE_MS } from '@/components/SearchField';
import { TabStrip } from '@/components/TabStrip';
import { count } from '@/core/format';
import { useToday } from '@/core/use-today';
import { useCollection, useKinds } from '@/stores/collection';
import { GardenHistoryTab } from '../history/GardenHistoryTab';
import { openNewTree, openRecordForm } from '../navigation/destinations';
import { useTab } from '../navigation/use-tab';
import { GardenTodosTab } from '../todos/GardenTodosTab';
import { narrowingWords } from '../tree-filter/filter-words';
import { TreeFilterChips } from '../tree-filter/TreeFilterChips';
import { openListMenu } from './list-menu';
import { recordOnGarden, walkedIds } from './record-on-garden';
import { SelectionBar } from './SelectionBar';
import { TreesTab } from './TreesTab';
import { useGardenFilter } from './use-garden-filter';
import { useGardenTrees } from './use-garden-trees';
import { useSelection } from './use-selection';

const FORMER_TABS = { trees: 'Trees', history: 'History' };
const TABS = { ...FORMER_TABS, todos: 'To-dos' };

interface HistoryProps {
  id: string;
  filter: TreeFilter;
  onFilter: (filter: TreeFilter) => void;
  action: Action | undefined;
}

/** The filter works on every tree that ever stood here, and not only on today's. */
function FilteredHistory({ id, filter, onFilter, action }: HistoryProps): ReactNode {
  const tags = useCollection((view) => view.tags);
  const summaries = useCollection((view) => view.summaries);
  const trees = treesEverIn(
    id,
    useCollection((view) => view.trees),
  );
  const shown = filterTrees(trees, filter, { tags, summaries });
  const narrowed = shown.length < trees.length;
  return (
    <>
      <TreeFilterChips trees={trees} filter={filter} onChange={onFilter} withText />
      <GardenHistoryTab gardenId={id} trees={shown} narrowed={narrowed} action={action} />
    </>
  );
}

export function GardenScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const name = useCollection((view) => gardenName(id, view.gardens));
  const kinds = useKinds();
  const tags = useCollection((view) => view.tags);
  const isFormer = id === FORMER_TREES;
  const labels = (isFormer ? FORMER_TABS : TABS) as typeof TABS;
  const [tab, setTab] = useTab(labels);
  const [typedFilter, setFilter] = useGardenFilter();
  const [text] = useDebounce(typedFilter.text, SEARCH_PAUSE_MS);
  const filter = { ...typedFilter, text };
  const list = useGardenTrees(id, filter);
  const selection = useSelection();
  const { ids, stop } = selection;
  useDismissKey(useIsFocused() && !!ids && stop);
  if (name === undefined) return <Gone what="garden" />;

  const { all, shown } = list;
  const narrowing = shown.length < all.length ? narrowingWords(filter, { tags, kinds }, today) : '';
  const canRecord = !isFormer && !ids && shown.length > 0;
  const record = (): void => recordOnGarden(name, shown, narrowing);
  const menu = (): void =>
    openListMenu({ id, name, shown }, (purpose) => {
      setTab('trees');
      selection.start(purpose);
    });
  const recordLabel = `Record on ${count(shown.length, 'tree')}`;
  const addTree = { label: 'Add a tree', onPress: () => openNewTree(id) };
  const whenEmpty = narrowing
    ? { label: 'Show all trees', onPress: () => setFilter(NO_FILTER) }
    : addTree;
  const firstRecord = {
    label: recordLabel,
    onPress: () => openRecordForm({ treeIds: walkedIds(shown) }),
  };
  const footer = ids ? (
    <SelectionBar
      trees={all.filter((tree) => ids.has(tree.id))}
      selection={selection}
      isFormer={isFormer}
    />
  ) : (
    canRecord &&
    narrowing !== '' &&
    tab === 'trees' && <Button label={recordLabel} onPress={record} />
  );
  return (
    <Screen
      title={name}
      leading={ids && <IconButton icon="close" label="Stop selecting" onPress={stop} />}
      actions={
        <>
          {canRecord && (
            <IconButton look="tinted" icon="record" label={`Record on ${name}`} onPress={record} />
          )}
          {!ids && !isFormer && all.length > 0 && (
            <IconButton icon="more" label="List menu" onPress={menu} />
          )}
        </>
      }
      footer={footer}
    >
      <TabStrip
        labels={labels}
        current={tab}
        onChoose={(next) => {
          stop();
          setTab(next);
        }}
      />
      {tab === 'trees' && (
        <TreesTab
          gardenId={id}
          list={list}
          filter={typedFilter}
          query={text}
          onFilter={setFilter}
          selection={selection}
          addTree={addTree}
        />
      )}
      {tab === 'history' && (
        <FilteredHistory
          id={id}
          filter={filter}
          onFilter={setFilter}
          action={isFormer ? undefined : shown.length > 0 ? firstRecord : whenEmpty}
        />
      )}
      {tab === 'todos' && (
        <>
          <TreeFilterChips trees={all} filter={filter} onChange={setFilter} withText />
          <GardenTodosTab
            treeIds={shown.map((tree) => tree.id)}
            onEveryTree={id === ALL_TREES && narrowing === ''}
            addTree={whenEmpty}
          />
        </>
      )}
    </Screen>
  );
}
