import { gardenName, groupBy, inWalkOrder, UNASSIGNED, type Tree } from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { ChoiceRow } from '@/components/ChoiceRow';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { count } from '@/core/format';
import { useCollection } from '@/stores/collection';

interface Props {
  trees: readonly Tree[];
  onChoose: (treeIds: string[]) => void;
}

/** All of the trees, or one of their gardens, and then all of that or one tree. */
function TreeChoice({ trees, onChoose }: Props): ReactNode {
  const gardens = useCollection((view) => view.gardens);
  const [offered, setOffered] = useState(() => inWalkOrder(trees, gardens));
  const byGarden = groupBy(offered, ({ gardenId }) => gardenId ?? UNASSIGNED);
  const choose = (chosen: Tree[]) => () => closeSheet() && onChoose(chosen.map(({ id }) => id));
  return (
    <>
      {offered.length > 1 && (
        <ChoiceRow
          icon="tree"
          label={`All ${count(offered.length, 'tree')}`}
          onPress={choose(offered)}
        />
      )}
      {byGarden.size > 1
        ? [...byGarden].map(([id, own]) => (
            <ChoiceRow
              key={id}
              label={gardenName(id, gardens) ?? ''}
              detail={count(own.length, 'tree')}
              onPress={() => setOffered(own)}
            />
          ))
        : offered.map((tree) => (
            <ChoiceRow key={tree.id} label={tree.name} onPress={choose([tree])} />
          ))}
    </>
  );
}

/** Asks which of these trees the work is for, unless there is only one. */
export function chooseTrees(title: string, { trees, onChoose }: Props): void {
  if (trees.length === 1) return onChoose(trees.map(({ id }) => id));
  openSheet({ title, content: <TreeChoice trees={trees} onChoose={onChoose} /> });
}
