import { kindOfWork, type Day, type HistoryRow, type Photo } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { attempt } from '@/components/overlay/toast';
import { Meta, Text } from '@/components/Text';
import { capitalise, count, nearDay, shortDay } from '@/core/format';
import { EntryRow } from '@/components/EntryRow';
import { useKinds } from '@/stores/collection';
import { useFormats } from '@/stores/formats';
import { iconOf } from '../kinds/kind-icons';
import { WorkChips } from '../kinds/WorkChips';
import { PhotoStrip } from '../photos/PhotoTile';
import { ChangeLine } from '../properties/ChangeLine';
import { openEntryMenu } from '../properties/entry-menu';
import { openRecordMenu } from '../records/record-menu';

interface Props {
  row: HistoryRow;
  today: Day;
  photos: ReadonlyMap<string, Photo>;
  unfolded: boolean;
  onFold: (key: string) => void;
}

export function TreeHistoryRow({
  row: { key, kind, records },
  today,
  photos,
  unfolded,
  onFold,
}: Props): ReactNode {
  const formats = useFormats();
  const [record] = records;
  const { date, notes } = record;
  const work = kindOfWork(record, useKinds());
  const [title, icon] = [work.done, iconOf(work)];
  const when = capitalise(nearDay(date, today));

  if (kind === 'changes') {
    return (
      <EntryRow
        icon={icon}
        title={title}
        when={when}
        hint="more"
        onPress={() => openEntryMenu(records, formats)}
      >
        {records.map(({ id, change }) => change && <ChangeLine key={id} change={change} />)}
        {[...new Set(records.map((entry) => entry.notes))].map(
          (reason) =>
            reason !== '' && (
              <Text key={reason} kind="meta">
                {reason}
              </Text>
            ),
        )}
      </EntryRow>
    );
  }
  if (kind === 'run') {
    const first = records.at(-1)?.date ?? date;
    const span = first === date ? when : `${shortDay(first, today)} – ${shortDay(date, today)}`;
    return (
      <EntryRow
        icon={icon}
        title={title}
        when={span}
        hint={unfolded ? 'up' : 'down'}
        onPress={() => onFold(key)}
      >
        <Meta>{count(records.length, 'time')}</Meta>
      </EntryRow>
    );
  }
  const own = record.photoIds.flatMap((id) => photos.get(id) ?? []);
  return (
    <EntryRow
      icon={kind === 'inRun' ? undefined : icon}
      title={title}
      when={when}
      hint="more"
      onPress={() => attempt(() => openRecordMenu(record))}
      below={own.length > 0 && <PhotoStrip photos={own} />}
    >
      <WorkChips records={records} />
      {notes !== '' && <Text kind="meta">{notes}</Text>}
    </EntryRow>
  );
}
