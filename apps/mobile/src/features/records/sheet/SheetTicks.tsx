import { lastPartOf, NO_FILTER, type TreeFilter } from '@bonsai/domain';
import { memo, useRef, useState, type ReactNode } from 'react';
import { Chip, ToggleChip } from '@/components/Chip';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';
import { toggled } from '@/core/toggled';
import { currentCollection } from '@/stores/collection';
import { usePreferences } from '@/stores/preferences';
import { TreeFilterChips } from '../../tree-filter/TreeFilterChips';
import { ALL_TICKED, useSheetTrees, type OpenSheet } from './sheet-choice';

const MARK = 16;

interface TickProps {
  id: string;
  name: string;
  ticked: boolean;
  choice: OpenSheet['choice'];
}

const TreeTick = memo(function TreeTick({ id, name, ticked, choice }: TickProps): ReactNode {
  const styles = useStyles();
  const toggle = (): void =>
    choice.setState(({ unticked }) => ({ unticked: toggled(unticked, id) }));
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      onPress={toggle}
      style={[styles.tick, ticked && styles.ticked]}
    >
      {ticked && <Icon name="check" size={MARK} colour="green" />}
      <Text kind="chip" colour={ticked ? 'text' : 'secondary'} style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
});

/** The part of the record sheet that chooses its trees. */
export function SheetTicks(sheet: OpenSheet): ReactNode {
  const styles = useStyles();
  const { treeIds, choice } = sheet;
  const { all, shown, filter, unticked, drawn, tickedIds } = useSheetTrees(sheet);
  const [lastPart] = useState(() =>
    lastPartOf(treeIds, currentCollection().summaries, usePreferences.getState().lastPicked),
  );
  // The sheet keeps its height while tags narrow the trees, so that the chips stay under the thumb.
  const [minHeight, setMinHeight] = useState(0);
  const height = useRef(0);
  const narrow = (narrowed: TreeFilter): void => {
    setMinHeight(height.current);
    choice.setState({ filter: narrowed });
  };

  const tickOnly = (ids: readonly string[]): void => {
    const wanted = new Set(ids);
    choice.setState({
      filter: NO_FILTER,
      unticked: new Set(treeIds.filter((id) => !wanted.has(id))),
    });
  };
  const isLastPart =
    tickedIds.length === lastPart?.length && lastPart.every((id) => tickedIds.includes(id));
  const allTicked = tickedIds.length === shown.length;
  if (all.length === 0) return null;
  return (
    <>
      <TreeFilterChips trees={all} filter={filter} onChange={narrow}>
        {lastPart && (
          <ToggleChip
            label={`Same ${lastPart.length} as last time`}
            on={isLastPart}
            onPress={() => (isLastPart ? choice.setState(ALL_TICKED) : tickOnly(lastPart))}
          />
        )}
        <Chip
          label={allTicked ? 'Untick all' : 'Tick all'}
          onPress={() => choice.setState({ unticked: new Set(allTicked ? treeIds : []) })}
        />
      </TreeFilterChips>
      <Row
        wrap
        role="group"
        aria-label="Trees"
        style={[styles.ticks, { minHeight }]}
        onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
      >
        {shown.slice(0, drawn).map(({ id, name }) => (
          <TreeTick key={id} id={id} name={name} ticked={!unticked.has(id)} choice={choice} />
        ))}
        {shown.length > drawn && (
          <Chip
            label={`Show ${shown.length - drawn} more`}
            onPress={() => choice.setState({ drawn: Infinity })}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  ticks: {
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.s,
    gap: SPACE.xs,
    alignContent: 'flex-start',
  },
  tick: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    // The mark's room is kept, so that no name moves.
    paddingLeft: SPACE.xs + MARK,
    paddingRight: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.strongBorder,
  },
  ticked: {
    paddingLeft: SPACE.xs,
    borderStyle: 'solid',
    borderColor: palette.green,
    backgroundColor: palette.tint,
  },
  name: { flexShrink: 1, marginLeft: 2 },
}));
