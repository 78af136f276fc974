import {
  DEPARTURE_LABELS,
  DEPARTURE_REASONS,
  departureSchema,
  setDeparture,
  type Departure,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/Layout';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { SheetForm } from '@/components/overlay/SheetForm';
import { Meta } from '@/components/Text';
import { useToday } from '@/core/use-today';
import { PastDayField } from '../fields/PastDayField';
import type { Chosen } from '../navigation/destinations';
import { commit, onTrees } from '../saving/commit';
import { useWho } from '../tree-names/name-trees';

const REASONS = DEPARTURE_REASONS.map((reason) => [reason, DEPARTURE_LABELS[reason]] as const);

function DepartureForm({
  treeIds,
  onSaved,
  saved,
}: Chosen & { saved?: Departure | null }): ReactNode {
  const today = useToday();
  const who = useWho(treeIds);
  const form = useForm({
    resolver: valibotResolver(departureSchema(today)),
    defaultValues: {
      reason: saved?.reason ?? '',
      date: saved?.day ?? today,
      note: saved?.note ?? '',
    },
  });
  const save = async (departure: Departure): Promise<void> => {
    await commit(onTrees(DEPARTURE_LABELS[departure.reason]), (view, moment) =>
      setDeparture(treeIds, departure, view, moment),
    );
    closeSheet();
    onSaved?.();
  };
  return (
    <Column padded gap="l" style={{ paddingTop: 0 }}>
      <Meta>{`You will find ${who} under Former trees, with every record and photo.`}</Meta>
      <SheetForm form={form} button="Save" save={save}>
        {(submit) => (
          <>
            <ChoiceField name="reason" label="What happened" choices={REASONS} />
            <PastDayField />
            <TextField
              name="note"
              label="Note"
              placeholder="Why, or to whom"
              onSubmitEditing={submit}
            />
          </>
        )}
      </SheetForm>
    </Column>
  );
}

/** `saved` is what a former tree says already, for correcting it. */
export function askHowTreesLeft(chosen: Chosen, saved: Departure | null = null): void {
  openSheet({ title: 'No longer kept', content: <DepartureForm {...chosen} saved={saved} /> });
}

export async function bringBack({ treeIds, onSaved }: Chosen): Promise<void> {
  await commit(onTrees('Brought back'), (view, moment) =>
    setDeparture(treeIds, null, view, moment),
  );
  onSaved?.();
}
