import { searchTrees, TREE_ORDERS, type TreeOrder } from '@bonsai/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button, IconButton, type Action } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { SearchField } from '@/components/SearchField';
import { SPACE } from '@/core/theme';
import { useToday } from '@/core/use-today';
import { usePreferences } from '@/stores/preferences';
import { TreeRow } from '../trees/TreeRow';
import type { Selection } from './use-selection';
import type { TreeList } from './use-tree-list';

const SEARCH_PAUSE_MS = 80;

function askOrder(): void {
  const current = usePreferences.getState().treeOrder;
  const content = (Object.keys(TREE_ORDERS) as TreeOrder[]).map((treeOrder) => (
    <ChoiceRow
      key={treeOrder}
      label={TREE_ORDERS[treeOrder]}
      chosen={treeOrder === current}
      onPress={() => closeSheet() && usePreferences.setState({ treeOrder })}
    />
  ));
  openSheet({ title: 'Sort by', content });
}

interface Props {
  list: TreeList;
  selection: Selection;
  withGardens: boolean;
  addTree: Action;
}

export function TreesTab({
  list: { trees, nextDue },
  selection,
  withGardens,
  addTree,
}: Props): ReactNode {
  const today = useToday();
  const [typed, setTyped] = useState('');
  const [query] = useDebounce(typed, SEARCH_PAUSE_MS);
  const shown = useMemo(() => searchTrees(trees, query), [trees, query]);
  const { ids, toggle } = selection;
  const allTicked = shown.length > 0 && shown.every(({ id }) => ids?.has(id));
  const tickShown = (): void =>
    selection.set(
      searchTrees(trees, typed).map(({ id }) => id),
      !allTicked,
    );

  const empty =
    trees.length === 0 ? (
      <EmptyState
        heading="No trees here yet"
        line="A name is all it takes to start a tree’s record."
        action={addTree}
      />
    ) : (
      <EmptyState
        heading="No tree matches"
        line="Search looks at names, species and common names."
        action={{ label: 'Show all trees', onPress: () => setTyped('') }}
      />
    );
  return (
    <>
      {trees.length > 0 && (
        <Row gap="xs" style={styles.tools}>
          <SearchField label="Search trees" text={typed} onChange={setTyped} />
          {ids ? (
            <Button
              look="plain"
              label={allTicked ? 'Select none' : 'Select all'}
              onPress={tickShown}
            />
          ) : (
            <IconButton icon="sort" label="Sort" onPress={askOrder} />
          )}
        </Row>
      )}
      <List
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TreeRow
            tree={item}
            nextTodo={nextDue.get(item.id)}
            today={today}
            withGarden={withGardens}
            ticked={ids?.has(item.id)}
            onTick={toggle}
          />
        )}
        ListEmptyComponent={empty}
        fab={ids ? undefined : { icon: 'plus', label: 'Add bonsai', onPress: addTree.onPress }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.xs,
  },
});
