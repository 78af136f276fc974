import {
  detailFormTexts,
  isDay,
  ownTitleOf,
  recordWork,
  recordWorkOfTodo,
  workSchema,
  type Work,
  type WorkTexts,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { useToday } from '@/core/use-today';
import { useCollection } from '@/stores/collection';
import { chosenTreesRoute } from '../navigation/chosen-trees-route';
import type { Chosen } from '../navigation/destinations';
import { useTreeCount } from '../tree-names/name-trees';
import { commitWork } from './record-work';
import { usePottingForm } from './use-potting-form';
import { WorkFields } from './WorkFields';

function NewRecord({ treeIds, onSaved }: Chosen): ReactNode {
  const params = useLocalSearchParams<{ type?: string; day?: string; todo?: string }>();
  const { type = '', day = '' } = params;
  const todo = useCollection((view) => view.openTodos.get(params.todo ?? ''));
  const trees = useTreeCount(treeIds);
  const today = useToday();
  const potting = usePottingForm();
  const form = useForm<WorkTexts, unknown, Work>({
    defaultValues: {
      type,
      date: isDay(day) && day < today ? day : today,
      notes: todo ? ownTitleOf(todo) : '',
      pictures: [],
      details: detailFormTexts(),
      potting: potting.opened,
    },
    resolver: valibotResolver(workSchema(today, undefined, potting)),
  });
  return (
    <FormScreen
      title="Add record"
      form={form}
      button={`Record on ${trees}`}
      save={async (work) => {
        await commitWork((view, moment) =>
          todo
            ? recordWorkOfTodo(todo, treeIds, work, view, moment)
            : recordWork(treeIds, work, view, moment),
        );
        onSaved?.();
      }}
    >
      <WorkFields treeIds={treeIds} potting={potting} />
    </FormScreen>
  );
}

export const RecordScreen = chosenTreesRoute(NewRecord);
