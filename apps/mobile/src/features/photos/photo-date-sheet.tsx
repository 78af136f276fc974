import { correctPhotoDate, pastDayField, type Day, type Photo } from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { DayField } from '@/components/form/DayField';
import { Column } from '@/components/Layout';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { SheetForm } from '@/components/overlay/SheetForm';
import { formatDay } from '@/core/format';
import { useToday } from '@/core/use-today';
import { readBatchOf } from '@/stores/photo-records';
import { commit, onTrees } from '../saving/commit';

function PhotoDateForm({ photo }: { photo: Photo }): ReactNode {
  const today = useToday();
  const form = useForm({
    resolver: valibotResolver(v.object({ date: pastDayField(today) })),
    defaultValues: { date: photo.takenOn },
  });
  const save = async ({ date }: { date: Day }): Promise<void> => {
    const holders = await readBatchOf(photo);
    await commit(onTrees(`Photo dated ${formatDay(date)}`), () =>
      correctPhotoDate(photo, date, holders),
    );
    closeSheet();
  };
  return (
    <Column padded style={{ paddingTop: 0 }}>
      <SheetForm form={form} button="Save" save={save}>
        {() => <DayField name="date" label="Taken on" latest={today} />}
      </SheetForm>
    </Column>
  );
}

export function askPhotoDate(photo: Photo): void {
  openSheet({ title: 'Photo date', content: <PhotoDateForm photo={photo} /> });
}
