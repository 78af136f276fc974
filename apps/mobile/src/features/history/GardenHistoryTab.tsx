import { isPlace, type Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import type { Action } from '@/components/Button';
import { HistoryTab, NO_SUCH_RECORDS } from './HistoryTab';

interface Props {
  gardenId: string;
  /** The trees that ever stood here, as far as the filter lets them through. */
  trees: readonly Tree[];
  /** Whether the filter leaves any out. */
  narrowed: boolean;
  /** What the empty list offers. */
  action: Action | undefined;
}

export function GardenHistoryTab({ gardenId, trees, narrowed, action }: Props): ReactNode {
  return (
    <HistoryTab
      trees={trees}
      gardenId={gardenId}
      reach={narrowed || isPlace(gardenId) ? 'some' : 'all'}
      empty={{
        heading: narrowed ? NO_SUCH_RECORDS : 'No records yet',
        line: 'The work that was done in this garden is kept here.',
        action,
      }}
    />
  );
}
