import { shownKinds, tagsOn, type Tree, type TreeFilter } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { ChipRow, ToggleChip } from '@/components/Chip';
import { openMenu } from '@/components/overlay/overlays';
import { toggled } from '@/core/toggled';
import { useToday } from '@/core/use-today';
import { useCollection, useKinds } from '@/stores/collection';
import { lastDoneWords } from './filter-words';

interface Props {
  /** The trees before filtering. Only their tags are offered. */
  trees: readonly Tree[];
  filter: TreeFilter;
  onChange: (filter: TreeFilter) => void;
  /** Also offers "Longest since" and "Wire on". Without it, they show only while they are set. */
  withQuestions?: boolean;
  /** Shows the filter's text as a chip, for a place that has no search field. */
  withText?: boolean;
  /** Further chips, which stand first. */
  children?: ReactNode;
}

/** The chips of the one tree filter. It draws nothing when there is nothing to choose. */
export function TreeFilterChips({
  trees,
  filter,
  onChange,
  withQuestions = false,
  withText,
  children,
}: Props): ReactNode {
  const today = useToday();
  const kinds = useKinds();
  const allTags = useCollection((view) => view.tags);
  const { text, lastDone, wireOn } = filter;
  const tagIds = tagsOn([filter], allTags).map(({ id }) => id);
  const change = (part: Partial<TreeFilter>): void => onChange({ ...filter, ...part });
  const askKind = (): void =>
    openMenu(
      'Longest since',
      shownKinds(kinds).map(({ key: kind, done }) => ({
        label: done,
        onPress: () => change({ lastDone: { kind } }),
      })),
    );

  const chips = [
    withText && text.trim() !== '' && (
      <ToggleChip key="text" label={`“${text.trim()}”`} on onPress={() => change({ text: '' })} />
    ),
    (withQuestions || !!lastDone?.before) && (
      <ToggleChip
        key="lastDone"
        label={lastDone ? lastDoneWords(lastDone, kinds, today) : 'Longest since…'}
        on={lastDone !== null}
        onPress={lastDone ? () => change({ lastDone: null }) : askKind}
      />
    ),
    (withQuestions || wireOn) && (
      <ToggleChip
        key="wire"
        label="Wire on"
        on={wireOn}
        onPress={() => change({ wireOn: !wireOn })}
      />
    ),
    // A chosen tag keeps its chip after the last tree has lost it, so that it can be turned off.
    ...tagsOn([...trees, filter], allTags).map(({ id, name }) => (
      <ToggleChip
        key={id}
        icon="tag"
        label={name}
        on={tagIds.includes(id)}
        onPress={() => change({ tagIds: [...toggled(new Set(tagIds), id)] })}
      />
    )),
  ].filter(Boolean);
  return (
    (chips.length > 0 || !!children) && (
      <ChipRow gutter>
        {children}
        {chips}
      </ChipRow>
    )
  );
}
