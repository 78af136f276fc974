import { isPlace, TREE_ORDERS, type Tree, type TreeOrder } from '@bonsai/domain';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Group } from '@/components/Group';
import { closeSheet, openMenu, openSheet } from '@/components/overlay/overlays';
import { currentCollection } from '@/stores/collection';
import { usePreferences } from '@/stores/preferences';
import { openMeasuringRound, openWalkOrder } from '../navigation/destinations';
import { askWhichTagToEdit } from '../tags/edit-tags';
import { walkedIds } from './record-on-garden';
import type { Purpose } from './use-selection';

export function openListMenu(
  { id, name, shown }: { id: string; name: string; shown: readonly Tree[] },
  select: (purpose?: Purpose) => void,
): void {
  openMenu(name, [
    { label: 'Add multiple records', onPress: () => select('records') },
    { label: 'Add multiple to-dos', onPress: () => select('todos') },
    { label: 'Select trees', onPress: () => select() },
    shown.length > 0 && {
      label: 'Measuring round',
      onPress: () => openMeasuringRound({ treeIds: walkedIds(shown) }),
    },
    shown.length > 0 && { label: 'Repotting round', onPress: () => select('repotting') },
    isPlace(id) && { label: 'Set my own order', onPress: () => openWalkOrder(id) },
    currentCollection().tags.size > 0 && { label: 'Edit tags', onPress: askWhichTagToEdit },
  ]);
}

export function askOrderAndView(gardenId: string): void {
  const { treeOrder: order, photoCards } = usePreferences.getState();
  const content = (
    <>
      {(Object.keys(TREE_ORDERS) as TreeOrder[]).map((treeOrder) => (
        <ChoiceRow
          key={treeOrder}
          label={TREE_ORDERS[treeOrder]}
          chosen={treeOrder === order}
          onPress={() => closeSheet() && usePreferences.setState({ treeOrder })}
        />
      ))}
      {isPlace(gardenId) && (
        <ChoiceRow
          icon="pen"
          label="Set my own order"
          onPress={() => closeSheet() && openWalkOrder(gardenId)}
        />
      )}
      <Group heading="Show as" />
      {[false, true].map((asCards) => (
        <ChoiceRow
          key={String(asCards)}
          label={asCards ? 'Photo cards' : 'Rows'}
          chosen={asCards === photoCards}
          onPress={() => closeSheet() && usePreferences.setState({ photoCards: asCards })}
        />
      ))}
    </>
  );
  openSheet({ title: 'Sort and view', content });
}
