import type { ReactNode } from 'react';
import type { Action } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { count } from '@/core/format';
import { useCollection } from '@/stores/collection';
import { openTodoForm } from '../navigation/destinations';
import { TodoList } from './TodoList';

interface Props {
  treeIds: readonly string[];
  /** In All My Bonsai, Action can make a record on every tree. */
  onEveryTree: boolean;
  addTree: Action;
}

export function GardenTodosTab({ treeIds, onEveryTree, addTree }: Props): ReactNode {
  const openTodos = useCollection((view) => view.openTodos);
  const here = new Set(treeIds);
  const add = {
    label: `Plan for ${count(treeIds.length, 'tree')}`,
    onPress: () => openTodoForm({ treeIds }),
  };
  const hasTrees = treeIds.length > 0;
  return (
    <TodoList
      open={[...openTodos.values()].filter((todo) => here.has(todo.bonsaiId))}
      withTrees
      everyTree={onEveryTree ? treeIds : undefined}
      ListEmptyComponent={
        <EmptyState
          heading="Nothing planned"
          line="To-dos for this garden’s trees wait here."
          action={hasTrees ? add : addTree}
        />
      }
      fab={hasTrees ? { icon: 'plus', label: 'Add to-do', onPress: add.onPress } : undefined}
    />
  );
}
