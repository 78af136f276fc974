import { gardenOverviews } from '@bonsai/domain';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Layout';
import { List, type ListHandle } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Meta } from '@/components/Text';
import { count } from '@/core/format';
import { SPACE } from '@/core/theme';
import { useToday } from '@/core/use-today';
import { useCollection } from '@/stores/collection';
import { useSyncState } from '@/stores/sync-status';
import { openImport } from '../navigation/destinations';
import { GardenRow } from './GardenRow';
import { createGarden } from '../garden-picker/name-garden';

function NoGardens(): ReactNode {
  const unheard = useCollection((view) => !view.synced);
  const fetching = useSyncState((sync) => sync.kind === 'ok') && unheard;
  if (fetching)
    return (
      <EmptyState heading="Fetching your collection" line="This takes a moment on a new device." />
    );
  return (
    <EmptyState
      heading="Create your first garden"
      line="A garden is wherever trees stand together: a bench, a balcony, a greenhouse."
      action={{ label: 'Create a garden', onPress: () => createGarden() }}
      otherAction={{ label: 'Import a spreadsheet', onPress: openImport }}
    />
  );
}

export function GardensScreen(): ReactNode {
  const today = useToday();
  const view = useCollection(
    useShallow(({ gardens, trees, settings, summaries, openTodos }) => ({
      gardens,
      trees,
      settings,
      summaries,
      openTodos,
    })),
  );
  const overviews = gardenOverviews(view, view.summaries, view.openTodos.values(), today);

  const listRef = useRef<ListHandle>(null);
  const [createdId, setCreatedId] = useState<string>();
  useEffect(() => {
    // A new garden comes last, but for the built-in rows.
    if (createdId) listRef.current?.scrollToEnd();
  }, [createdId]);
  // Every row has controls at its right edge, so here the round button has a strip of its own.
  const footer = (
    <Row>
      <Column grow>
        {view.gardens.size > 0 && <Meta>{count(view.gardens.size, 'garden')}</Meta>}
      </Column>
      <IconButton
        look="solid"
        icon="plus"
        label="New garden"
        onPress={() => createGarden(setCreatedId)}
      />
    </Row>
  );
  return (
    <Screen title="Gardens" place="tab" footer={footer}>
      <List
        ref={listRef}
        data={overviews}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <GardenRow overview={item} today={today} />}
        ListFooterComponent={view.gardens.size === 0 ? <NoGardens /> : null}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: SPACE.s } });
