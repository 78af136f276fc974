import {
  deleteTodos,
  kindOfWork,
  titleOf,
  treeIdsOf,
  type Day,
  type Some,
  type Todo,
} from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Row } from '@/components/Layout';
import { openMenu } from '@/components/overlay/overlays';
import { Meta } from '@/components/Text';
import { capitalise, count, dotted, shortDay } from '@/core/format';
import { currentCollection, useKinds } from '@/stores/collection';
import { iconOf } from '../kinds/kind-icons';
import { commit, onTrees } from '../saving/commit';
import { openTodoEditor } from '../navigation/destinations';
import { EntryRow } from '@/components/EntryRow';
import { useWho, whoOf } from '../tree-names/name-trees';
import { dueText } from './due-text';

function openTodoMenu(todos: Some<Todo>): void {
  const treeIds = treeIdsOf(todos);
  const label = onTrees('To-do deleted');
  openMenu(dotted(titleOf(todos[0], currentCollection().kinds), whoOf(treeIds)), [
    todos[0].status === 'open' && {
      label: 'Edit',
      onPress: () => openTodoEditor(todos),
    },
    { label: 'Delete', destructive: true, onPress: () => commit(label, () => deleteTodos(todos)) },
  ]);
}

interface Props {
  /** To-dos that were made together. */
  todos: Some<Todo>;
  today: Day;
  /** Names the trees, for a list that covers several. */
  withTrees?: boolean;
  /** Its Action buttons. */
  children?: ReactNode;
}

export function TodoRow({ todos, today, withTrees, children }: Props): ReactNode {
  const who = useWho(treeIdsOf(todos));
  const kinds = useKinds();
  const [todo] = todos;
  const { repeatDays, dueOn } = todo;
  const done = todo.status === 'done';
  const overdue = !done && dueOn < today;
  const repeat =
    repeatDays !== null && `every ${repeatDays === 1 ? 'day' : count(repeatDays, 'day')}`;
  return (
    <EntryRow
      icon={done ? 'check' : iconOf(kindOfWork(todo, kinds))}
      title={dotted(titleOf(todo, kinds), withTrees && who)}
      hint="more"
      wide={withTrees}
      onPress={() => openTodoMenu(todos)}
      below={
        children && (
          <Row gap="s" wrap>
            {children}
          </Row>
        )
      }
    >
      <Meta {...(overdue && { kind: 'label', colour: 'danger' })}>
        {done
          ? dotted('Done', `was due ${shortDay(dueOn, today)}`)
          : dotted(capitalise(dueText(todo, today)), repeat)}
      </Meta>
    </EntryRow>
  );
}
