import { useState } from 'react';
import { toggled } from '@/core/toggled';

/** The form that a selection was started for, from the list menu. */
export type Purpose = 'records' | 'todos' | 'repotting';

export interface Selection {
  /** Absent while the keeper is not selecting. */
  ids: ReadonlySet<string> | undefined;
  purpose: Purpose | undefined;
  start: (purpose?: Purpose) => void;
  stop: () => void;
  toggle: (id: string) => void;
  set: (ids: string[], ticked: boolean) => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const [purpose, setPurpose] = useState<Purpose>();
  return {
    ids,
    purpose,
    start(wanted) {
      setPurpose(wanted);
      setIds(new Set());
    },
    stop() {
      setPurpose(undefined);
      setIds(undefined);
    },
    toggle: (id) => setIds((before) => toggled(before ?? new Set(), id)),
    set(some, ticked) {
      const named = new Set(some);
      const others = [...(ids ?? [])].filter((id) => !named.has(id));
      setIds(new Set(ticked ? [...others, ...some] : others));
    },
  };
}
