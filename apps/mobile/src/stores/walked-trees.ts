import { inWalkOrder, type Tree } from '@bonsai/domain';
import { useState } from 'react';
import { currentCollection } from './collection';

/** These trees as the keeper walks past them. They are fixed at first, so that no row moves under a thumb. */
export function useWalkedTrees(treeIds: readonly string[]): Tree[] {
  const [walked] = useState(() => {
    const { trees, gardens } = currentCollection();
    return inWalkOrder(
      treeIds.flatMap((id) => trees.get(id) ?? []),
      gardens,
    );
  });
  return walked;
}
