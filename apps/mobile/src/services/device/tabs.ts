import type { Tabs } from './device';

const nothing = (): void => undefined;

export function tabsOf(_scope: string): Tabs {
  return { exclusively: (work) => work(), announce: nothing, listen: () => nothing };
}
