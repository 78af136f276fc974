import {
  matchingStories,
  matchingTrees,
  recordMatches,
  searchableTrees,
  textSearch,
  titleOf,
  todoGroups,
  workRows,
  type SearchableTree,
  type Some,
  type TextSearch,
  type Todo,
  type Tree,
  type TreeMatch,
  type TreeRecord,
  type WorkRow,
} from '@bonsai/domain';
import { WITHOUT_ROUTINE } from '@/services/cache/month-lines';
import { useCollection, useKinds, useNames } from '@/stores/collection';
import { useMonths } from '@/stores/months';
import type { WorkFilter } from '../history/WorkFilterChips';

export type Result = { key: string } & (
  | { kind: 'tree'; match: TreeMatch }
  | { kind: 'story'; tree: Tree }
  | { kind: 'todo'; todos: Some<Todo> }
  | { kind: 'doneTodo' | 'record'; row: WorkRow }
);

export interface SearchSubject {
  query: string;
  trees: readonly SearchableTree[];
  filter: WorkFilter;
  openTodos: readonly Todo[];
}

/** Made when the search field is entered, so that the first word does not wait for it. */
export function useSearchableTrees(trees: readonly Tree[], isWanted: boolean): SearchableTree[] {
  const names = useNames();
  const properties = useCollection((view) => view.properties);
  const settings = useCollection((view) => view.settings);
  return isWanted ? searchableTrees(trees, { ...names, properties, settings }) : [];
}

interface ResultGroup {
  heading: string;
  results: Result[];
  hasMore?: boolean;
  loadMore?: () => void;
}

interface FoundAtOnce {
  search: TextSearch;
  aboutTrees: ResultGroup[];
  todos: Result[];
  /** With a kind chosen, words that name trees find that work on them: "pinus" and Fertilise. */
  named: ReadonlySet<string>;
}

/** What needs no history. As a hook of its own, it is not worked out again when the history answers. */
function useFoundAtOnce({ query, trees, filter: { kind }, openTodos }: SearchSubject): FoundAtOnce {
  const kinds = useKinds();
  const search = textSearch(query);
  const foundTrees = matchingTrees(trees, search);
  const named = new Set(kind ? foundTrees.map(({ tree }) => tree.id) : []);
  const titles = openTodos.map((todo) => titleOf(todo, kinds));
  const foundTitles = new Set<string | undefined>([...new Set(titles)].filter(search.matches));
  const todos = todoGroups(
    openTodos.filter((todo, at) => named.has(todo.bonsaiId) || foundTitles.has(titles[at])),
  ).map((group): Result => ({ kind: 'todo', key: group[0].id, todos: group }));
  const aboutTrees = kind
    ? []
    : [
        {
          heading: 'Trees',
          results: foundTrees.map((match): Result => ({ kind: 'tree', key: match.tree.id, match })),
        },
        {
          heading: 'Stories',
          results: matchingStories(trees, search).map((tree): Result => ({
            kind: 'story',
            key: `story/${tree.id}`,
            tree,
          })),
        },
      ];
  return { search, aboutTrees, todos, named };
}

interface Results {
  search: TextSearch;
  groups: ResultGroup[];
  /** Whether the history has answered this query. */
  isComplete: boolean;
  problem: string | undefined;
}

/** What a search of the Journal finds. The records are last, and are read as they are scrolled to. */
export function useSearch(asked: SearchSubject): Results {
  const { kind, hidesWatering } = asked.filter;
  const properties = useCollection((view) => view.properties);
  const { search, aboutTrees, todos, named } = useFoundAtOnce(asked);
  const treeIds = asked.trees.map(({ tree }) => tree.id);
  const select = (record: TreeRecord, all: readonly string[]): readonly string[] =>
    recordMatches(record, search, properties) ? all : all.filter((id) => named.has(id));

  const subject = [asked.query, kind, hidesWatering, ...named].join();
  const ofNamed = hidesWatering ? WITHOUT_ROUTINE : undefined;
  const parts = named.size > 0 ? ofNamed : (['text'] as const);
  const records = useMonths({ treeIds, kind, select, parts }, subject);
  const done = useMonths({ table: 'todos', treeIds, kind, select }, subject);
  const rowsOf = (what: 'doneTodo' | 'record', { page }: typeof done): Result[] =>
    workRows(page?.entries ?? []).map((row) => ({ kind: what, key: `${what}/${row.key}`, row }));
  const paging = ({ page, loadMore }: typeof done) => ({ hasMore: !!page?.readFrom, loadMore });

  const groups = [
    ...aboutTrees,
    { heading: 'To-dos', results: [...todos, ...rowsOf('doneTodo', done)], ...paging(done) },
    { heading: 'Records', results: rowsOf('record', records), ...paging(records) },
  ];
  return {
    search,
    groups: groups.filter(({ results }) => results.length > 0),
    isComplete: records.isCurrent && done.isCurrent,
    problem: records.problem ?? done.problem,
  };
}
