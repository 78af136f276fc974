import { createContext } from 'react';

/** Which screen a form is on, and what it is about. */
export interface FormRoute {
  name: string;
  params?: object | undefined;
}

/** Keeps what is being typed on the device, so that it outlives its screen. */
export interface FormKeeper {
  read(route: FormRoute): Promise<unknown>;
  /** `undefined` forgets it. */
  write(route: FormRoute, typed: unknown): Promise<void>;
}

/** The signed-in account's. With nobody signed in there is none, and nothing is kept. */
export const FormKeeperContext = createContext<FormKeeper | null>(null);
