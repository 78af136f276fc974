import type { Tree } from '@bonsai/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useCollection } from '@/stores/collection';
import { Gone } from '@/components/Gone';

/** Makes the component of a route whose `id` names a tree. */
export function treeRoute(Screen: ComponentType<{ tree: Tree }>): () => ReactNode {
  return function TreeRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const tree = useCollection((view) => view.trees.get(id));
    return tree ? <Screen key={id} tree={tree} /> : <Gone what="tree" />;
  };
}
