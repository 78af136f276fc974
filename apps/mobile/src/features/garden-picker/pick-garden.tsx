import { orderedGardens } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { ChoiceRow } from '@/components/ChoiceRow';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { currentCollection } from '@/stores/collection';
import { createGarden } from './name-garden';

/** `currentId` is empty for no garden, and absent when the trees are in several. */
export function pickGarden(
  title: string,
  currentId: string | undefined,
  onPick: (gardenId: string | null) => void,
  firstRow?: ReactNode,
): void {
  const choice = (id: string | null) => ({
    chosen: (id ?? '') === currentId,
    onPress: () => closeSheet() && onPick(id),
  });
  const content = (
    <>
      {firstRow}
      {orderedGardens(currentCollection().gardens).map(({ id, name }) => (
        <ChoiceRow key={id} label={name} {...choice(id)} />
      ))}
      <ChoiceRow label="Unassigned" {...choice(null)} />
      <ChoiceRow icon="plus" label="New garden" onPress={() => createGarden(onPick)} />
    </>
  );
  openSheet({ title, content });
}
