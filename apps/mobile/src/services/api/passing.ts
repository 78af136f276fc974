import type { Refusal } from '@bonsai/domain';

/** Whether the same request may well succeed later, with nothing changed. */
export const isPassing = ({ status }: Refusal): boolean =>
  status >= 500 || status === 408 || status === 429;
