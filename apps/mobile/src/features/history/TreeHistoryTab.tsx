import type { Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { openRecordForm } from '../navigation/destinations';
import { HistoryTab } from './HistoryTab';

export function TreeHistoryTab({ tree }: { tree: Tree }): ReactNode {
  const add = (): void => openRecordForm({ treeIds: [tree.id] });
  return (
    <HistoryTab
      trees={[tree]}
      reach="tree"
      empty={{
        heading: 'No records yet',
        line: 'Work that you record on this tree is kept here.',
        action: { label: 'Add the first record', onPress: add },
      }}
    />
  );
}
