import {
  dueDayOf,
  kindOfWork,
  titleOf,
  treeIdsOf,
  type Day,
  type Some,
  type Todo,
} from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EntryRow } from '@/components/EntryRow';
import { attempt } from '@/components/overlay/toast';
import { Meta } from '@/components/Text';
import { capitalise, count, dotted, shortDay } from '@/core/format';
import { useCollection, useKinds } from '@/stores/collection';
import { iconOf } from '../kinds/kind-icons';
import { firstTreeNames, useWho } from '../tree-names/name-trees';
import { askAndAction } from './action-todos';
import { dueText, repeatText } from './due-text';
import { openTodoMenu } from './todo-menu';

const OUTCOMES: Partial<Record<string, string>> = { skipped: 'Skipped', stillFine: 'Still fine' };

interface Props {
  /** To-dos that were made together. */
  todos: Some<Todo>;
  today: Day;
  /** Names the trees, for a list that covers several. */
  withTrees?: boolean | undefined;
  /** In All My Bonsai, the trees that an Action can make a record on. */
  everyTree?: readonly string[] | undefined;
}

export function TodoRow({ todos, today, withTrees, everyTree }: Props): ReactNode {
  const treeIds = treeIdsOf(todos);
  const who = useWho(treeIds);
  const names = useCollection((view) => (treeIds.length > 1 ? firstTreeNames(treeIds, view) : ''));
  const kinds = useKinds();
  const [todo] = todos;
  const title = titleOf(todo, kinds);
  const isOpen = todo.status === 'open';
  const isOverdue = isOpen && dueDayOf(todo, today) < today;
  const reach = treeIds.length > 1 ? ` on ${count(treeIds.length, 'tree')}` : '';
  const ended = OUTCOMES[todo.outcome ?? ''] ?? 'Done';
  return (
    <EntryRow
      icon={isOpen || todo.outcome === 'skipped' ? iconOf(kindOfWork(todo, kinds)) : 'check'}
      title={dotted(title, withTrees && who)}
      hint="more"
      onPress={() => openTodoMenu(todos)}
      beside={
        isOpen && (
          <Button
            look="small"
            label="Action"
            spoken={`Action${reach}: ${title}`}
            onPress={() => attempt(() => askAndAction(todos, everyTree))}
          />
        )
      }
    >
      {!!names && <Meta>{names}</Meta>}
      <Meta {...(isOverdue && { colour: 'danger' })}>
        {isOpen
          ? dotted(capitalise(dueText(todo, today)), repeatText(todo))
          : dotted(ended, `was due ${shortDay(todo.dueOn, today)}`)}
      </Meta>
    </EntryRow>
  );
}
