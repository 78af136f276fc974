import type { Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Row } from '@/components/Layout';
import { openMenu } from '@/components/overlay/overlays';
import { attempt } from '@/components/overlay/toast';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { count } from '@/core/format';
import { askHowTreesLeft, bringBack } from '../former-trees/departure-sheet';
import { askWhereToMove } from '../moves/move-trees';
import {
  openMeasuringRound,
  openRecordForm,
  openRepottingRound,
  openTodoForm,
  type Chosen,
} from '../navigation/destinations';
import { quickRecord } from '../records/quick-record';
import { askForTags } from '../tags/tag-sheet';
import { whoOf } from '../tree-names/name-trees';
import { walkedIds } from './record-on-garden';
import type { Selection } from './use-selection';

function openMore(chosen: Chosen): void {
  openMenu(whoOf(chosen.treeIds), [
    { label: 'Repotting round', onPress: () => openRepottingRound(chosen) },
    { label: 'Tags', onPress: () => askForTags(chosen) },
    { label: 'No longer kept', onPress: () => askHowTreesLeft(chosen) },
  ]);
}

const ACTIONS: { label: string; icon: IconName; open: (chosen: Chosen) => void }[] = [
  { label: 'Record', icon: 'record', open: (chosen) => quickRecord(chosen) },
  { label: 'To-do', icon: 'calendar', open: openTodoForm },
  { label: 'Move', icon: 'move', open: askWhereToMove },
  { label: 'Measure', icon: 'ruler', open: openMeasuringRound },
  { label: 'More', icon: 'more', open: openMore },
];

const FORMS = { records: openRecordForm, todos: openTodoForm, repotting: openRepottingRound };

interface Props {
  /** Those that are ticked. */
  trees: readonly Tree[];
  selection: Selection;
  isFormer: boolean;
}

export function SelectionBar({ trees, selection: { purpose, stop }, isFormer }: Props): ReactNode {
  const counted = count(trees.length, 'tree');
  const none = trees.length === 0;
  const chosen = (): Chosen => ({ treeIds: walkedIds(trees), onSaved: stop });
  if (purpose || isFormer) {
    const openForm = FORMS[purpose ?? 'records'];
    const label = `${isFormer ? 'Bring back' : 'Continue with'} ${counted}`;
    return (
      <Button
        label={none ? 'Choose at least one tree' : label}
        disabled={none}
        onPress={() => attempt(() => (isFormer ? bringBack : openForm)(chosen()))}
      />
    );
  }
  return (
    <>
      <Meta role="status" centred>{`${counted} selected`}</Meta>
      <Row wrap>
        {ACTIONS.map(({ label, icon, open }) => (
          <Touchable
            key={label}
            disabled={none}
            onPress={() => open(chosen())}
            style={styles.action}
          >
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
  action: { flexGrow: 1, minWidth: '19%', alignItems: 'center' },
});
