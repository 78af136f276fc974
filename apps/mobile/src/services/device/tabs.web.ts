import { withBrowserLock } from './browser-lock';
import type { Tabs } from './device';

export function tabsOf(scope: string): Tabs {
  const channel = new BroadcastChannel(scope);
  return {
    exclusively: (work) => withBrowserLock(scope, work),
    announce: () => channel.postMessage(null),
    listen(onAnnouncement) {
      channel.addEventListener('message', onAnnouncement);
      return () => channel.removeEventListener('message', onAnnouncement);
    },
  };
}
