import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, type Action } from '@/components/Button';
import { Group } from '@/components/Group';
import { HistoryEmpty } from '@/components/HistoryEmpty';
import { List } from '@/components/List';
import { dotted, formatNumber } from '@/core/format';
import { useToday } from '@/core/use-today';
import { ResultRow } from './ResultRow';
import { useSearch, type Result, type SearchSubject } from './use-search';

/** So many of each group show at first, which keeps the last group within reach. */
const FIRST_OF_GROUP = 3;

type Item =
  | Result
  | { kind: 'heading'; key: string; text: string }
  | { kind: 'more'; key: string; action: Action };

export function SearchResults(subject: SearchSubject): ReactNode {
  const today = useToday();
  const { search, groups, isComplete, problem } = useSearch(subject);
  const [opened, setOpened] = useState<readonly string[]>([]);
  const items = groups.flatMap(({ heading, results, hasMore, loadMore }, index): Item[] => {
    const isLast = index === groups.length - 1;
    const isOpen = isLast || opened.includes(heading);
    const shown = isOpen ? results : results.slice(0, FIRST_OF_GROUP);
    const text = dotted(heading, formatNumber(results.length) + (hasMore ? ' or more' : ''));
    const action = {
      label: `More ${heading.toLowerCase()}`,
      onPress: () => (isOpen ? loadMore?.() : setOpened([...opened, heading])),
    };
    const more = !isLast && (hasMore === true || shown.length < results.length);
    return [
      { kind: 'heading', key: heading, text },
      ...shown,
      ...(more ? [{ kind: 'more' as const, key: `more/${heading}`, action }] : []),
    ];
  });
  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.kind === 'heading') return <Group heading={item.text} />;
    if (item.kind === 'more') return <Button look="plain" {...item.action} />;
    return <ResultRow result={item} search={search} today={today} />;
  }
  return (
    <List
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      usualRowHeight={80}
      keyboardDismissMode="on-drag"
      onEndReached={groups.at(-1)?.loadMore}
      ListEmptyComponent={
        <HistoryEmpty
          log={{ rows: isComplete ? items : undefined, problem }}
          heading="Nothing found"
          line="Try fewer words, or a part of a word. To find a kind of work, choose it above."
        />
      }
    />
  );
}
