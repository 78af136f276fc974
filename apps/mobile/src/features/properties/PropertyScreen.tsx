import {
  changesOn,
  forgetPoint,
  growthOf,
  isMeasure,
  knownAsOf,
  loggedText,
  propertyByKey,
  showValue,
  timelineOf,
  unitOf,
  type Point,
  type Tree,
} from '@bonsai/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/Button';
import { EntryRow } from '@/components/EntryRow';
import { Gone } from '@/components/Gone';
import { HistoryEmpty } from '@/components/HistoryEmpty';
import { Column } from '@/components/Layout';
import { List } from '@/components/List';
import { openMenu } from '@/components/overlay/overlays';
import { Screen } from '@/components/Screen';
import { Meta, Text } from '@/components/Text';
import { formatDay } from '@/core/format';
import { useCollection, useNames } from '@/stores/collection';
import { useFormats } from '@/stores/formats';
import { useHistoryRows } from '@/stores/history-rows';
import { openTreeEditor, openValueForm } from '../navigation/destinations';
import { treeRoute } from '../navigation/tree-route';
import { commit, onTrees } from '../saving/commit';
import { openEntryMenu } from './entry-menu';
import { GrowthChart } from './GrowthChart';

function Timeline({ tree }: { tree: Tree }): ReactNode {
  const { key } = useLocalSearchParams<{ key: string }>();
  const [names, formats] = [useNames(), useFormats()];
  const isLogging = useCollection((view) => view.settings.logPropertyChanges);
  const property = propertyByKey(key, formats.properties);
  const log = useHistoryRows('records', [tree.id], { kind: 'propertyChange' });
  if (!property) return <Gone />;

  const timeline = log.rows ? timelineOf(tree, key, log.rows, names) : [];
  const changes = changesOn(timeline);
  const present = knownAsOf(tree, key);
  const show = (text: string): string => showValue(property, text, formats);
  const addValue = (): void => openValueForm(tree.id, key);
  const edit = (): void => openTreeEditor(tree.id);

  function rowFor(point: Point): ReactNode {
    const { entry, text, day, savedAt } = point;
    const change = changes.get(entry?.id ?? '');
    const isPresent = present?.day === day && present.savedAt === savedAt;
    const forget = (): unknown =>
      commit(onTrees('Value deleted'), () => forgetPoint(tree, point, timeline));
    const openPointMenu = (): void => {
      if (entry && change) return openEntryMenu([{ ...entry, change }], formats);
      openMenu(show(text), [
        isPresent && { label: 'Edit bonsai', onPress: edit },
        !isPresent && { label: 'Delete value', destructive: true, onPress: forget },
      ]);
    };
    return (
      <EntryRow
        icon="propertyChange"
        title={show(text)}
        when={formatDay(day)}
        hint="more"
        onPress={openPointMenu}
      >
        {change && change.from !== '' && (
          <Meta>{change.from === change.to ? 'as before' : `was ${show(change.from)}`}</Meta>
        )}
        {!entry && (
          <Meta>
            {savedAt === tree.createdAt ? 'when the tree was added' : 'not in the history'}
          </Meta>
        )}
        {!!entry?.notes && <Text kind="meta">{entry.notes}</Text>}
      </EntryRow>
    );
  }

  return (
    <Screen
      title={property.label}
      actions={<IconButton icon="pen" label="Edit" onPress={edit} />}
      footer={timeline.length > 0 && <Button icon="plus" label="Add a value" onPress={addValue} />}
    >
      <List
        data={[...timeline].reverse()}
        keyExtractor={({ entry, day, savedAt, text }) => entry?.id ?? day + savedAt + text}
        renderItem={({ item }) => <>{rowFor(item)}</>}
        ListHeaderComponent={
          <>
            {isMeasure(property) && (
              <GrowthChart
                treeId={tree.id}
                label={property.label}
                unit={unitOf(property, formats.units)}
                points={growthOf(property, timeline, tree.propertyDays[key], formats.units)}
              />
            )}
            <Column padded>
              <Meta>{`${tree.name}, now`}</Meta>
              <Text kind="title">{show(loggedText(property, tree, names))}</Text>
              {!isLogging && (
                <Meta>Turn on “Log property changes” in Settings to keep each change here.</Meta>
              )}
            </Column>
          </>
        }
        ListEmptyComponent={
          <HistoryEmpty
            log={log}
            heading="No values yet"
            line="Each value is kept here with its day. Add old ones in any order."
            action={{ label: 'Add a value', onPress: addValue }}
          />
        }
      />
    </Screen>
  );
}

export const PropertyScreen = treeRoute(Timeline);
