import { useState, type ComponentType, type ReactNode } from 'react';
import { Gone } from '@/components/Gone';
import { currentCollection } from '@/stores/collection';
import { useTellOpener } from './after-saving';
import type { Chosen } from './destinations';
import { useListedIds } from './listed-ids';

/** Makes the component of a route that lists trees. It gets those that exist when it opens. */
export function chosenTreesRoute(Screen: ComponentType<Chosen>): () => ReactNode {
  return function ChosenTreesRoute() {
    const listed = useListedIds();
    const tellOpener = useTellOpener();
    const [treeIds] = useState(() => listed.filter((id) => currentCollection().trees.has(id)));
    if (treeIds.length === 0) return <Gone what="tree" />;
    return <Screen treeIds={treeIds} onSaved={tellOpener} />;
  };
}
