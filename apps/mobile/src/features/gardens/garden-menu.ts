import {
  countOf,
  deleteGarden,
  FORMER_TREES,
  orderedGardens,
  shiftGarden,
  treesIn,
  type Garden,
} from '@bonsai/domain';
import { ask, openMenu } from '@/components/overlay/overlays';
import { count } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { commit } from '../saving/commit';
import { askNewName } from '../garden-picker/name-garden';

async function askHowToDelete(garden: Garden): Promise<void> {
  const view = currentCollection();
  const trees = treesIn(garden.id, view);
  const title = `Delete ${garden.name}?`;
  const hasFormer = treesIn(FORMER_TREES, view).some(({ gardenId }) => gardenId === garden.id);
  const spared = hasFormer ? ' Its former trees stay.' : '';
  const remove = (doomed: typeof trees): Promise<unknown> =>
    commit(`Deleted ${garden.name}`, (_, moment) => deleteGarden(garden, doomed, moment));
  if (trees.length === 0) {
    if (await ask({ title, message: 'It has no trees.' + spared, confirm: 'Delete garden' }))
      await remove([]);
    return;
  }

  const records = trees.reduce(
    (sum, { id }) => sum + countOf(view.summaries.get(id)?.records ?? {}),
    0,
  );
  const everything = `Delete ${count(trees.length, 'tree')} and ${count(records, 'record')}`;
  const removeAll = async (): Promise<void> => {
    const message =
      'Its trees go with it, with their records, to-dos and photos. This cannot be undone.' +
      spared;
    if (await ask({ title, message, confirm: everything })) await remove(trees);
  };
  openMenu(title, [
    {
      label: trees.length === 1 ? 'Keep its tree' : `Keep its ${count(trees.length, 'tree')}`,
      onPress: () => remove([]),
    },
    { label: everything, destructive: true, onPress: removeAll },
  ]);
}

export function openGardenMenu(garden: Garden): void {
  const order = orderedGardens(currentCollection().gardens);
  const shift = (step: -1 | 1) => () =>
    commit(`Reordered ${garden.name}`, ({ gardens }) => shiftGarden(garden, step, gardens));
  openMenu(garden.name, [
    { label: 'Rename', onPress: () => askNewName(garden) },
    order[0]?.id !== garden.id && { label: 'Move up', onPress: shift(-1) },
    order.at(-1)?.id !== garden.id && { label: 'Move down', onPress: shift(1) },
    { label: 'Delete', destructive: true, onPress: () => askHowToDelete(garden) },
  ]);
}
