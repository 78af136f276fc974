import { isKept, type Day, type Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { dayWithWeekday } from '@/core/calendar-format';
import { formatDay } from '@/core/format';
import { SPACE, themedStyles } from '@/core/theme';
import { openRecordForm, openTodoForm } from '../navigation/destinations';
import { chooseTrees } from './choose-trees';

interface Props {
  day: Day;
  today: Day;
  trees: readonly Tree[];
  isEmpty: boolean;
}

/** The heading of the calendar's chosen day, with the ways to add to it. */
export function ChosenDay({ day, today, trees, isEmpty }: Props): ReactNode {
  const styles = useStyles();
  const kept = trees.filter(isKept);
  function adding(label: string, open: typeof openTodoForm): ReactNode {
    const title = `${label} on ${formatDay(day)}`;
    const onChoose = (treeIds: string[]): void => open({ treeIds, day });
    const onPress = (): void => chooseTrees(title, { trees: kept, onChoose });
    return <Button look="plain" label={label} spoken={title} onPress={onPress} />;
  }
  return (
    <Row wrap style={styles.heading}>
      <Column style={styles.day}>
        <Text kind="label" level={2}>
          {dayWithWeekday(day)}
        </Text>
        {isEmpty && <Meta>{day > today ? 'Nothing planned' : 'Nothing recorded'}</Meta>}
      </Column>
      {kept.length > 0 && day <= today && adding('Record', openRecordForm)}
      {kept.length > 0 && day >= today && adding('Plan', openTodoForm)}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: {
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  day: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.xs },
}));
