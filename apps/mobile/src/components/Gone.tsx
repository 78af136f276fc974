import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { goBack, Screen } from './Screen';

export function Gone({ what = 'page' }: { what?: string }): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        heading={`This ${what} is not here`}
        line="It may have been deleted, here or on another device."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
