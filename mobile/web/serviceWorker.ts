import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { APP_PATHS } from '../lib/navigation/routes';

/** The build writes the list in. */
declare const RELEASE_FILES: PrecacheEntry[];
declare const self: EventTarget & {
  skipWaiting: () => Promise<void>;
  clients: { claim: () => Promise<void> };
};

precacheAndRoute(RELEASE_FILES);
// Any other address, such as a payment page or a document's link, is the server's.
const allowlist = APP_PATHS.map((path) => new RegExp(`^/${path.split('/')[1]}([/?]|$)`));
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { allowlist }));

// A new release waits to be called, since an open page may still need the old one's files.
self.addEventListener('message', () => void self.skipWaiting());
self.addEventListener('activate', () => void self.clients.claim());
