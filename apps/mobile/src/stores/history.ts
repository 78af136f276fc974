import type { OwnedTable } from '@bonsai/domain';
import { useIsFocused } from 'expo-router';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { CoveredContext } from '@/core/covered';
import { messageOf } from '@/core/format';
import type { LogPage, LogQuery } from '@/services/cache/read-log';
import type { MonthsPage, MonthsQuery } from '@/services/cache/read-months';
import type { Replica } from '@/services/sync/replica';
import { revisionOf } from '@/services/sync/revisions';
import { useCollection } from './collection';
import { currentAccount } from './session';

/** Damage that a read finds is repaired by a sync at once. */
async function fromReplica<Page>(read: (replica: Replica) => Promise<Page>): Promise<Page> {
  const account = currentAccount();
  try {
    return await read(account.replica);
  } finally {
    if (account.replica.damaged) void account.syncNow();
  }
}

/** The stored rows of some trees. */
export function readHistory<T extends OwnedTable>(query: LogQuery<T>): Promise<LogPage<T>> {
  return fromReplica((replica) => replica.read(query));
}

/** How many rows a tree has, without reading them. */
export function countHistory(table: OwnedTable, treeId: string): Promise<number> {
  return fromReplica((replica) => replica.count(table, treeId));
}

/** The work of whole months, with a batch as one entry. */
export function readMonths(query: MonthsQuery): Promise<MonthsPage> {
  return fromReplica((replica) => replica.readMonths(query));
}

export interface Loaded<Value> {
  /** Absent until the first read ends. During a later one it is still the last result. */
  value?: Value | undefined;
  problem?: string;
}

function load<Value>(read: () => Promise<Value>): Promise<Loaded<Value>> {
  return read().then(
    (value) => ({ value }),
    (error: unknown) => ({ problem: messageOf(error) }),
  );
}

/**
 * Runs a read of the history, and again when one of these trees changes, or any tree if none is named.
 * What is covered catches up when it is next shown. It also runs when `question` changes, which
 * says what is asked.
 */
export function useHistory<Value>(
  read: () => Promise<Value>,
  treeIds: readonly string[] | undefined,
  question: unknown,
): Loaded<Value> {
  const covered = use(CoveredContext);
  const onShow = useIsFocused() && !covered;
  const revision = useCollection((view) => (onShow ? revisionOf(view.revisions, treeIds) : null));
  const [last, setLast] = useState<{
    question?: unknown;
    revision?: number;
    loaded: Loaded<Value>;
  }>({
    loaded: {},
  });
  const upToDate = last.question === question && last.revision === revision;
  const start = useEffectEvent(() => load(read));
  useEffect(() => {
    if (revision === null || upToDate) return;
    let wanted = true;
    void start().then((loaded) => wanted && setLast({ question, revision, loaded }));
    return () => {
      wanted = false;
    };
  }, [question, revision, upToDate]);
  return last.loaded;
}

/** Runs a read once, for a form, whose subject must not shift while it is open. */
export function useFirstRead<Value>(read: () => Promise<Value>): Loaded<Value> {
  const [loaded, setLoaded] = useState<Loaded<Value>>({});
  const start = useEffectEvent(() => void load(read).then(setLoaded));
  useEffect(() => start(), []);
  return loaded;
}
