import { titleOf, todoGroups, treeIdsOf, type Some, type Todo } from '@bonsai/domain';
import { useMemo, type ReactNode } from 'react';
import { Button, type Action } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { attempt } from '@/components/overlay/toast';
import { count } from '@/core/format';
import { useToday } from '@/core/use-today';
import { useCollection, useKinds } from '@/stores/collection';
import { openTodoForm } from '../navigation/destinations';
import { actionTodos } from './action-todos';
import { TodoRow } from './TodoRow';

interface Props {
  treeIds: readonly string[];
  /** In All My Bonsai, Action makes a record on every tree. */
  onEveryTree: boolean;
  addTree: Action;
}

export function GardenTodosTab({ treeIds, onEveryTree, addTree }: Props): ReactNode {
  const kinds = useKinds();
  const today = useToday();
  const openTodos = useCollection((view) => view.openTodos);
  const groups = useMemo(() => {
    const here = new Set(treeIds);
    return todoGroups([...openTodos.values()].filter((todo) => here.has(todo.bonsaiId)));
  }, [openTodos, treeIds]);

  function buttons(todos: Some<Todo>): ReactNode {
    const owners = treeIdsOf(todos).length;
    const reach = onEveryTree ? treeIds.length : owners;
    const label =
      reach > 1 ? `Action on ${onEveryTree ? 'all ' : ''}${count(reach, 'tree')}` : 'Action';
    const only = owners === 1 ? 'Only its tree' : `Only its ${count(owners, 'tree')}`;
    const title = titleOf(todos[0], kinds);
    return (
      <>
        <Button
          look="tinted"
          label={label}
          spoken={`${label}: ${title}`}
          onPress={() => attempt(() => actionTodos(todos, onEveryTree ? { alsoOn: treeIds } : {}))}
        />
        {owners < reach && (
          <Button
            look="outline"
            label={only}
            spoken={`${only}: ${title}`}
            onPress={() => attempt(() => actionTodos(todos))}
          />
        )}
      </>
    );
  }

  const add = {
    label: `Plan for ${count(treeIds.length, 'tree')}`,
    onPress: () => openTodoForm({ treeIds }),
  };
  const hasTrees = treeIds.length > 0;
  return (
    <List
      data={groups}
      keyExtractor={([todo]) => todo.id}
      renderItem={({ item }) => (
        <TodoRow todos={item} today={today} withTrees>
          {buttons(item)}
        </TodoRow>
      )}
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
