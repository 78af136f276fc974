import type { OwnedTable } from '@bonsai/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { messageOf } from '@/core/format';
import type { LogPage, LogQuery } from '@/services/cache/read-log';
import { revisionOf } from '@/services/sync/revisions';
import { useCollection } from './collection';
import { currentAccount } from './session';

export async function readHistory<T extends OwnedTable>(query: LogQuery<T>): Promise<LogPage<T>> {
  const account = currentAccount();
  try {
    return await account.replica.read(query);
  } finally {
    if (account.replica.damaged) void account.syncNow();
  }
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
 * A covered screen catches up when it is next shown.
 */
export function useHistory<Value>(
  read: () => Promise<Value>,
  treeIds?: readonly string[],
): Loaded<Value> {
  const focused = useIsFocused();
  const revision = useCollection((view) => (focused ? revisionOf(view.revisions, treeIds) : null));
  const [last, setLast] = useState<{ read?: unknown; revision?: number; loaded: Loaded<Value> }>({
    loaded: {},
  });
  const upToDate = last.read === read && last.revision === revision;
  useEffect(() => {
    if (revision === null || upToDate) return;
    let wanted = true;
    void load(read).then((loaded) => wanted && setLast({ read, revision, loaded }));
    return () => {
      wanted = false;
    };
  }, [read, revision, upToDate]);
  return last.loaded;
}

/** Runs a read once, for a form, whose subject must not shift while it is open. */
export function useFirstRead<Value>(read: () => Promise<Value>): Loaded<Value> {
  const [loaded, setLoaded] = useState<Loaded<Value>>({});
  const start = useEffectEvent(() => void load(read).then(setLoaded));
  useEffect(() => start(), []);
  return loaded;
}
