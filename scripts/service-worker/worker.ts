// Runs in the browser, beside the page. It keeps the app's own files, and never a record or a photo.
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { clientsClaim } from 'workbox-core';

/** The build writes in the list of its files. */
declare const BUILD_FILES: PrecacheEntry[];
declare const self: { skipWaiting(): Promise<void> };

// The first use of Intl in a process loads its locale data. The page usually shares this process, and
// is spared that while it waits for its script.
addPlugins([
  {
    handlerDidComplete({ request }) {
      if (request.destination === 'script') new Intl.DateTimeFormat().format();
      return Promise.resolve();
    },
  },
]);
precacheAndRoute(BUILD_FILES);
// The kept page is given at once, since a weak signal can take minutes to fail.
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/health$/] }),
);

// A new release takes over only once all of its files are kept. Open pages follow when they are idle.
void self.skipWaiting();
clientsClaim();
