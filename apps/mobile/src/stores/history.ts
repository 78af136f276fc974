import type { OwnedTable } from '@bonsai/domain';
import { useEffect, useEffectEvent, useState } from 'react';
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

function load<Value>(read: () => Promise<Value>): Promise<Loaded<Value>> {
  return read().then(
    (value) => ({ value }),
    (error: unknown) => ({ problem: messageOf(error) }),
  );
}

/** Runs a read of the history, and again after every change. `read` has to be memoised. */
export function useHistory<Value>(read: () => Promise<Value>): Loaded<Value> {
  const revision = useCollection((view) => view.revision);
  const [loaded, setLoaded] = useState<Loaded<Value>>({});
  useEffect(() => {
    let wanted = true;
    void load(read).then((result) => wanted && setLoaded(result));
    return () => {
      wanted = false;
    };
  }, [read, revision]);
  return loaded;
}

/** Runs a read once, for a form, whose subject must not shift while it is open. */
export function useFirstRead<Value>(read: () => Promise<Value>): Loaded<Value> {
  const [loaded, setLoaded] = useState<Loaded<Value>>({});
  const start = useEffectEvent(() => void load(read).then(setLoaded));
  useEffect(() => start(), []);
  return loaded;
}
