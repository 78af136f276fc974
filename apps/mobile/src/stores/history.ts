import type { OwnedTable } from '@bonsai/domain';
import { useEffect, useState } from 'react';
import { messageOf } from '@/core/format';
import type { LogPage, LogQuery } from '@/services/cache/read-log';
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

/** Runs a read of the history, and again after every change. `read` has to be memoised. */
export function useHistory<Value>(read: () => Promise<Value>): Loaded<Value> {
  const revision = useCollection((view) => view.revision);
  const [loaded, setLoaded] = useState<Loaded<Value>>({});
  useEffect(() => {
    let wanted = true;
    read().then(
      (value) => wanted && setLoaded({ value }),
      (error: unknown) => wanted && setLoaded({ problem: messageOf(error) }),
    );
    return () => {
      wanted = false;
    };
  }, [read, revision]);
  return loaded;
}
