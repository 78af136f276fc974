import { createContext, useRef, useState } from 'react';

/** Work that will fill a field when it ends. If it fails, a save that waits for it does not go on. */
export type WaitFor = (preparation: Promise<unknown>) => void;

/** How a field tells its form to wait before saving, as for photos that are still being read. */
export const WaitForContext = createContext<WaitFor>(() => undefined);

interface Preparations {
  preparing: boolean;
  waitFor: WaitFor;
  allDone: () => Promise<void>;
}

export function usePreparations(): Preparations {
  const underWay = useRef(new Set<Promise<unknown>>());
  const [preparing, setPreparing] = useState(false);
  return {
    preparing,
    waitFor(preparation) {
      const end = (): void => {
        underWay.current.delete(preparation);
        setPreparing(underWay.current.size > 0);
      };
      underWay.current.add(preparation);
      setPreparing(true);
      preparation.then(end, end);
    },
    async allDone() {
      while (underWay.current.size > 0) await Promise.all(underWay.current);
    },
  };
}
