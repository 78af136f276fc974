import { createContext } from 'react';

/** What pulling any list down does. */
export const RefreshContext = createContext<() => Promise<unknown>>(() => Promise.resolve());
