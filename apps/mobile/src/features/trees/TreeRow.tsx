import {
  findProperty,
  gardenName,
  homeOf,
  lastDone,
  loggedText,
  showValue,
  titleOf,
  type Day,
  type Todo,
  type Tree,
} from '@bonsai/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { Tick } from '@/components/Tick';
import { Touchable } from '@/components/Touchable';
import { relativeDay } from '@/core/format';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';
import { useCollection, useNames } from '@/stores/collection';
import { usePreferences } from '@/stores/preferences';
import { openTree } from '../navigation/destinations';
import { useFormats } from '@/stores/formats';
import { PhotoImage } from '../photos/PhotoImage';
import { quickRecord } from '../records/quick-record';
import { dueText } from '../todos/due-text';
import { openTreeMenu } from './tree-menu';

interface Facts {
  tree: Tree;
  nextTodo: Todo | undefined;
  today: Day;
  withGarden: boolean;
}

function TreeFacts({ tree, nextTodo, today, withGarden }: Facts): ReactNode {
  const formats = useFormats();
  const byThirst = usePreferences((preferences) => preferences.treeOrder === 'thirst');
  const watered = useCollection(
    (view) => byThirst && lastDone(view.summaries.get(tree.id), 'water'),
  );
  const garden = useCollection(
    ({ gardens }) => withGarden && gardenName(homeOf(tree, gardens), gardens),
  );
  const visible = useCollection((view) => view.settings.visibleProperties);
  const names = useNames();
  const shown = (key: string): string => {
    const property = visible.includes(key) && findProperty(key);
    const text = property && loggedText(property, tree, names);
    return property && text ? showValue(property, text, formats) : '';
  };
  const lines = [
    shown('species') || shown('commonName'),
    garden || shown('potSize'),
    byThirst ? (watered ? `Watered ${relativeDay(watered, today)}` : 'Never watered') : '',
  ];
  return (
    <Column grow>
      <Text kind="name" numberOfLines={3}>
        {tree.name}
      </Text>
      {lines.map(
        (line, index) =>
          line !== '' && (
            <Meta key={index} numberOfLines={3}>
              {line}
            </Meta>
          ),
      )}
      {nextTodo && (
        <Meta colour={nextTodo.dueOn <= today ? 'danger' : 'bark'} numberOfLines={4}>
          {`${titleOf(nextTodo)}, ${dueText(nextTodo, today)}`}
        </Meta>
      )}
    </Column>
  );
}

interface Props extends Facts {
  /** Absent while the keeper is not selecting. */
  ticked: boolean | undefined;
  onTick: (treeId: string) => void;
}

export const TreeRow = memo(function TreeRow({ ticked, onTick, ...facts }: Props): ReactNode {
  const styles = useStyles();
  const { tree } = facts;
  const cover = useCollection((view) => view.summaries.get(tree.id)?.cover);
  const selecting = ticked !== undefined;
  const tick = (): void => onTick(tree.id);
  const menu = (): void => openTreeMenu(tree);
  return (
    <Card chosen={!!ticked}>
      <Row style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={!!ticked}
          aria-label={`Select ${tree.name}`}
          onPress={tick}
          style={styles.thumbTarget}
        >
          <PhotoImage photo={cover} style={styles.thumb} />
        </Touchable>
        <Touchable
          onPress={selecting ? tick : () => openTree(tree.id)}
          onLongPress={selecting ? undefined : menu}
          style={styles.main}
        >
          <TreeFacts {...facts} />
          {selecting && (
            <View style={styles.tick}>
              <Tick on={ticked} />
            </View>
          )}
        </Touchable>
        {!selecting && (
          <Row>
            <IconButton
              look="tinted"
              icon="record"
              label={`Record on ${tree.name}`}
              onPress={() => quickRecord({ treeIds: [tree.id] })}
            />
            <IconButton icon="more" label={`Menu for ${tree.name}`} onPress={menu} />
          </Row>
        )}
      </Row>
    </Card>
  );
});

const useStyles = themedStyles(() => ({
  row: { alignItems: 'stretch' },
  thumbTarget: { padding: SPACE.s, paddingRight: SPACE.m },
  thumb: { width: 64, height: 64, borderRadius: RADIUS.chip },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.s,
    paddingRight: SPACE.xs,
  },
  // As wide as the buttons that it replaces, so that no row moves when selecting starts.
  tick: { width: 96, alignItems: 'flex-end', paddingRight: SPACE.m },
}));
