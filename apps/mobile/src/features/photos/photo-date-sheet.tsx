import { batchKey, correctPhotoDate, pastDayField, type Day, type Photo } from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { DayField } from '@/components/form/DayField';
import { InlineForm } from '@/components/form/InlineForm';
import { Column } from '@/components/Layout';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { formatDay } from '@/core/format';
import { useToday } from '@/core/use-today';
import { readHistory } from '@/stores/history';
import { readBatch, readGroup } from '@/stores/record-groups';
import { commit, onTrees } from '../saving/commit';

/** The record that shows a photo, with the rest of its batch. */
async function readHolders(photo: Photo): Promise<Parameters<typeof correctPhotoDate>[2]> {
  const { rows } = await readHistory({ table: 'records', treeIds: [photo.bonsaiId] });
  const record = rows.find(({ photoIds }) => photoIds.includes(photo.id));
  if (!record?.batchId) return { records: record ? [record] : [], photos: [] };
  const [first = record, ...rest] = await readBatch({ batch: batchKey(record), day: record.date });
  return readGroup([first, ...rest]);
}

function PhotoDateForm({ photo }: { photo: Photo }): ReactNode {
  const today = useToday();
  const form = useForm({
    resolver: valibotResolver(v.object({ date: pastDayField(today) })),
    defaultValues: { date: photo.takenOn },
  });
  const save = async ({ date }: { date: Day }): Promise<void> => {
    const holders = await readHolders(photo);
    await commit(onTrees(`Photo dated ${formatDay(date)}`), () =>
      correctPhotoDate(photo, date, holders),
    );
    closeSheet();
  };
  return (
    <Column padded style={{ paddingTop: 0 }}>
      <InlineForm form={form} button="Save" save={save}>
        {() => <DayField name="date" label="Taken on" latest={today} />}
      </InlineForm>
    </Column>
  );
}

export function askPhotoDate(photo: Photo): void {
  openSheet({ title: 'Photo date', content: <PhotoDateForm photo={photo} /> });
}
