import {
  batchKey,
  batchTitle,
  isRoutineWatering,
  kindOfWork,
  treeIdsOf,
  type Day,
  type Some,
  type TreeRecord,
  type WorkRow,
} from '@bonsai/domain';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { EntryRow } from '@/components/EntryRow';
import { attempt } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { capitalise, dotted, nearDay } from '@/core/format';
import { SPACE, themedStyles } from '@/core/theme';
import { useCollection, useKinds } from '@/stores/collection';
import { useFormats } from '@/stores/formats';
import { useHistoryRows } from '@/stores/history-rows';
import { useOldValues } from '@/stores/old-values';
import { readDay } from '@/stores/record-groups';
import { iconOf } from '../kinds/kind-icons';
import { WorkChips } from '../kinds/WorkChips';
import { openBatch } from '../navigation/destinations';
import { PhotoStrip } from '../photos/PhotoTile';
import { ChangeLine } from '../properties/ChangeLine';
import { openEntryMenu } from '../properties/entry-menu';
import { openRecordMenu } from '../records/record-menu';
import { useWho } from '../tree-names/name-trees';
import { ThinRow } from './ThinRow';

/**
 * What a list covers. A tree's rows open a menu. The rows of some trees open only their part of a
 * batch, and those of the whole collection all of it.
 */
export type Reach = 'tree' | 'some' | 'all';

/** A row of many trees shows the notes and photos of this many. The batch's page has the rest. */
const SHOWN_OF_BATCH = 3;
const PHOTO_SIDE = 88;

/** A row holds what a batch's records share, so the tree's own record is read for its menu. */
async function openMenuOf({ key, day, treeIds }: WorkRow): Promise<void> {
  const record = (await readDay(day, treeIds)).find((each) => batchKey(each) === key);
  if (record) await openRecordMenu(record);
}

function Notes({
  records,
  lines,
}: {
  records: TreeRecord[];
  lines: number | undefined;
}): ReactNode {
  const notes = new Set(records.map((record) => record.notes).filter(Boolean));
  return [...notes].slice(0, SHOWN_OF_BATCH).map((note) => (
    <Text key={note} kind="meta" numberOfLines={lines}>
      {note}
    </Text>
  ));
}

/** The trees of a batch can share one file, which is shown once. */
function Photos({ records }: { records: TreeRecord[] }): ReactNode {
  const { rows = [] } = useHistoryRows('photos', treeIdsOf(records));
  const photos = records
    .flatMap(({ photoIds }) => photoIds)
    .flatMap((id) => rows.find((photo) => photo.id === id) ?? []);
  const distinct = new Map(photos.map((photo) => [photo.storagePath, photo]));
  return (
    <View style={useStyles().photos}>
      <PhotoStrip photos={[...distinct.values()]} />
    </View>
  );
}

interface ChangesProps extends Omit<ComponentProps<typeof EntryRow>, 'children'> {
  entries: Some<TreeRecord>;
}

/** The change entries of one tree's save. */
function Changes({ entries, onPress, ...row }: ChangesProps): ReactNode {
  const formats = useFormats();
  const shown = entries.map(useOldValues(entries)) as Some<TreeRecord>;
  return (
    <EntryRow
      {...row}
      onPress={row.hint === 'more' ? () => openEntryMenu(shown, formats) : onPress}
    >
      {shown.map(({ id, change }) => change && <ChangeLine key={id} change={change} />)}
      <Notes records={shown} lines={undefined} />
    </EntryRow>
  );
}

interface Props {
  row: WorkRow;
  reach: Reach;
  today: Day;
}

export function WorkHistoryRow({ row, reach, today }: Props): ReactNode {
  const styles = useStyles();
  const properties = useCollection((view) => view.properties);
  const kinds = useKinds();
  const { records, treeIds, day, inRun } = row;
  const [record] = records;
  const who = useWho(treeIds);
  const work = kindOfWork(record, kinds);
  const isTree = reach === 'tree';
  // The lines of one tree's changes name their properties, so the title need not.
  const listsChanges = !!record.change && treeIds.length === 1;
  const what = isTree || listsChanges ? work.done : batchTitle(records, { properties, kinds });
  const common = {
    icon: iconOf(work),
    title: dotted(what, !isTree && who),
    when: capitalise(nearDay(day, today)),
    hint: isTree ? ('more' as const) : ('forward' as const),
    onPress: () =>
      isTree
        ? attempt(() => openMenuOf(row))
        : openBatch(record, reach === 'all' ? undefined : treeIds),
  };
  if (inRun) return <ThinRow {...common} icon={undefined} />;
  if (records.every(isRoutineWatering)) return <ThinRow {...common} />;
  if (listsChanges) return <Changes {...common} entries={records} />;

  const withPhotos = records.filter(({ photoIds }) => photoIds.length > 0).slice(0, SHOWN_OF_BATCH);
  const standsOut = record.type === 'repot' || withPhotos.length > 0;
  return (
    <View style={standsOut && styles.standingOut}>
      <EntryRow {...common} below={withPhotos.length > 0 && <Photos records={withPhotos} />}>
        <WorkChips records={records} />
        <Notes records={records} lines={isTree ? undefined : 4} />
      </EntryRow>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  standingOut: { backgroundColor: palette.card },
  // The room is kept while the photos are read, so that no row moves under a thumb.
  photos: { minHeight: PHOTO_SIDE, gap: SPACE.s },
}));
