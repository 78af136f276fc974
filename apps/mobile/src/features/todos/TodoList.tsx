import { todoAgenda, type AgendaSection, type Some, type Todo } from '@bonsai/domain';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Text } from '@/components/Text';
import { count } from '@/core/format';
import { SIZE, SPACE, themedStyles } from '@/core/theme';
import { useToday } from '@/core/use-today';
import { askHowLongToPostpone } from './todo-menu';
import { TodoRow } from './TodoRow';

const HEADINGS = { overdue: 'Overdue', thisWeek: 'This week', later: 'Later', done: 'Done' };

interface Section {
  period: AgendaSection['period'] | 'done';
  groups: Some<Todo>[];
}

type Item = Section | Some<Todo>;

function SectionHeading({ period, groups }: Section): ReactNode {
  const styles = useStyles();
  const isOverdue = period === 'overdue';
  const heading = `Postpone ${count(groups.length, 'overdue to-do')}`;
  return (
    <Row wrap style={styles.heading}>
      <Text kind="label" colour={isOverdue ? 'danger' : 'secondary'} level={2}>
        {HEADINGS[period]}
      </Text>
      {isOverdue && groups.length > 1 && (
        <Button
          look="plain"
          label="Postpone all"
          onPress={() => askHowLongToPostpone(heading, groups.flat())}
        />
      )}
    </Row>
  );
}

type ListProps = Pick<
  ComponentProps<typeof List<Item>>,
  'fab' | 'onEndReached' | 'ListEmptyComponent'
>;

interface Props extends ListProps, Pick<ComponentProps<typeof TodoRow>, 'withTrees' | 'everyTree'> {
  open: readonly Todo[];
  done?: readonly Todo[];
}

/** Open to-dos under Overdue, This week and Later, and then the done ones. */
export function TodoList({ open, done = [], withTrees, everyTree, ...list }: Props): ReactNode {
  const today = useToday();
  const closed: Section = { period: 'done', groups: done.map((todo) => [todo]) };
  const items = [...todoAgenda(open, today), closed].flatMap((section): Item[] =>
    section.groups.length > 0 ? [section, ...section.groups] : [],
  );
  return (
    <List
      data={items}
      keyExtractor={(item) => ('period' in item ? item.period : item[0].id)}
      getItemType={(item) => ('period' in item ? 'heading' : 'row')}
      renderItem={({ item }) =>
        'period' in item ? (
          <SectionHeading {...item} />
        ) : (
          <TodoRow todos={item} today={today} withTrees={withTrees} everyTree={everyTree} />
        )
      }
      {...list}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  heading: {
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: SIZE.touch,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
}));
