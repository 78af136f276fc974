import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { Problem } from './Text';

interface Props extends ComponentProps<typeof EmptyState> {
  log: { rows: unknown[] | undefined; problem: string | undefined };
}

/** What a list of history shows without rows: nothing while it is read, then guidance or the fault. */
export function HistoryEmpty({ log, ...guidance }: Props): ReactNode {
  if (log.rows) return <EmptyState {...guidance} />;
  return (
    <Column padded>
      <Problem>{log.problem}</Problem>
    </Column>
  );
}
