import {
  findProperty,
  growthOf,
  isMeasure,
  loggedText,
  showValue,
  type Tree,
} from '@bonsai/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Column } from '@/components/Layout';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Meta, Text } from '@/components/Text';
import { localDayOfTime } from '@/core/clock';
import { formatDay } from '@/core/format';
import { useCollection, useNames } from '@/stores/collection';
import { openTreeEditor } from '../navigation/destinations';
import { EntryRow } from '@/components/EntryRow';
import { Gone } from '@/components/Gone';
import { HistoryEmpty } from '@/components/HistoryEmpty';
import { treeRoute } from '../navigation/tree-route';
import { useFormats } from '@/stores/formats';
import { useHistoryRows } from '@/stores/history-rows';
import { openEntryMenu } from './entry-menu';
import { GrowthChart } from './GrowthChart';

function Timeline({ tree }: { tree: Tree }): ReactNode {
  const { key } = useLocalSearchParams<{ key: string }>();
  const names = useNames();
  const logging = useCollection((view) => view.settings.logPropertyChanges);
  const formats = useFormats();
  const log = useHistoryRows('records', [tree.id], { kind: 'propertyChange' });
  const property = findProperty(key);
  if (!property) return <Gone />;

  const entries = log.rows?.filter(({ change }) => change?.field === key) ?? [];
  const show = (text = ''): string => showValue(property, text, formats);
  const line = logging
    ? 'Each change that you save is kept here, with its date.'
    : 'Turn on “Log property changes” in Settings to keep them here.';
  return (
    <Screen title={property.label}>
      <List
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EntryRow
            icon="propertyChange"
            title={show(item.change?.to)}
            when={formatDay(item.date)}
            hint="more"
            onPress={() => openEntryMenu([item], formats)}
          >
            <Meta>{`was ${show(item.change?.from)}`}</Meta>
          </EntryRow>
        )}
        ListHeaderComponent={
          <>
            {isMeasure(property) && (
              <GrowthChart
                label={property.label}
                points={growthOf(entries, localDayOfTime(tree.createdAt))}
              />
            )}
            <Column padded>
              <Meta>{`${tree.name}, now`}</Meta>
              <Text kind="title">{show(loggedText(property, tree, names))}</Text>
            </Column>
          </>
        }
        ListEmptyComponent={
          <HistoryEmpty
            log={log}
            heading="No changes logged"
            line={line}
            action={{ label: 'Edit bonsai', onPress: () => openTreeEditor(tree.id) }}
          />
        }
      />
    </Screen>
  );
}

export const PropertyScreen = treeRoute(Timeline);
