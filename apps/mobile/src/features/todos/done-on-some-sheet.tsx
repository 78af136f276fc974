import { titleOf, treeIdsOf, type Some, type Todo } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Column } from '@/components/Layout';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { attempt } from '@/components/overlay/toast';
import { count } from '@/core/format';
import { toggled } from '@/core/toggled';
import { currentCollection, useCollection } from '@/stores/collection';
import { useWalkedTrees } from '@/stores/walked-trees';
import { askAndAction } from './action-todos';

interface Props {
  todos: Some<Todo>;
  /** The ticked trees. The sheet draws its list and its button apart, so they share a store. */
  ticks: StoreApi<{ treeIds: ReadonlySet<string> }>;
}

function TreeTicks({ todos, ticks }: Props): ReactNode {
  const { treeIds } = useStore(ticks);
  const trees = useWalkedTrees(treeIdsOf(todos));
  return trees.map(({ id, name }) => (
    <ChoiceRow
      key={id}
      label={name}
      ticked={treeIds.has(id)}
      onPress={() => ticks.setState((state) => ({ treeIds: toggled(state.treeIds, id) }))}
    />
  ));
}

function DoneButton({ todos, ticks }: Props): ReactNode {
  const { treeIds } = useStore(ticks);
  const trees = useCollection((view) => view.trees);
  const done = todos.filter(({ bonsaiId }) => treeIds.has(bonsaiId) && trees.has(bonsaiId));
  const [first, ...rest] = done;
  return (
    <Column padded>
      <Button
        label={
          first
            ? `Done on ${count(treeIdsOf(done).length, 'tree')}`
            : 'Tick the trees that are done'
        }
        disabled={!first}
        onPress={() => {
          if (first && closeSheet()) attempt(() => askAndAction([first, ...rest]));
        }}
      />
    </Column>
  );
}

/** The to-do stays open for the trees that are not ticked. */
export function askWhichTreesAreDone(todos: Some<Todo>): void {
  const ticks: Props['ticks'] = createStore(() => ({ treeIds: new Set<string>() }));
  openSheet({
    title: titleOf(todos[0], currentCollection().kinds),
    content: <TreeTicks todos={todos} ticks={ticks} />,
    footer: <DoneButton todos={todos} ticks={ticks} />,
  });
}
