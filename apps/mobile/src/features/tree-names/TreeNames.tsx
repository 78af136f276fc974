import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { useCollection } from '@/stores/collection';
import { firstTreeNames } from './name-trees';

/** Who a form is about. */
export function TreeNames({ treeIds }: { treeIds: readonly string[] }): ReactNode {
  const names = useCollection((view) => firstTreeNames(treeIds, view));
  return <Text kind="name">{names || 'Deleted tree'}</Text>;
}
