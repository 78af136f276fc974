import { isKept } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/icons/Icon';
import { Column, Row } from '@/components/Layout';
import { Tick } from '@/components/Tick';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/core/theme';
import { useCollection } from '@/stores/collection';
import { openTree } from '../navigation/destinations';
import { PhotoImage } from '../photos/PhotoImage';
import { quickRecord } from '../records/quick-record';
import { TreeFacts, type Facts } from './TreeFacts';
import { openTreeMenu } from './tree-menu';

interface Props extends Facts {
  /** A photo card, with the picture above the text. */
  large: boolean;
  /** Absent while the keeper is not selecting. */
  ticked: boolean | undefined;
  onTick: (treeId: string) => void;
}

export function TreeRow({ large, ticked, onTick, ...facts }: Props): ReactNode {
  const styles = useStyles();
  const { tree } = facts;
  const cover = useCollection((view) => view.summaries.get(tree.id)?.cover);
  const selecting = ticked !== undefined;
  const tick = (): void => onTick(tree.id);
  const menu = (): void => openTreeMenu(tree);
  const main = {
    onPress: selecting ? tick : () => openTree(tree.id),
    onLongPress: selecting ? undefined : menu,
  };
  const checkbox = {
    role: 'checkbox',
    'aria-checked': !!ticked,
    'aria-label': `Select ${tree.name}`,
    onPress: tick,
  } as const;
  const duplicate = { accessible: false, 'aria-hidden': true, tabIndex: -1 } as const;
  return (
    <Card chosen={!!ticked} style={!large && styles.close}>
      {large && (
        <Touchable {...main} {...duplicate}>
          <PhotoImage photo={cover} drawing={96} style={cover ? styles.photo : styles.noPhoto} />
        </Touchable>
      )}
      <Row style={styles.row}>
        {!large && (
          <Touchable {...checkbox} style={styles.thumbTarget}>
            <PhotoImage photo={cover} style={styles.thumb} />
          </Touchable>
        )}
        <Touchable {...main} style={[styles.main, large && styles.underPhoto]}>
          <TreeFacts {...facts} />
        </Touchable>
        {selecting ? (
          <Touchable {...(large ? checkbox : { ...main, ...duplicate })} style={styles.controls}>
            <Tick on={ticked} />
          </Touchable>
        ) : (
          <Column style={styles.controls}>
            {isKept(tree) && (
              <Touchable
                aria-label={`Record on ${tree.name}`}
                onPress={() => quickRecord({ treeIds: [tree.id] })}
                style={styles.record}
              >
                <Icon name="record" />
              </Touchable>
            )}
            <IconButton icon="more" label={`Menu for ${tree.name}`} onPress={menu} />
          </Column>
        )}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  close: { marginTop: SPACE.s },
  // As high as its two buttons, so that no row moves when selecting starts.
  row: { alignItems: 'stretch', minHeight: 2 * SIZE.touch },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  noPhoto: { width: '100%', height: 120 },
  thumbTarget: { padding: SPACE.s, paddingRight: SPACE.m },
  thumb: { width: 72, height: 80, borderRadius: RADIUS.chip },
  // A name in a right-to-left script would otherwise stand apart from the lines under it.
  main: { flex: 1, alignItems: 'flex-start', paddingVertical: SPACE.s, paddingRight: SPACE.xs },
  underPhoto: { paddingLeft: SPACE.l, paddingVertical: SPACE.m },
  controls: { width: SIZE.touch, alignItems: 'center' },
  record: {
    alignItems: 'center',
    borderBottomLeftRadius: RADIUS.input,
    backgroundColor: palette.tint,
  },
}));
