// Browsers withhold Web Locks from pages on plain HTTP, as a server on a home network is.
import 'navigator.locks';
import type { Tabs } from './device';

export function tabsOf(scope: string): Tabs {
  const channel = new BroadcastChannel(scope);
  return {
    exclusively: async (work) => navigator.locks.request(scope, work),
    announce: () => channel.postMessage(null),
    listen(onAnnouncement) {
      channel.addEventListener('message', onAnnouncement);
      return () => channel.removeEventListener('message', onAnnouncement);
    },
  };
}
