import { lazy, Suspense, type ReactNode } from 'react';
import { Screen } from '@/components/Screen';

const ImportScreen = lazy(async () => ({ default: (await import('./ImportScreen')).ImportScreen }));

/** The readers of spreadsheets are large, so they are loaded only when this screen opens. */
export function LazyImportScreen(): ReactNode {
  return (
    <Suspense fallback={<Screen title="Import a spreadsheet">{null}</Screen>}>
      <ImportScreen />
    </Suspense>
  );
}
