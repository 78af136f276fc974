import { isKept, type Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Button, IconButton, type Action } from '@/components/Button';
import type { IconName } from '@/components/icons/Icon';
import { Column, Row } from '@/components/Layout';
import { goBack, Screen } from '@/components/Screen';
import { TabStrip } from '@/components/TabStrip';
import { DepartureNotice } from '../former-trees/DepartureNotice';
import { TreeHistoryTab } from '../history/TreeHistoryTab';
import { openRecordForm, openTodoForm, openTreeEditor } from '../navigation/destinations';
import { treeRoute } from '../navigation/tree-route';
import { useTab } from '../navigation/use-tab';
import { PhotosTab, useAddPhotos } from '../photos/PhotosTab';
import { quickRecord } from '../records/quick-record';
import { TreeTodosTab } from '../todos/TreeTodosTab';
import { DetailsTab } from './DetailsTab';
import { openTreeMenu } from './tree-menu';

const TABS = { details: 'Details', history: 'History', todos: 'To-dos', photos: 'Photos' };
const FORMER_TABS = { details: TABS.details, history: TABS.history, photos: TABS.photos };

interface FooterProps {
  tree: Tree;
  tab: keyof typeof TABS;
  addPhotos: () => void;
}

/** Record is in the same place on every tab. Beside it stands what the open tab adds or edits. */
function Footer({ tree, tab, addPhotos }: FooterProps): ReactNode {
  const chosen = { treeIds: [tree.id] };
  const actions: Record<typeof tab, Action & { icon: IconName }> = {
    details: { icon: 'pen', label: 'Edit', onPress: () => openTreeEditor(tree.id) },
    history: { icon: 'plus', label: 'Add record', onPress: () => openRecordForm(chosen) },
    todos: { icon: 'plus', label: 'Add to-do', onPress: () => openTodoForm(chosen) },
    photos: { icon: 'photo', label: 'Add photo', onPress: addPhotos },
  };
  if (!isKept(tree)) return <Button look="outline" {...actions[tab]} />;
  return (
    <Row gap="m">
      <Column grow>
        <Button
          icon="record"
          label="Record"
          spoken={`Record on ${tree.name}`}
          onPress={() => quickRecord(chosen)}
        />
      </Column>
      <IconButton look="tinted" {...actions[tab]} />
    </Row>
  );
}

function TreePage({ tree }: { tree: Tree }): ReactNode {
  // A former tree's to-dos wait unseen, in case it is brought back.
  const labels = (isKept(tree) ? TABS : FORMER_TABS) as typeof TABS;
  const [tab, setTab] = useTab(labels);
  const addPhotos = useAddPhotos(tree);
  const menu = (
    <IconButton
      icon="more"
      label={`Menu for ${tree.name}`}
      onPress={() => openTreeMenu(tree, goBack)}
    />
  );
  return (
    <Screen
      title={tree.name}
      actions={menu}
      footer={<Footer tree={tree} tab={tab} addPhotos={addPhotos} />}
    >
      <DepartureNotice tree={tree} />
      <TabStrip labels={labels} current={tab} onChoose={setTab} />
      {tab === 'details' && <DetailsTab tree={tree} onAddPhoto={addPhotos} />}
      {tab === 'history' && <TreeHistoryTab tree={tree} />}
      {tab === 'todos' && <TreeTodosTab tree={tree} />}
      {tab === 'photos' && <PhotosTab tree={tree} onAdd={addPhotos} />}
    </Screen>
  );
}

export const TreeScreen = treeRoute(TreePage);
