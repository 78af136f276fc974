import { createContext } from 'react';

/** True in a part of a screen that something lies over, so that it can put off its work. */
export const CoveredContext = createContext(false);
