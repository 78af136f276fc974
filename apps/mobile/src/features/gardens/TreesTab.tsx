import { ALL_TREES, FORMER_TREES, NO_FILTER, treesEverIn, type TreeFilter } from '@bonsai/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton, type Action } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { List, type ListHandle } from '@/components/List';
import { SearchField } from '@/components/SearchField';
import { SPACE } from '@/core/theme';
import { useToday } from '@/core/use-today';
import { useCollection } from '@/stores/collection';
import { usePreferences } from '@/stores/preferences';
import { TreeFilterChips } from '../tree-filter/TreeFilterChips';
import { TreeRow } from '../trees/TreeRow';
import { askOrderAndView } from './list-menu';
import type { GardenTrees } from './use-garden-trees';
import type { Selection } from './use-selection';

interface Props {
  gardenId: string;
  list: GardenTrees;
  /** With the text as it is typed. */
  filter: TreeFilter;
  /** The text that the list shows, which follows the typing after a pause. */
  query: string;
  onFilter: (filter: TreeFilter) => void;
  selection: Selection;
  addTree: Action;
}

function NoTrees({ gardenId, list, filter, onFilter, addTree }: Props): ReactNode {
  const hadTrees = useCollection((view) => treesEverIn(gardenId, view.trees).length > 0);
  const showAll = { label: 'Show all trees', onPress: () => onFilter(NO_FILTER) };
  if (list.all.length === 0) {
    return gardenId === FORMER_TREES ? (
      <EmptyState
        heading="No former trees"
        line="A tree that is no longer kept has its place here."
      />
    ) : (
      <EmptyState
        heading={hadTrees ? 'No trees here now' : 'No trees here yet'}
        line={
          hadTrees
            ? 'The work that was done here stays under History.'
            : 'A name is all it takes to start a tree’s record.'
        }
        action={addTree}
      />
    );
  }
  if (filter.text.trim() === '' && filter.tagIds.length === 0) {
    return filter.wireOn ? (
      <EmptyState
        heading="No wire on"
        line="A tree is listed here from its wiring until it is unwired."
        action={showAll}
      />
    ) : (
      <EmptyState
        heading="None is left"
        line="Every tree here has had its turn."
        action={showAll}
      />
    );
  }
  return (
    <EmptyState
      heading="No tree matches"
      line="Search looks at names, species, common names and your own properties. A tree needs every tag that is chosen."
      action={showAll}
    />
  );
}

export function TreesTab(props: Props): ReactNode {
  const { gardenId, list, filter, query, onFilter, selection, addTree } = props;
  const { all, shown, nextDue } = list;
  const { ids, toggle } = selection;
  const today = useToday();
  const order = usePreferences((preferences) => preferences.treeOrder);
  const photoCards = usePreferences((preferences) => preferences.photoCards);
  const isFormer = gardenId === FORMER_TREES;

  const listRef = useRef<ListHandle>(null);
  const question = JSON.stringify([order, photoCards, { ...filter, text: query }]);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [question]);

  const allTicked = shown.length > 0 && shown.every(({ id }) => ids?.has(id));
  const tickShown = (): void => {
    // A tap can come before the list has caught up with the typing.
    const meant = query === filter.text ? shown : list.filtered(filter);
    selection.set(
      meant.map(({ id }) => id),
      !meant.every(({ id }) => ids?.has(id)),
    );
  };
  const isAsking = shown.length < all.length || filter.lastDone !== null || filter.wireOn;
  const askedKind = filter.lastDone?.kind ?? (order === 'thirst' ? 'water' : undefined);
  return (
    <>
      {all.length > 0 && (
        <>
          <Row style={styles.tools}>
            <SearchField
              label="Search trees"
              text={filter.text}
              onChange={(text) => onFilter({ ...filter, text })}
            />
            {ids || isAsking ? (
              <Button
                look="plain"
                label={allTicked ? 'Select none' : 'Select all'}
                onPress={tickShown}
              />
            ) : (
              <Button look="plain" label="Select" onPress={() => selection.start()} />
            )}
            {!ids && (
              <IconButton
                icon="sort"
                label="Sort and view"
                onPress={() => askOrderAndView(gardenId)}
              />
            )}
          </Row>
          <TreeFilterChips
            trees={all}
            filter={filter}
            onChange={onFilter}
            withQuestions={!isFormer}
          />
        </>
      )}
      <List
        ref={listRef}
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TreeRow
            tree={item}
            nextTodo={nextDue.get(item.id)}
            today={today}
            withGarden={gardenId === ALL_TREES}
            query={query}
            askedKind={askedKind}
            withWire={filter.wireOn}
            large={photoCards}
            ticked={ids?.has(item.id)}
            onTick={toggle}
          />
        )}
        ListEmptyComponent={<NoTrees {...props} />}
        fab={
          ids || isFormer || shown.length < all.length
            ? undefined
            : { icon: 'plus', label: 'Add bonsai', onPress: addTree.onPress }
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingTop: SPACE.s },
});
