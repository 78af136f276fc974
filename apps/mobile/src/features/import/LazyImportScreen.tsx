import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

const load = (): Promise<{ ImportScreen: ComponentType }> => import('./ImportScreen');

/**
 * The readers of spreadsheets are large, so they are loaded only when this screen opens. React's
 * `lazy` would remember a failed load until the page is reloaded.
 */
export function LazyImportScreen(): ReactNode {
  const [loaded, setLoaded] = useState<Awaited<ReturnType<typeof load>> | 'failed'>();
  useEffect(() => {
    if (!loaded) load().then(setLoaded, () => setLoaded('failed'));
  }, [loaded]);
  if (loaded && loaded !== 'failed') return <loaded.ImportScreen />;
  return (
    <Screen title="Import">
      {loaded && (
        <EmptyState
          heading="Importing could not be loaded"
          line="It needs the server once. Try again with a connection, or reload the page if the server was updated."
          action={{ label: 'Try again', onPress: () => setLoaded(undefined) }}
        />
      )}
    </Screen>
  );
}
