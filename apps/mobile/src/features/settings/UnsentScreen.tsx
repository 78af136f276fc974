import type { Photo } from '@bonsai/domain';
import type { ReactNode } from 'react';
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
import { isSentBack, type Entry } from '@/services/outbox/outbox';
import { holdBack } from '@/services/outbox/waiting';
import { useCollection } from '@/stores/collection';
import { currentAccount } from '@/stores/session';
import { useWaitingPhotos } from '@/stores/waiting-photos';
import { sendAgain } from '../saving/unsent';
import { UnsentPhotoRow } from './UnsentPhotoRow';

async function discard(entry: Entry): Promise<void> {
  const { id, label } = entry;
  const message = isSentBack(entry)
    ? 'The server lost these trees, records or edits in a restore, and this may be their last copy. They will be gone for good, along with later changes to them.'
    : `“${label}” will be gone for good, along with later changes to what it made.`;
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
              <Button
                look="tinted"
                label="Retry"
                onPress={() => attempt(() => sendAgain([entry], []))}
              />
              <Button look="danger" label="Discard" onPress={() => attempt(() => discard(entry))} />
            </Row>
          </>
        )}
      </Column>
    </Card>
  );
}

type Item = { entry: Entry; held: boolean } | { photo: Photo };

function itemsOf(entries: readonly Entry[], photos: readonly Photo[]): Item[] {
  const isHeld = holdBack();
  return [
    ...entries.map((entry) => ({ entry, held: isHeld(entry) })),
    ...photos.map((photo) => ({ photo })),
  ];
}

export function UnsentScreen(): ReactNode {
  const unsent = useCollection((view) => view.unsent);
  const photos = useWaitingPhotos();
  const items = itemsOf(unsent, photos ?? []);
  return (
    <Screen title="Unsent changes">
      <List
        data={items}
        keyExtractor={(item) => ('entry' in item ? item.entry.id : item.photo.storagePath)}
        getItemType={(item) => ('entry' in item ? 'change' : 'photo')}
        renderItem={({ item }) =>
          'entry' in item ? <UnsentRow {...item} /> : <UnsentPhotoRow {...item} />
        }
        ListHeaderComponent={
          items.length > 0 ? (
            <Column padded style={{ paddingBottom: 0 }}>
              <Button
                look="outline"
                label="Retry all"
                onPress={() => attempt(() => sendAgain(unsent, photos ?? []))}
              />
            </Column>
          ) : null
        }
        ListEmptyComponent={
          photos ? (
            <EmptyState
              heading="Everything is sent"
              line="Changes and photos wait here while the server is out of reach."
              action={{ label: 'Done', onPress: goBack }}
            />
          ) : null
        }
      />
    </Screen>
  );
}
