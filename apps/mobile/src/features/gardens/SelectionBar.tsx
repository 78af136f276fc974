import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Row } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { count } from '@/core/format';
import {
  openMeasuringRound,
  openRecordForm,
  openTodoForm,
  type Chosen,
} from '../navigation/destinations';
import { quickRecord } from '../records/quick-record';
import { askWhereToMove } from '../moves/move-trees';
import type { Purpose } from './use-selection';

const ACTIONS: { label: string; icon: IconName; open: (chosen: Chosen) => void }[] = [
  { label: 'Record', icon: 'record', open: (chosen) => quickRecord(chosen) },
  { label: 'To-do', icon: 'calendar', open: openTodoForm },
  { label: 'Move', icon: 'move', open: askWhereToMove },
  { label: 'Measure', icon: 'ruler', open: openMeasuringRound },
];

export function SelectionBar({
  chosen,
  purpose,
}: {
  chosen: Chosen;
  purpose: Purpose | undefined;
}): ReactNode {
  const trees = count(chosen.treeIds.length, 'tree');
  const none = chosen.treeIds.length === 0;
  if (purpose) {
    const openForm = purpose === 'records' ? openRecordForm : openTodoForm;
    return (
      <Button
        label={none ? 'Choose at least one tree' : `Continue with ${trees}`}
        disabled={none}
        onPress={() => openForm(chosen)}
      />
    );
  }
  return (
    <>
      <Meta role="status" centred>{`${trees} selected`}</Meta>
      <Row wrap>
        {ACTIONS.map(({ label, icon, open }) => (
          <Touchable key={label} disabled={none} onPress={() => open(chosen)} style={styles.action}>
            <Icon name={icon} colour="green" />
            <Text kind="chip" colour="green">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '24%', alignItems: 'center' },
});
