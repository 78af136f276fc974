import { propertyFormSchema, type Day, type PottingForm, type WorkTexts } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { Meta } from '@/components/Text';
import { useToday } from '@/core/use-today';
import { RecordPreview } from '../properties/LogPreview';

interface Props {
  treeIds: readonly string[];
  potting: PottingForm;
  /** The day of a record that is being corrected. */
  recordedOn?: Day | undefined;
}

/** Says beforehand whether a repot of a past day changes the pot and mix that its trees are in now. */
export function PottingPreview({ treeIds, potting, recordedOn }: Props): ReactNode {
  const today = useToday();
  const [texts, day] = useWatch<WorkTexts, ['potting', 'date']>({ name: ['potting', 'date'] });
  if (recordedOn) {
    const note = 'A tree takes the pot and substrate of its newest date, so they may change too.';
    return day !== recordedOn && <Meta>{note}</Meta>;
  }
  const { properties, opened, units } = potting;
  const read = v.safeParse(propertyFormSchema(properties, opened, { units, today }), texts);
  if (day >= today || !read.success) return null;
  const edits = treeIds.map((treeId) => ({ treeId, values: read.output }));
  return <RecordPreview edits={edits} day={day} />;
}
