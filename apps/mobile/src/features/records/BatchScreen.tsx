import {
  batchTitle,
  byName,
  kindKeyOf,
  missingDetail,
  picturesOf,
  pottingTexts,
  repeatToday,
  showChange,
  treeIdsOf,
  type RecordGroup,
  type TreeRecord,
  type WorkType,
} from '@bonsai/domain';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, IconButton, type Action } from '@/components/Button';
import { Group, GroupRow } from '@/components/Group';
import { Column } from '@/components/Layout';
import { List } from '@/components/List';
import { Reading } from '@/components/Reading';
import { attempt } from '@/components/overlay/toast';
import { goBack, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { count, dotted, formatDay } from '@/core/format';
import { useCollection, useKinds } from '@/stores/collection';
import { useHistory } from '@/stores/history';
import {
  batchAddressOf,
  openNewPots,
  openRecordEditor,
  openRecordForm,
  openTree,
  type BatchAddress,
} from '../navigation/destinations';
import { useListedIds } from '../navigation/listed-ids';
import { Gone } from '@/components/Gone';
import { partOfBatch, readBatch, readGroup } from '@/stores/record-groups';
import { useFormats } from '@/stores/formats';
import { useOldValues } from '@/stores/old-values';
import { WorkChips } from '../kinds/WorkChips';
import { PhotoStrip } from '../photos/PhotoTile';
import { BatchTreesEditor } from './BatchTreesEditor';
import { commitWork, deleteGroup } from './record-work';

interface Props {
  group: RecordGroup;
  /** Present when `group` is only a part of its batch, such as the trees of one garden. */
  whole: Action | undefined;
  onEditTrees: () => void;
}

function BatchView({ group, whole, onEditTrees }: Props): ReactNode {
  const trees = useCollection((view) => view.trees);
  const kinds = useKinds();
  const formats = useFormats();
  const { records } = group;
  const [{ type, kindId, date, notes }] = records;
  const treeIds = treeIdsOf(records);
  const withOldValue = useOldValues(records);
  const rows = records
    .map((record) => ({ ...withOldValue(record), name: trees.get(record.bonsaiId)?.name ?? '' }))
    .sort(byName);

  const andLeave = (work: () => Promise<void>) => () =>
    attempt(() => {
      goBack();
      return work();
    });
  const repeat = async (work: WorkType): Promise<void> => {
    if (missingDetail({ type: work, kindId, notes }))
      return openRecordForm({ treeIds, type: kindKeyOf(records[0]) });
    goBack();
    await commitWork((view, moment) => repeatToday(group, view, moment));
  };
  const edit = (): void =>
    openRecordEditor({ ...batchAddressOf(records[0]), from: 'batch' }, whole && treeIds);
  // What every tree shares stands above the list, and each row has only the rest.
  const shared = pottingTexts(records, formats);
  const valueOf = (record: TreeRecord): string =>
    record.change
      ? showChange(record.change, formats)
      : dotted(...pottingTexts([record], formats).filter((text) => !shared.includes(text)));
  const isWork = type !== 'propertyChange';
  const pictures = picturesOf(group);
  return (
    <Screen
      title={batchTitle(records, { ...formats, kinds })}
      actions={
        <>
          {isWork && <IconButton icon="pen" label="Edit" onPress={edit} />}
          <IconButton
            icon="bin"
            label={isWork ? 'Delete' : 'Delete these entries'}
            onPress={andLeave(() => deleteGroup(records))}
          />
        </>
      }
      footer={isWork && <Button label="Repeat today" onPress={() => attempt(() => repeat(type))} />}
    >
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item: record }) => (
          <GroupRow
            label={record.name}
            value={valueOf(record)}
            onPress={() => openTree(record.bonsaiId)}
          />
        )}
        ListHeaderComponent={
          <>
            <Column padded gap="s" style={{ paddingBottom: 0 }}>
              <Text kind="name">{formatDay(date)}</Text>
              <WorkChips records={records} />
              {notes !== '' && <Text>{notes}</Text>}
              {pictures.length > 0 && <PhotoStrip photos={pictures} />}
            </Column>
            <Group heading={count(treeIds.length, 'tree')}>
              <>
                {whole && <GroupRow colour="green" {...whole} />}
                {isWork && !whole && (
                  <GroupRow colour="green" label="Add or drop trees" onPress={onEditTrees} />
                )}
                {type === 'repot' && records.length > 1 && (
                  <GroupRow
                    colour="green"
                    label="A pot for each tree"
                    onPress={() => openNewPots(records[0], whole && treeIds)}
                  />
                )}
              </>
            </Group>
          </>
        }
      />
    </Screen>
  );
}

/** A screen opened from here can delete the record, as the viewer does with its only photo. */
function useLeaveIfDeletedFromAbove(isGone: boolean): boolean {
  const focused = useIsFocused();
  const [wasCovered, setWasCovered] = useState(false);
  if (!focused && !wasCovered) setWasCovered(true);
  const leaving = isGone && wasCovered && focused;
  useEffect(() => {
    if (leaving) goBack();
  }, [leaving]);
  return leaving;
}

export function BatchScreen(): ReactNode {
  const { batch, day } = useLocalSearchParams<BatchAddress>();
  const [editingTrees, setEditingTrees] = useState(false);
  const stopEditing = (): void => setEditingTrees(false);
  const listed = useListedIds();
  const [partTreeIds, setPartTreeIds] = useState(listed);
  const { value, problem } = useHistory(
    async () => {
      const records = await readBatch({ batch, day });
      const [first, ...rest] = partOfBatch(records, partTreeIds);
      return first ? { group: await readGroup([first, ...rest]), records } : null;
    },
    undefined,
    [batch, day, ...partTreeIds].join(),
  );
  const leaving = useLeaveIfDeletedFromAbove(value === null);
  if (value === null && !leaving) return <Gone what="record" />;
  if (!value) return <Reading title="Record" problem={problem} />;
  const { group, records } = value;
  const whole =
    group.records.length < records.length
      ? {
          label: `Open the whole batch of ${count(treeIdsOf(records).length, 'tree')}`,
          onPress: () => setPartTreeIds([]),
        }
      : undefined;
  if (editingTrees) return <BatchTreesEditor group={group} onDone={stopEditing} />;
  const editTrees = (): void => {
    // A tree that is added may be of another garden, and has to show.
    setPartTreeIds([]);
    setEditingTrees(true);
  };
  return <BatchView group={group} whole={whole} onEditTrees={editTrees} />;
}
