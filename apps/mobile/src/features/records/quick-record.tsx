import { IconButton } from '@/components/Button';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { openKinds, type Chosen } from '../navigation/destinations';
import { whoOf } from '../tree-names/name-trees';
import { drawMoreTicks, newChoice } from './sheet/sheet-choice';
import { SheetTicks } from './sheet/SheetTicks';
import { SheetTiles } from './sheet/SheetTiles';

/** Opens the record sheet. `place` names the garden, and is left out for trees that were picked by hand. */
export function quickRecord(chosen: Chosen, place?: string): void {
  const sheet = { ...chosen, choice: newChoice() };
  const hasTicks = place !== undefined || chosen.treeIds.length > 1;
  openSheet({
    title: place ?? whoOf(chosen.treeIds),
    headerButton: (
      <IconButton icon="sliders" label="Edit tiles" onPress={() => closeSheet() && openKinds()} />
    ),
    content: hasTicks && <SheetTicks {...sheet} />,
    onNearEnd: () => drawMoreTicks(sheet),
    footer: <SheetTiles {...sheet} isPicked={place === undefined} />,
  });
}
