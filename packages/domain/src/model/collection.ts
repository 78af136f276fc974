import type { Day } from './day';
import type { Garden, Settings, Substrate, Tree } from './rows';

/** What an account holds apart from its history. */
export interface Collection {
  gardens: ReadonlyMap<string, Garden>;
  trees: ReadonlyMap<string, Tree>;
  substrates: ReadonlyMap<string, Substrate>;
  settings: Settings;
}

/** When the user acts. The rules read no clock and draw no random numbers of their own. */
export interface Moment {
  today: Day;
  now: string;
  newId: () => string;
}

/** The rules' "no" to something that the user asked for, worded for them. */
export class NotPossible extends Error {}
