import { ALL_TREES, gardenName } from '@bonsai/domain';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import { openMenu } from '@/components/overlay/overlays';
import { useDismissKey } from '@/components/overlay/use-dismiss-key';
import { Screen } from '@/components/Screen';
import { TabStrip } from '@/components/TabStrip';
import { useCollection } from '@/stores/collection';
import { openMeasuringRound, openNewTree } from '../navigation/destinations';
import { Gone } from '@/components/Gone';
import { useTab } from '../navigation/use-tab';
import { allOf } from '../tree-names/name-trees';
import { GardenHistoryTab } from '../history/GardenHistoryTab';
import { quickRecord } from '../records/quick-record';
import { GardenTodosTab } from '../todos/GardenTodosTab';
import { SelectionBar } from './SelectionBar';
import { TreesTab } from './TreesTab';
import { useSelection, type Purpose } from './use-selection';
import { useTreeList } from './use-tree-list';

const TABS = { trees: 'Trees', history: 'History', todos: 'To-dos' };

export function GardenScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useCollection((view) => gardenName(id, view.gardens));
  const [tab, setTab] = useTab(TABS);
  const list = useTreeList(id);
  const selection = useSelection();
  const { treeIds } = list;
  const { ids, stop } = selection;
  useDismissKey(useIsFocused() && !!ids && stop);
  if (name === undefined) return <Gone what="garden" />;

  const select = (purpose?: Purpose) => () => {
    setTab('trees');
    selection.start(purpose);
  };
  const menu = (): void =>
    openMenu(name, [
      { label: 'Add multiple records', onPress: select('records') },
      { label: 'Add multiple to-dos', onPress: select('todos') },
      { label: 'Select trees', onPress: select() },
      { label: 'Measuring round', onPress: () => openMeasuringRound({ treeIds }) },
    ]);
  const actions = !ids && treeIds.length > 0 && (
    <>
      <IconButton
        look="tinted"
        icon="record"
        label={`Record on ${name}`}
        onPress={() => quickRecord({ treeIds }, allOf(treeIds))}
      />
      <IconButton icon="more" label="List menu" onPress={menu} />
    </>
  );
  const chosen = ids && { treeIds: treeIds.filter((treeId) => ids.has(treeId)), onSaved: stop };
  const addTree = { label: 'Add a tree', onPress: () => openNewTree(id) };
  return (
    <Screen
      title={name}
      leading={ids && <IconButton icon="close" label="Stop selecting" onPress={stop} />}
      actions={actions}
      footer={chosen && <SelectionBar chosen={chosen} purpose={selection.purpose} />}
    >
      <TabStrip
        labels={TABS}
        current={tab}
        onChoose={(next) => {
          stop();
          setTab(next);
        }}
      />
      {tab === 'trees' && (
        <TreesTab
          list={list}
          selection={selection}
          withGardens={id === ALL_TREES}
          addTree={addTree}
        />
      )}
      {tab === 'history' && <GardenHistoryTab treeIds={treeIds} addTree={addTree} />}
      {tab === 'todos' && (
        <GardenTodosTab treeIds={treeIds} onEveryTree={id === ALL_TREES} addTree={addTree} />
      )}
    </Screen>
  );
}
