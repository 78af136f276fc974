import {
  ageOf,
  lastDoneByKind,
  nextDueByTree,
  titleOf,
  wiredSince,
  type Tree,
} from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Column } from '@/components/Layout';
import { Meta } from '@/components/Text';
import { capitalise, count, relativeDay } from '@/core/format';
import { useToday } from '@/core/use-today';
import { useCollection, useKinds } from '@/stores/collection';
import { iconOf } from '../kinds/kind-icons';
import { openTreeTodos } from '../navigation/destinations';
import { dueText } from '../todos/due-text';
import { Fact, FactCard, SectionHeading } from './Fact';
import { wireDuration } from './wire-duration';

/** How old the tree is, whether it has wire on, and what is due next. */
export function PresentState({ tree }: { tree: Tree }): ReactNode {
  const today = useToday();
  const kinds = useKinds();
  const summary = useCollection((view) => view.summaries.get(tree.id));
  const openTodos = useCollection((view) => view.openTodos);
  const showsAge = useCollection((view) => view.settings.visibleProperties.includes('estGermYear'));
  const { departure } = tree;
  const age = showsAge ? ageOf(tree, departure?.day ?? today) : null;
  const wired = !departure && wiredSince(summary);
  const next = !departure && nextDueByTree(openTodos.values(), today).get(tree.id);
  if (age === null && !wired && !next) return null;
  return (
    <FactCard>
      {age !== null && (
        <Fact
          icon="tree"
          label={departure ? 'Age at the time' : 'Age'}
          value={age > 0 ? `About ${count(age, 'year')}` : 'Under a year'}
        />
      )}
      {wired && <Fact icon="wire" label="Wire on" value={capitalise(wireDuration(wired, today))} />}
      {next && (
        <Fact
          wide
          icon="calendar"
          label="Next due"
          value={`${titleOf(next, kinds)}, ${dueText(next, today)}`}
          colour={next.dueOn <= today ? 'danger' : 'text'}
          onPress={() => openTreeTodos(tree.id)}
        />
      )}
    </FactCard>
  );
}

export function LastDone({ tree }: { tree: Tree }): ReactNode {
  const today = useToday();
  const summary = useCollection((view) => view.summaries.get(tree.id));
  const done = lastDoneByKind(summary, useKinds());
  return (
    <>
      <SectionHeading>Last done</SectionHeading>
      <FactCard>
        {done.map(({ kind, day }) => (
          <Fact
            key={kind.key}
            icon={iconOf(kind)}
            label={kind.done}
            value={capitalise(relativeDay(day, today))}
          />
        ))}
        {done.length === 0 && (
          <Column grow padded>
            <Meta>Watering, feeding and other work will show here.</Meta>
          </Column>
        )}
      </FactCard>
    </>
  );
}
