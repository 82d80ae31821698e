/* eslint-env serviceworker */
// Serves the browser build offline. API requests match no route here, so they
// always go to the network. The worker never calls skipWaiting: a new release
// activates once every tab is closed, so an open tab keeps its lazy chunks.
import {clientsClaim} from 'workbox-core';
import {matchPrecache, precacheAndRoute} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {NetworkOnly} from 'workbox-strategies';

const network = new NetworkOnly({networkTimeoutSeconds: 3});

/** Prefers the server's page, so that a reload picks up a new release. */
async function handleNavigation(options) {
  const response = await network.handle(options).catch(() => Response.error());
  const hasFailed = response.type === 'error' || response.status >= 500;
  return (hasFailed && (await matchPrecache('/app/index.html'))) || response;
}

registerRoute(new NavigationRoute(handleNavigation, {allowlist: [/^\/app\b/]}));
registerRoute(
  new NavigationRoute(async () => Response.redirect('/app/'), {
    allowlist: [/^\/$/],
  }),
);
precacheAndRoute(self.__WB_MANIFEST);
clientsClaim();
