import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Screen } from './Screen';
import { Problem } from './Text';

/** A screen in the moment that its subject is being read from the device, or why that failed. */
export function Reading({
  title,
  problem,
}: {
  title: string;
  problem?: string | undefined;
}): ReactNode {
  return (
    <Screen title={title}>
      <Column padded>
        <Problem>{problem}</Problem>
      </Column>
    </Screen>
  );
}
