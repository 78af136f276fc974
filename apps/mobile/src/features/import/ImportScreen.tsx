import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Group } from '@/components/Group';
import { ProgressBar } from '@/components/ProgressBar';
import { attempt } from '@/components/overlay/toast';
import { Screen } from '@/components/Screen';
import { Meta, Problem } from '@/components/Text';
import { localDayOfTime } from '@/core/clock';
import { count, dotted, formatDay } from '@/core/format';
import { useHoldReload } from '@/core/reload-holds';
import { SPACE } from '@/core/theme';
import { useSession } from '@/stores/session';
import { returnToGardens } from '../navigation/destinations';
import { awaitsDayOrder, importSessionOf, type ImportSession } from './import-session';
import { countsOf } from './import-words';
import { ImportPreview, RowProblems } from './ImportPreview';
import { NoteRow } from './NoteRow';
import { ColumnChoices, FileChoices, Questions } from './SheetChoices';

interface Props {
  session: ImportSession;
}

const CUT_OFF = 'Cut off. Choose the file again to finish it.';

const GUIDANCE = {
  nothing: {
    heading: 'Bring your records along',
    line: 'Choose a CSV, TSV or .xlsx file: first your list of trees, then your log of work. You see what it makes before anything is saved.',
  },
  trees: {
    heading: 'Your trees are in',
    line: 'If you also keep a log of your work, choose that file next.',
  },
  records: {
    heading: 'Your log is in',
    line: 'Read it in each tree’s history, or in the Journal.',
  },
};

function PastImports({ session }: Props): ReactNode {
  const { past, progress } = useStore(session.state);
  const standing = past.filter(({ state }) => state !== 'undone').reverse();
  if (standing.length === 0) return null;
  return (
    <Group heading="Imported on this device">
      {standing.map((each) => {
        const {
          source,
          state,
          importedAt: [time = ''],
        } = each;
        const note = dotted(formatDay(localDayOfTime(time)), state === 'cutOff' && CUT_OFF);
        return (
          <NoteRow key={time} label={source} note={note}>
            <Button
              look="plain"
              label="Undo"
              spoken={`Undo the import of ${source}`}
              disabled={!!progress}
              onPress={() => attempt(() => session.undo(each))}
            />
          </NoteRow>
        );
      })}
    </Group>
  );
}

function NextStep({ session }: Props): ReactNode {
  const { open, plan, progress } = useStore(session.state);
  if (progress) {
    const percent = Math.floor(progress.done * 100);
    const text = `${progress.doing}…${percent > 0 ? ` ${percent}%` : ''}`;
    return <ProgressBar label={progress.doing} percent={percent} text={text} />;
  }
  if (awaitsDayOrder({ open, plan })) {
    return <Button label="Choose the day above" disabled onPress={() => undefined} />;
  }
  if (plan && plan.steps.length > 0) {
    const label = `Import ${countsOf(plan)}`;
    const leftOut = plan.problems.length;
    return (
      <>
        {leftOut > 0 && <Meta centred>{`${count(leftOut, 'row is', 'rows are')} left out`}</Meta>}
        <Button label={label} onPress={() => attempt(() => session.importAll())} />
      </>
    );
  }
  const label = open ? 'Choose another file' : 'Choose a file';
  return <Button label={label} onPress={() => attempt(() => session.chooseFile())} />;
}

function Import({ session }: Props): ReactNode {
  const { open, plan, problem, progress, imported } = useStore(session.state);
  useEffect(() => {
    attempt(() => session.listPast());
    return () => session.close();
  }, [session]);
  useHoldReload(!!open);
  const isEditable = open && !progress?.saving;
  const isAsking = awaitsDayOrder({ open, plan });
  return (
    <Screen
      title="Import"
      actions={isEditable && <Button look="plain" label="Cancel" onPress={() => session.close()} />}
      footer={
        <>
          <Problem>{problem}</Problem>
          <NextStep session={session} />
        </>
      }
    >
      {!open && (
        <ScrollView>
          <EmptyState
            {...GUIDANCE[imported ?? 'nothing']}
            {...(imported && {
              otherAction: { label: 'Go to your gardens', onPress: returnToGardens },
            })}
          />
          <PastImports session={session} />
        </ScrollView>
      )}
      {open && (
        <ScrollView contentContainerStyle={{ paddingBottom: SPACE.xl }}>
          {isEditable && <FileChoices session={session} open={open} />}
          {isEditable && plan && <Questions session={session} open={open} plan={plan} />}
          {plan && !isAsking && <ImportPreview plan={plan} />}
          {plan && !isAsking && <RowProblems plan={plan} />}
          {isEditable && !open.table.isOwn && <ColumnChoices session={session} open={open} />}
        </ScrollView>
      )}
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const account = useSession((session) => session.account);
  return account && <Import session={importSessionOf(account)} />;
}
