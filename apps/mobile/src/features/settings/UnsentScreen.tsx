import { useMemo, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Layout';
import { List } from '@/components/List';
import { ask } from '@/components/overlay/overlays';
import { attempt } from '@/components/overlay/toast';
import { goBack, Screen } from '@/components/Screen';
import { Meta, Text } from '@/components/Text';
import { localDayOfTime } from '@/core/clock';
import { dotted, formatDay } from '@/core/format';
import type { Entry } from '@/services/outbox/outbox';
import { holdBack } from '@/services/outbox/waiting';
import { useCollection } from '@/stores/collection';
import { currentAccount } from '@/stores/session';

async function retry({ id }: Entry): Promise<void> {
  await currentAccount().syncer.retry(id);
  await currentAccount().syncNow();
}

async function discard({ id, label }: Entry): Promise<void> {
  const message = `“${label}” will be gone for good, along with later changes to what it made.`;
  if (!(await ask({ title: 'Discard this change?', message, confirm: 'Discard' }))) return;
  await currentAccount().syncer.discard(id);
  await currentAccount().syncNow();
}

function UnsentRow({ entry, held }: { entry: Entry; held: boolean }): ReactNode {
  const { label, savedAt, refusal } = entry;
  const waiting = held ? 'Waits for a change above' : 'Waiting to be sent';
  return (
    <Card>
      <Column padded gap="xs">
        <Text kind="strong">{label}</Text>
        <Meta>{dotted(savedAt && formatDay(localDayOfTime(savedAt)), !refusal && waiting)}</Meta>
        {refusal && (
          <>
            <Text colour="danger">{refusal}</Text>
            <Row gap="s" wrap>
              <Button look="tinted" label="Retry" onPress={() => attempt(() => retry(entry))} />
              <Button look="danger" label="Discard" onPress={() => attempt(() => discard(entry))} />
            </Row>
          </>
        )}
      </Column>
    </Card>
  );
}

export function UnsentScreen(): ReactNode {
  const unsent = useCollection((view) => view.unsent);
  const rows = useMemo(() => {
    const isHeld = holdBack();
    return unsent.map((entry) => ({ entry, held: isHeld(entry) }));
  }, [unsent]);
  return (
    <Screen title="Unsent changes">
      <List
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <UnsentRow {...item} />}
        ListEmptyComponent={
          <EmptyState
            heading="Everything is sent"
            line="Changes wait here while the server is out of reach."
            action={{ label: 'Done', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
