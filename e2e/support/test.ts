import {test as base, expect} from '@playwright/test';

import {routeToMirror} from '@e2e/support/network';
import {serveFolder} from '@scripts/lib/testSite';
import {hasSharedData} from '@testing/sharedData';

type Network = Awaited<ReturnType<typeof routeToMirror>>;

/**
 * Every outside address goes to the mirror, and an uncaught error in the page
 * fails the test. A route added later takes precedence.
 */
export const test = base.extend<{network: Network}, {site: string}>({
  site: [
    async ({browserName: _}, use) => {
      const site = await serveFolder();
      await use(site.url);
      site.close();
    },
    {scope: 'worker'},
  ],
  baseURL: ({site}, use) => use(site),
  network: [
    async ({context}, use) => {
      const errors: string[] = [];
      context.on('weberror', event => errors.push(`${event.error().stack}`));
      await use(await routeToMirror(context));
      expect(errors).toEqual([]);
    },
    {auto: true},
  ],
});

/** Call in a file or a describe block whose tests read ../shared. */
export const needsSharedData = (...programs: string[]) =>
  test.skip(!hasSharedData(...programs), 'needs ../shared');

export {expect};
