import { createContext } from 'react';

/** Which screen a form is on, and what it is about. */
export interface FormRoute {
  name: string;
  params?: object | undefined;
}

/**
 * Keeps what is being typed on the device, so that it outlives its screen. A `part` names something
 * else that the same screen keeps. Calls take effect in the order in which they are made.
 */
export interface FormKeeper {
  read(route: FormRoute, part?: string): Promise<unknown>;
  /** `undefined` forgets it. */
  write(route: FormRoute, typed: unknown, part?: string): Promise<void>;
}

/** The signed-in account's. With nobody signed in there is none, and nothing is kept. */
export const FormKeeperContext = createContext<FormKeeper | null>(null);
