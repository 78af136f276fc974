import {
  ageOf,
  findProperty,
  gardenName,
  homeOf,
  lastDone,
  lastWork,
  loggedText,
  searchedTexts,
  showValue,
  textSearch,
  titleOf,
  kindByKey,
  wiredSince,
  type Day,
  type KindKey,
  type Kinds,
  type Summary,
  type Todo,
  type Tree,
} from '@bonsai/domain';
import type { ReactNode } from 'react';
import { MarkedText } from '@/components/MarkedText';
import { Meta, Text } from '@/components/Text';
import { count, dotted, relativeDay } from '@/core/format';
import { useCollection, useKinds, useNames } from '@/stores/collection';
import { useFormats } from '@/stores/formats';
import { departureWords } from '../former-trees/departure-words';
import { dueText } from '../todos/due-text';
import { wireDuration } from './wire-duration';

export interface Facts {
  tree: Tree;
  nextTodo: Todo | undefined;
  today: Day;
  withGarden: boolean;
  /** The search that the row answers. Its matches are marked. */
  query: string;
  /** The work that the list is ordered by, which then shows in place of the last work. */
  askedKind: KindKey | undefined;
  withWire: boolean;
}

function workWords(
  { askedKind, withWire, today }: Facts,
  summary: Summary | undefined,
  kinds: Kinds,
): string {
  const done = (kind: KindKey, day: Day | undefined): string => {
    const { name, done: label } = kindByKey(kind, kinds);
    if (label === name) return `${name}: ${day ? relativeDay(day, today) : 'never'}`;
    return day ? `${label} ${relativeDay(day, today)}` : `Never ${label.toLowerCase()}`;
  };
  const wired = withWire && wiredSince(summary);
  const last = lastWork(summary);
  const answers = dotted(
    wired && `Wire on ${wireDuration(wired, today)}`,
    askedKind && done(askedKind, lastDone(summary, askedKind)),
  );
  return answers || (last ? done(last.kind, last.day) : '');
}

/** The lines of text on a tree's row or card. */
export function TreeFacts(facts: Facts): ReactNode {
  const { tree, nextTodo, today, withGarden, query } = facts;
  const formats = useFormats();
  const kinds = useKinds();
  const names = useNames();
  const summary = useCollection((view) => view.summaries.get(tree.id));
  const visible = useCollection((view) => view.settings.visibleProperties);
  const shown = (key: string): string => {
    const property = visible.includes(key) && findProperty(key);
    const text = property && loggedText(property, tree, names);
    return property && text ? showValue(property, text, formats) : '';
  };

  const rangesIn = query.trim() === '' ? () => [] : textSearch(query).ranges;
  // A text that the search found shows even where the row would otherwise leave it out.
  const found = searchedTexts(tree).filter((text) => rangesIn(text).length > 0);
  const kind = dotted(...new Set([shown('species') || shown('commonName'), ...found]));
  const age = visible.includes('estGermYear') && !tree.departure && ageOf(tree, today);
  const pot = shown('potSize');
  const standing = dotted(
    !!age && count(age, 'year'),
    withGarden ? gardenName(homeOf(tree, names.gardens), names.gardens) : pot && `Pot ${pot}`,
  );
  const work = tree.departure ? departureWords(tree.departure) : workWords(facts, summary, kinds);
  return (
    <>
      <Text kind="name" numberOfLines={3}>
        <MarkedText text={tree.name} ranges={rangesIn(tree.name)} />
      </Text>
      {kind !== '' && (
        <Meta numberOfLines={3}>
          <MarkedText text={kind} ranges={rangesIn(kind)} />
        </Meta>
      )}
      {standing !== '' && <Meta numberOfLines={3}>{standing}</Meta>}
      {work !== '' && (
        <Meta colour="text" numberOfLines={3}>
          {work}
        </Meta>
      )}
      {!!tree.departure?.note && <Meta numberOfLines={3}>{tree.departure.note}</Meta>}
      {nextTodo && !tree.departure && (
        <Meta colour={nextTodo.dueOn <= today ? 'danger' : 'bark'} numberOfLines={4}>
          {`${titleOf(nextTodo, kinds)}, ${dueText(nextTodo, today)}`}
        </Meta>
      )}
    </>
  );
}
