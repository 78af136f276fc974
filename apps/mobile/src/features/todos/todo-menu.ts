import {
  deleteTodos,
  postponeTodos,
  reopenTodo,
  skipTodos,
  titleOf,
  type Some,
  type Todo,
} from '@bonsai/domain';
import { openMenu } from '@/components/overlay/overlays';
import { currentCollection } from '@/stores/collection';
import { openTodoEditor } from '../navigation/destinations';
import { commit, onTrees } from '../saving/commit';
import { headingOf } from './action-todos';
import { stillOpen } from './commit-action';
import { askWhichTreesAreDone } from './done-on-some-sheet';
import { spanText } from './due-text';

const POSTPONE_DAYS = [1, 3, 7, 14, 28];

export function askHowLongToPostpone(heading: string, todos: readonly Todo[]): void {
  openMenu(
    heading,
    POSTPONE_DAYS.map((days) => ({
      label: `By ${spanText(days)}`,
      onPress: () =>
        commit(onTrees(`Postponed by ${spanText(days)}`), (_, moment) =>
          postponeTodos(stillOpen(todos), days, moment),
        ),
    })),
  );
}

export function openTodoMenu(todos: Some<Todo>): void {
  const [first] = todos;
  const title = titleOf(first, currentCollection().kinds);
  const isOpen = first.status === 'open';
  const skip = (): Promise<unknown> =>
    commit(onTrees(`Skipped: ${title}`), (_, moment) => skipTodos(stillOpen(todos), moment));
  const reopen = (): Promise<unknown> =>
    commit(
      onTrees(first.outcome ? `Reopened: ${title}` : `Reopened, and its record stays: ${title}`),
      (view, moment) => reopenTodo(first, view, moment),
      { unchanged: 'Not reopened: it has been changed since.' },
    );
  openMenu(headingOf(todos), [
    isOpen &&
      todos.length > 1 && {
        label: 'Done on some trees',
        onPress: () => askWhichTreesAreDone(todos),
      },
    isOpen && {
      label: 'Postpone',
      onPress: () => askHowLongToPostpone(`Postpone “${title}”`, todos),
    },
    isOpen && { label: 'Skip', onPress: skip },
    isOpen && { label: 'Edit', onPress: () => openTodoEditor(todos) },
    !isOpen && { label: 'Reopen', onPress: reopen },
    {
      label: 'Delete',
      destructive: true,
      onPress: () => commit(onTrees('To-do deleted'), () => deleteTodos(todos)),
    },
  ]);
}
