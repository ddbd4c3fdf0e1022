import type {BrowserContext} from '@playwright/test';

import {readMirror} from '@testing/mirror';

/** Set `isCut` to lose the signal; `requests` lists every outside address. */
export const routeToMirror = async (context: BrowserContext) => {
  const network = {isCut: false, requests: [] as string[]};
  await context.route(/^https:/, async route => {
    const url = route.request().url();
    network.requests.push(url);
    if (network.isCut) return route.abort('internetdisconnected');
    const body = await readMirror(url);
    await route.fulfill({
      status: body ? 200 : 404,
      body,
      headers: {'access-control-allow-origin': '*'},
    });
  });
  return network;
};
