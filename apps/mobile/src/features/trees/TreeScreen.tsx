import type { Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { goBack, Screen } from '@/components/Screen';
import { TabStrip } from '@/components/TabStrip';
import { Text } from '@/components/Text';
import { dotted } from '@/core/format';
import { SPACE, themedStyles } from '@/core/theme';
import { useCollection } from '@/stores/collection';
import { treeRoute } from '../common/tree-route';
import { useTab } from '../common/use-tab';
import { PhotoImage } from '../photos/PhotoImage';
import { PhotosTab } from '../photos/PhotosTab';
import { quickRecord } from '../records/quick-record';
import { TreeHistoryTab } from '../records/TreeHistoryTab';
import { TreeTodosTab } from '../todos/TreeTodosTab';
import { DetailsTab } from './DetailsTab';
import { openTreeMenu } from './tree-menu';

const TABS = { details: 'Details', history: 'History', todos: 'To-dos', photos: 'Photos' };
const PANES = {
  details: DetailsTab,
  history: TreeHistoryTab,
  todos: TreeTodosTab,
  photos: PhotosTab,
};

function Portrait({ tree }: { tree: Tree }): ReactNode {
  const styles = useStyles();
  const cover = useCollection((view) => view.summaries.get(tree.id)?.cover);
  const visible = useCollection((view) => view.settings.visibleProperties);
  const kind = dotted(
    ...(['commonName', 'species'] as const).map((key) => visible.includes(key) && tree[key]),
  );
  const colour = cover ? 'onPhoto' : 'text';
  return (
    <View style={cover ? styles.tall : styles.short}>
      <PhotoImage
        photo={cover}
        size="full"
        drawing={120}
        style={[styles.picture, !cover && styles.beside]}
      />
      <View style={[styles.caption, cover ? styles.shaded : styles.narrow]}>
        <Text kind="title" colour={colour}>
          {tree.name}
        </Text>
        {kind !== '' && (
          <Text kind="meta" colour={colour} numberOfLines={2}>
            {kind}
          </Text>
        )}
      </View>
    </View>
  );
}

function TreePage({ tree }: { tree: Tree }): ReactNode {
  const [tab, setTab] = useTab(TABS);
  const Pane = PANES[tab];
  const actions = (
    <>
      <IconButton
        look="tinted"
        icon="pen"
        label={`Record on ${tree.name}`}
        onPress={() => quickRecord({ treeIds: [tree.id] })}
      />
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
      <TabStrip labels={TABS} current={tab} onChoose={setTab} />
    </>
  );
  return (
    <Screen title={tree.name} actions={actions}>
      <Pane tree={tree} header={header} />
    </Screen>
  );
}

export const TreeScreen = treeRoute(TreePage);

const useStyles = themedStyles((palette) => ({
  tall: { minHeight: 240, justifyContent: 'flex-end' },
  short: { minHeight: 136, justifyContent: 'flex-end' },
  picture: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  beside: { alignItems: 'flex-end', paddingRight: SPACE.l },
  caption: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  shaded: { backgroundColor: palette.photoShade },
  narrow: { marginRight: 128, paddingVertical: SPACE.l },
}));
