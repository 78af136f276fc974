import {
  gardenName,
  inWalkOrder,
  setWalkOrder,
  treesIn,
  walkIndexOf,
  type Tree,
} from '@bonsai/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Gone } from '@/components/Gone';
import { Column, Row } from '@/components/Layout';
import { List } from '@/components/List';
import { attempt } from '@/components/overlay/toast';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { goBack, Screen } from '@/components/Screen';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/core/format';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';
import { toggled } from '@/core/toggled';
import { currentCollection, useCollection } from '@/stores/collection';
import { usePreferences } from '@/stores/preferences';
import { PhotoImage } from '../photos/PhotoImage';
import { commit } from '../saving/commit';

interface RowProps {
  tree: Tree;
  /** Zero until the tree is tapped. */
  place: number;
  onTap: () => void;
  onPlace: (() => void) | undefined;
}

function WalkRow({ tree, place, onTap, onPlace }: RowProps): ReactNode {
  const styles = useStyles();
  const cover = useCollection((view) => view.summaries.get(tree.id)?.cover);
  return (
    <Row style={styles.row}>
      <Touchable role="checkbox" aria-checked={place > 0} onPress={onTap} style={styles.main}>
        <View style={[styles.place, place > 0 && styles.placed]}>
          {place > 0 && (
            <Text kind="figure" colour="onGreen">
              {formatNumber(place)}
            </Text>
          )}
        </View>
        <PhotoImage photo={cover} drawing={32} style={styles.thumb} />
        <Column grow>
          <Text>{tree.name}</Text>
        </Column>
      </Touchable>
      {onPlace && (
        <IconButton icon="sort" label={`Put ${tree.name} before another`} onPress={onPlace} />
      )}
    </Row>
  );
}

function WalkOrder({ gardenId, name }: { gardenId: string; name: string }): ReactNode {
  // The rows stay where they are while they are numbered, so that none moves under the thumb.
  const [trees] = useState(() => {
    const view = currentCollection();
    return inWalkOrder(treesIn(gardenId, view), view.gardens);
  });
  const opened = trees.filter((tree) => walkIndexOf(tree) !== undefined).map(({ id }) => id);
  const [order, setOrder] = useState(opened);
  const liftGuard = useLeaveGuard(order.join() !== opened.join());

  const askWhere = (tree: Tree): void => {
    const others = order.filter((id) => id !== tree.id);
    const content = others.map((id, index) => (
      <ChoiceRow
        key={id}
        label={trees.find((other) => other.id === id)?.name ?? ''}
        onPress={() =>
          closeSheet() && setOrder([...others.slice(0, index), tree.id, ...others.slice(index)])
        }
      />
    ));
    openSheet({ title: `Put ${tree.name} before`, content });
  };
  const save = async (): Promise<void> => {
    const treeIds = [...order, ...trees.map(({ id }) => id)];
    await commit(`Saved the order of ${name}`, (view, moment) =>
      setWalkOrder(treeIds, view, moment),
    );
    usePreferences.setState({ treeOrder: 'walk' });
    liftGuard();
    goBack();
  };
  return (
    <Screen
      title="My own order"
      footer={
        <Button label="Save order" disabled={order.length === 0} onPress={() => attempt(save)} />
      }
    >
      <List
        data={trees}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <WalkRow
            tree={item}
            place={order.indexOf(item.id) + 1}
            onTap={() => setOrder([...toggled(new Set(order), item.id)])}
            onPlace={order.some((id) => id !== item.id) ? () => askWhere(item) : undefined}
          />
        )}
        ListHeaderComponent={
          <Column padded gap="s">
            <Meta>{`Tap the trees in the order that you walk past them in ${name}. Any that you leave out come last.`}</Meta>
            <Button
              look="outline"
              label="Start again"
              disabled={order.length === 0}
              onPress={() => setOrder([])}
            />
          </Column>
        }
      />
    </Screen>
  );
}

export function WalkOrderScreen(): ReactNode {
  const { garden } = useLocalSearchParams<{ garden: string }>();
  const name = useCollection((view) => gardenName(garden, view.gardens));
  return name === undefined ? <Gone what="garden" /> : <WalkOrder gardenId={garden} name={name} />;
}

const useStyles = themedStyles((palette) => ({
  row: { paddingRight: SPACE.xs, borderTopWidth: 1, borderColor: palette.border },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingLeft: SPACE.l,
    paddingVertical: SPACE.s,
  },
  place: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: palette.secondary,
  },
  placed: { borderColor: palette.green, backgroundColor: palette.green },
  thumb: { width: 44, height: 44, borderRadius: RADIUS.chip },
}));
