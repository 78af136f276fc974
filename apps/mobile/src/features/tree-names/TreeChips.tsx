import type { ReactNode } from 'react';
import { Tag } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { useCollection } from '@/stores/collection';

const SHOWN = 3;

/** Who a form or sheet is about. */
export function TreeChips({ treeIds }: { treeIds: readonly string[] }): ReactNode {
  const trees = useCollection((view) => view.trees);
  const others = treeIds.length - SHOWN;
  return (
    <Row gap="s" wrap>
      {treeIds.slice(0, SHOWN).map((id) => (
        <Tag key={id} label={trees.get(id)?.name ?? 'Deleted tree'} />
      ))}
      {others > 0 && <Tag label={`+${others} more`} />}
    </Row>
  );
}
