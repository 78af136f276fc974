import type { Day, GardenOverview } from '@bonsai/domain';
import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/icons/Icon';
import { Column, Row } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { count, dotted, relativeDay } from '@/core/format';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';
import { openGarden } from '../navigation/destinations';
import { allOf } from '../tree-names/name-trees';
import { PhotoImage } from '../photos/PhotoImage';
import { quickRecord } from '../records/quick-record';
import { openGardenMenu } from './garden-menu';

interface Props {
  overview: GardenOverview;
  today: Day;
}

function GardenCard({ overview, today }: Props): ReactNode {
  const styles = useStyles();
  const { id, name, garden, trees, openTodos, dueTodos, watered, covers } = overview;
  const menu = garden && (() => openGardenMenu(garden));
  const todos = dotted(count(openTodos, 'to-do'), dueTodos > 0 && `${dueTodos} due`);
  const colour = dueTodos > 0 ? 'danger' : 'secondary';
  const record = (): void => {
    const treeIds = trees.map((tree) => tree.id);
    quickRecord({ treeIds }, allOf(treeIds));
  };
  return (
    <Card>
      <Row style={styles.top}>
        <Touchable onPress={() => openGarden(id)} onLongPress={menu} style={styles.main}>
          <Column>
            <Text kind="name">{name}</Text>
            <Meta>
              {dotted(
                count(trees.length, 'tree'),
                watered && `watered ${relativeDay(watered.day, today)}`,
              )}
            </Meta>
          </Column>
          {covers.length > 0 && (
            <Row gap="s">
              {covers.map((photo) => (
                <PhotoImage key={photo.id} photo={photo} drawing={36} style={styles.cover} />
              ))}
            </Row>
          )}
        </Touchable>
        {menu && <IconButton icon="more" label={`Menu for ${name}`} onPress={menu} />}
      </Row>
      <Row wrap style={styles.bottom}>
        <Touchable
          aria-label={`${todos} in ${name}`}
          onPress={() => openGarden(id, 'todos')}
          style={styles.todos}
        >
          <Icon name="calendar" size={18} colour={colour} />
          <Text kind={dueTodos > 0 ? 'label' : 'meta'} colour={colour} style={styles.shrink}>
            {todos}
          </Text>
        </Touchable>
        {trees.length > 0 && (
          <Button
            look="tinted"
            icon="record"
            label="Record"
            spoken={`Record on ${name}`}
            onPress={record}
          />
        )}
      </Row>
    </Card>
  );
}

/** The overviews are made afresh at each save, and most of them say the same as before. */
export const GardenRow = memo(GardenCard, dequal);

const useStyles = themedStyles(() => ({
  top: { alignItems: 'flex-start' },
  main: {
    flex: 1,
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.s,
  },
  cover: { width: 56, flexShrink: 1, aspectRatio: 1, borderRadius: RADIUS.chip },
  bottom: {
    justifyContent: 'space-between',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
    paddingBottom: SPACE.s,
  },
  todos: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingRight: SPACE.s,
    maxWidth: '100%',
  },
  shrink: { flexShrink: 1 },
}));
