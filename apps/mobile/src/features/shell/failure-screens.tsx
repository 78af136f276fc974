import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { goBack, Screen } from '@/components/Screen';
import { Meta } from '@/components/Text';
import { messageOf } from '@/core/format';

function Failure({ error, retry, leave }: ErrorBoundaryProps & { leave?: () => void }): ReactNode {
  const tryAgain = { label: 'Try again', onPress: () => void retry() };
  return (
    <Screen
      title="Something went wrong"
      place={leave ? 'pushed' : 'first'}
      footer={leave && <Button look="outline" {...tryAgain} />}
    >
      <ScrollView>
        <EmptyState
          heading="This page could not be shown"
          line="Everything that you saved is still there."
          action={leave ? { label: 'Go back', onPress: leave } : tryAgain}
        />
        <Column padded>
          <Meta centred selectable>
            {messageOf(error)}
          </Meta>
        </Column>
      </ScrollView>
    </Screen>
  );
}

/** Stands in for one screen that throws. The screens beneath it stay as they were. */
export function ScreenFailed(props: ErrorBoundaryProps): ReactNode {
  return <Failure {...props} leave={goBack} />;
}

/** Stands in for the whole app when something outside the screens throws, such as a sheet. */
export function AppFailed(props: ErrorBoundaryProps): ReactNode {
  return <Failure {...props} />;
}
