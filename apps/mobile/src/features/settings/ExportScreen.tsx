import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { attempt } from '@/components/overlay/toast';
import { Screen } from '@/components/Screen';
import { Problem, Text } from '@/components/Text';
import { countList } from '@/core/format';
import { useHoldReload } from '@/core/reload-holds';
import { SPACE } from '@/core/theme';
import { exportFile } from '@/services/device/export-file';
import { useCollection } from '@/stores/collection';
import { currentAccount } from '@/stores/session';
import { useWaitingPhotos } from '@/stores/waiting-photos';
import { openUnsent } from '../navigation/destinations';
import { runExport, type ExportState } from './run-export';

function Progress({ state }: { state: ExportState }): ReactNode {
  const { amount, percent } = state.step === 'downloading' ? state : {};
  const text = amount ? `Downloading… ${amount}` : 'Gathering your records…';
  return <ProgressBar label="Export" percent={percent} text={text} />;
}

function UnsentNote({ text }: { text: string }): ReactNode {
  return (
    <Card>
      <Column padded gap="m">
        <Text>{text}</Text>
        <Button look="tinted" label="See unsent changes" onPress={openUnsent} />
      </Column>
    </Card>
  );
}

export function ExportScreen(): ReactNode {
  const [state, setState] = useState<ExportState>({ step: 'idle' });
  const running = useRef<AbortController>(null);
  const changes = useCollection((view) => view.unsent.length);
  const unsent = countList({ change: changes, photo: useWaitingPhotos()?.length ?? 0 });
  const isRunning = state.step === 'preparing' || state.step === 'downloading';
  useHoldReload(isRunning);
  useEffect(() => () => running.current?.abort(), []);

  function start(): void {
    running.current = new AbortController();
    const { signal } = running.current;
    attempt(() => runExport(currentAccount(), signal, setState));
  }

  function stop(): void {
    running.current?.abort();
    setState({ step: 'idle' });
  }

  const footer = isRunning ? (
    <>
      <Progress state={state} />
      <Button look="outline" label="Stop" onPress={stop} />
    </>
  ) : state.step === 'ready' ? (
    <>
      <Button
        label={`${exportFile.verb} the file`}
        onPress={() => attempt(() => exportFile.handOver())}
      />
      <Button look="plain" label="Export again" onPress={start} />
    </>
  ) : (
    <>
      <Problem>{state.failure}</Problem>
      <Button label="Export" onPress={start} />
    </>
  );

  return (
    <Screen title="Export everything" footer={footer}>
      <ScrollView contentContainerStyle={{ paddingBottom: SPACE.xl }}>
        {state.step === 'ready' ? (
          <EmptyState heading="Your export is ready" line={state.fileName} />
        ) : (
          <EmptyState
            heading="Take your records with you"
            line="One ZIP file, with your trees, records, to-dos and substrates as spreadsheets, and every photo under its tree’s name. Keep this screen open until it is ready."
          />
        )}
        {state.step === 'ready' && !!state.leftOut && (
          <UnsentNote
            text={`This export lacks ${state.leftOut} that had not reached the server.`}
          />
        )}
        {state.step !== 'ready' && !!unsent && (
          <UnsentNote
            text={`An export now would lack ${unsent} that the server does not have yet.`}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
