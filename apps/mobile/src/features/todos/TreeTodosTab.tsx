import type { Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { HistoryEmpty } from '@/components/HistoryEmpty';
import { useCollection } from '@/stores/collection';
import { useHistoryRows } from '@/stores/history-rows';
import { openTodoForm } from '../navigation/destinations';
import { TodoList } from './TodoList';

export function TreeTodosTab({ tree }: { tree: Tree }): ReactNode {
  const openTodos = useCollection((view) => view.openTodos);
  const done = useHistoryRows('todos', [tree.id], { kind: 'done', pageSize: 50 });
  const add = (): void => openTodoForm({ treeIds: [tree.id] });
  return (
    <TodoList
      open={[...openTodos.values()].filter((todo) => todo.bonsaiId === tree.id)}
      // The history is read a moment later than a to-do is reopened.
      done={(done.rows ?? []).filter(({ id }) => !openTodos.has(id))}
      onEndReached={done.loadMore}
      ListEmptyComponent={
        <HistoryEmpty
          log={done}
          heading="Nothing planned"
          line="A to-do becomes a record when you action it."
          action={{ label: 'Add the first to-do', onPress: add }}
        />
      }
    />
  );
}
