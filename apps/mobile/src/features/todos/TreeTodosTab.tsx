import { titleOf, todoGroups, type Tree } from '@bonsai/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { List } from '@/components/List';
import { attempt } from '@/components/overlay/toast';
import { useToday } from '@/core/use-today';
import { useCollection, useKinds } from '@/stores/collection';
import { openTodoForm } from '../navigation/destinations';
import { HistoryEmpty } from '@/components/HistoryEmpty';
import { useHistoryRows } from '@/stores/history-rows';
import { actionTodos } from './action-todos';
import { TodoRow } from './TodoRow';

export function TreeTodosTab({ tree, header }: { tree: Tree; header: ReactElement }): ReactNode {
  const kinds = useKinds();
  const today = useToday();
  const openTodos = useCollection((view) => view.openTodos);
  const done = useHistoryRows('todos', [tree.id], { kind: 'done', pageSize: 50 });
  const todos = useMemo(() => {
    const open = todoGroups(
      [...openTodos.values()].filter((todo) => todo.bonsaiId === tree.id),
    ).flat();
    // The history is read a moment later than an Undo reopens a to-do.
    return [...open, ...(done.rows ?? []).filter(({ id }) => !openTodos.has(id))];
  }, [openTodos, done.rows, tree.id]);

  const add = (): void => openTodoForm({ treeIds: [tree.id] });
  return (
    <List
      data={todos}
      keyExtractor={(todo) => todo.id}
      renderItem={({ item }) => (
        <TodoRow todos={[item]} today={today}>
          {item.status === 'open' && (
            <Button
              look="tinted"
              icon="check"
              label="Action"
              spoken={`Action: ${titleOf(item, kinds)}`}
              onPress={() => attempt(() => actionTodos([item]))}
            />
          )}
        </TodoRow>
      )}
      onEndReached={done.loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <HistoryEmpty
          log={done}
          heading="Nothing planned"
          line="A to-do becomes a record when you action it."
          action={{ label: 'Add the first to-do', onPress: add }}
        />
      }
      fab={{ icon: 'plus', label: 'Add to-do', onPress: add }}
    />
  );
}
