import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc') as (options?: object) => void;

/** Collects all garbage, and gives its pages back to the system. */
export function releaseMemory(): void {
  collectGarbage();
  // From Node 22 on, only this kind returns the pages. Node 20 takes it for a minor collection.
  collectGarbage({ type: 'major', execution: 'sync', flavor: 'last-resort' });
}
