import { FORMER_TREES, treesIn, type Day, type GardenOverview } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/icons/Icon';
import { Column, Row } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { capitalise, count, dotted, formatNumber, relativeDay } from '@/core/format';
import { RADIUS, roomForText, SPACE, themedStyles } from '@/core/theme';
import { currentCollection } from '@/stores/collection';
import { openGarden, openUnwatered } from '../navigation/destinations';
import { PhotoImage } from '../photos/PhotoImage';
import { openGardenMenu } from './garden-menu';
import { recordOnGarden } from './record-on-garden';

interface Props {
  overview: GardenOverview;
  today: Day;
}

/** Says how many trees the last watering reached. If it missed some, a tap lists those. */
function Watering({ overview: { id, name, trees, watered }, today }: Props): ReactNode {
  const styles = useStyles();
  const when = watered && `watered ${relativeDay(watered.day, today)}`;
  if (!watered || watered.trees === trees.length) {
    const all = when && (trees.length > 1 ? `All ${when}` : capitalise(when));
    return (
      <Touchable
        accessible={false}
        role="none"
        tabIndex={-1}
        onPress={() => openGarden(id)}
        style={styles.watering}
      >
        <Meta>{all ?? 'No watering yet'}</Meta>
      </Touchable>
    );
  }
  const share = `${formatNumber(watered.trees)} of ${formatNumber(trees.length)} ${when}`;
  return (
    <Touchable
      aria-label={`${share} in ${name}. Show the others`}
      onPress={() => openUnwatered(id, watered.day)}
      style={styles.watering}
    >
      <Text kind="meta" colour="green" style={styles.link}>
        {share}
      </Text>
    </Touchable>
  );
}

type Named = Pick<GardenOverview, 'id' | 'name'>;

function TodoCount({
  id,
  name,
  openTodos,
  dueTodos,
}: Named & Pick<GardenOverview, 'openTodos' | 'dueTodos'>): ReactNode {
  const styles = useStyles();
  const open = count(openTodos, 'to-do');
  const due = dueTodos > 0 && `${formatNumber(dueTodos)} due`;
  return (
    <Touchable
      aria-label={`${dotted(open, due)} in ${name}`}
      onPress={() => openGarden(id, 'todos')}
      style={styles.todos}
    >
      <Meta>{open}</Meta>
      {due && (
        <Text kind="label" colour="danger">
          {due}
        </Text>
      )}
    </Touchable>
  );
}

function RecordButton({ id, name }: Named): ReactNode {
  return (
    <Touchable
      aria-label={`Record on ${name}`}
      onPress={() => recordOnGarden(name, treesIn(id, currentCollection()))}
      style={useStyles().record}
    >
      <Icon name="record" size={20} colour="green" />
      <Text kind="label" colour="green">
        Record
      </Text>
    </Touchable>
  );
}

/** Every save makes a new overview, so the parts take only what they show. */
export function GardenRow({ overview, today }: Props): ReactNode {
  const styles = useStyles();
  const { id, name, garden, trees, cover, openTodos, dueTodos } = overview;
  const menu = garden && (() => openGardenMenu(garden));
  const open = (): void => openGarden(id);
  const isKept = id !== FORMER_TREES;
  return (
    <Card style={styles.card}>
      <Touchable accessible={false} aria-hidden tabIndex={-1} onPress={open} onLongPress={menu}>
        <PhotoImage photo={cover} drawing={44} style={styles.cover} />
      </Touchable>
      <Column grow style={styles.text}>
        <Row wrap style={styles.line}>
          <Touchable onPress={open} onLongPress={menu} style={styles.main}>
            <Text kind="name" style={styles.name}>
              {name}
            </Text>
            <Meta>{count(trees.length, 'tree')}</Meta>
          </Touchable>
          <Row>
            {isKept && <TodoCount {...{ id, name, openTodos, dueTodos }} />}
            {menu ? (
              <IconButton icon="more" label={`Menu for ${name}`} onPress={menu} />
            ) : (
              <Column style={styles.noMenu} />
            )}
          </Row>
        </Row>
        {isKept && trees.length > 0 && (
          <Row wrap style={styles.line}>
            <Watering overview={overview} today={today} />
            <RecordButton id={id} name={name} />
          </Row>
        )}
      </Column>
    </Card>
  );
}

const COVER_WIDTH = 64;

const useStyles = themedStyles((palette) => ({
  card: { flexDirection: 'row', minHeight: COVER_WIDTH, marginTop: SPACE.s },
  cover: { flex: 1, width: COVER_WIDTH },
  text: { justifyContent: 'center' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: roomForText(136),
    paddingLeft: SPACE.m,
    paddingTop: SPACE.s,
  },
  name: { lineHeight: 24 },
  todos: { alignItems: 'flex-end', paddingLeft: SPACE.s },
  noMenu: { width: SPACE.m },
  // Long words wrap beside the controls, which drop below only where large text needs the room.
  line: { justifyContent: 'flex-end' },
  watering: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: roomForText(120),
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
  },
  link: { textDecorationLine: 'underline' },
  record: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderTopLeftRadius: RADIUS.input,
    backgroundColor: palette.tint,
  },
}));
