import { isKept, type Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import { goBack, Screen } from '@/components/Screen';
import { TabStrip } from '@/components/TabStrip';
import { DepartureNotice } from '../former-trees/DepartureNotice';
import { treeRoute } from '../navigation/tree-route';
import { useTab } from '../navigation/use-tab';
import { PhotosTab } from '../photos/PhotosTab';
import { quickRecord } from '../records/quick-record';
import { TreeHistoryTab } from '../history/TreeHistoryTab';
import { TreeTodosTab } from '../todos/TreeTodosTab';
import { DetailsTab } from './DetailsTab';
import { Portrait } from './Portrait';
import { openTreeMenu } from './tree-menu';

const TABS = { details: 'Details', history: 'History', todos: 'To-dos', photos: 'Photos' };
const FORMER_TABS = { details: TABS.details, history: TABS.history, photos: TABS.photos };
const PANES = {
  details: DetailsTab,
  history: TreeHistoryTab,
  todos: TreeTodosTab,
  photos: PhotosTab,
};

function TreePage({ tree }: { tree: Tree }): ReactNode {
  // A former tree's to-dos wait unseen, in case it is brought back.
  const labels = (isKept(tree) ? TABS : FORMER_TABS) as typeof TABS;
  const [tab, setTab] = useTab(labels);
  const Pane = PANES[tab];
  const actions = (
    <>
      {isKept(tree) && (
        <IconButton
          look="tinted"
          icon="record"
          label={`Record on ${tree.name}`}
          onPress={() => quickRecord({ treeIds: [tree.id] })}
        />
      )}
      <IconButton
        icon="more"
        label={`Menu for ${tree.name}`}
        onPress={() => openTreeMenu(tree, goBack)}
      />
    </>
  );
  const header = (
    <>
      <Portrait tree={tree} />
      <DepartureNotice tree={tree} />
      <TabStrip labels={labels} current={tab} onChoose={setTab} />
    </>
  );
  return (
    <Screen title={tree.name} actions={actions}>
      <Pane tree={tree} header={header} />
    </Screen>
  );
}

export const TreeScreen = treeRoute(TreePage);
