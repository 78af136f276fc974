import {
  addDays,
  editTodos,
  isDay,
  newTodoTexts,
  planWork,
  todoSchema,
  todoTexts,
  treeIdsOf,
  kindByKey,
  titleOf,
  type Todo,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { FormScroll } from '@/components/form/FormScroll';
import { TextField } from '@/components/form/TextField';
import { Gone } from '@/components/Gone';
import { useToday } from '@/core/use-today';
import { currentCollection, useKinds } from '@/stores/collection';
import { commit, onTrees } from '../saving/commit';
import { chosenTreesRoute } from '../navigation/chosen-trees-route';
import type { Chosen } from '../navigation/destinations';
import { useListedIds } from '../navigation/listed-ids';
import { useTreeCount } from '../tree-names/name-trees';
import { TreeNames } from '../tree-names/TreeNames';
import { TypeField } from '../kinds/TypeField';
import { RepeatFields } from './RepeatFields';

function TodoForm({ treeIds, todos, onSaved }: Chosen & { todos?: readonly Todo[] }): ReactNode {
  const trees = useTreeCount(treeIds);
  const today = useToday();
  const { day = '' } = useLocalSearchParams<{ day?: string }>();
  const opened = todos?.[0];
  const form = useForm({
    resolver: valibotResolver(todoSchema(today, opened)),
    defaultValues: opened ? todoTexts(opened, today) : newTodoTexts(isDay(day) ? day : today),
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const kinds = useKinds();
  return (
    <FormScreen
      title={todos ? 'Edit to-do' : 'Add to-do'}
      form={form}
      button={`${todos ? 'Save' : 'Plan'} for ${trees}`}
      save={async (plan) => {
        await commit(
          onTrees(`${todos ? 'Changed' : 'Planned'}: ${titleOf(plan, kinds)}`),
          (view, moment) =>
            todos ? editTodos(todos, plan) : planWork(treeIds, plan, view, moment),
        );
        onSaved?.();
      }}
    >
      <FormScroll>
        <TreeNames treeIds={treeIds} />
        <TypeField />
        <TextField
          name="title"
          label="Title"
          placeholder={type ? kindByKey(type, kinds).name : 'Check the wire'}
        />
        <DayField
          name="dueOn"
          label="Due date"
          shortcuts={{ Today: today, Tomorrow: addDays(today, 1), 'In a week': addDays(today, 7) }}
        />
        <RepeatFields />
      </FormScroll>
    </FormScreen>
  );
}

export const NewTodoScreen = chosenTreesRoute(TodoForm);

export function TodoEditScreen(): ReactNode {
  const ids = useListedIds();
  const [todos] = useState(() => ids.flatMap((id) => currentCollection().openTodos.get(id) ?? []));
  if (todos.length === 0) return <Gone what="to-do" />;
  return <TodoForm treeIds={treeIdsOf(todos)} todos={todos} />;
}
