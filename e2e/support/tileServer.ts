import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';

import type {BrowserContext} from '@playwright/test';

import {test as base} from '@e2e/support/test';
import {readMirror} from '@testing/mirror';

/** Each has a port of its own, as a browser limits connections by origin. */
const HOSTS = [
  'cyberjapandata.gsi.go.jp',
  'tiles.mapterhorn.com',
  'tiles.openfreemap.org',
  'any other',
];
const SAMPLE_MAP_TILE =
  'https://cyberjapandata.gsi.go.jp/xyz/std/14/14622/6017.png';

type Fault = (response: ServerResponse, body?: Buffer) => void;

export const FAULTS = {
  loginPage: response => response.end('<html>Sign in to Wi-Fi</html>'),
  truncated: (response, body) =>
    response.end(body?.subarray(0, body.length >> 1)),
  tooMany: response => response.writeHead(429, {'retry-after': '1'}).end(),
  serverError: response => response.writeHead(503).end(),
  stalled: (response, body) => response.write(body?.subarray(0, 64) ?? ' '),
  dropped: response => response.destroy(),
} satisfies Record<string, Fault>;

/** The mirror, with one real tile at every address of the standard map. */
export const readTile = (url: string) =>
  readMirror(url.includes('/std/') ? SAMPLE_MAP_TILE : url);

/** Serves those tiles over real HTTP, and sends the page's requests to it. */
export const startTileServer = async (context: BrowserContext) => {
  const server = {
    fault: null as Fault | null,
    requests: [] as string[],
    /** Each request waits for this before it is answered. */
    onRequest: (): unknown => undefined,
    close: () => listeners.forEach(each => each.close().closeAllConnections()),
  };

  const listeners = HOSTS.map(() =>
    createServer(async (request, response) => {
      const url = `https:/${request.url}`;
      server.requests.push(url);
      const [body] = await Promise.all([readTile(url), server.onRequest()]);
      const {fault} = server;
      response.setHeader('access-control-allow-origin', '*');
      response.setHeader('access-control-expose-headers', 'retry-after');
      if (fault) fault(response, body);
      else response.writeHead(body ? 200 : 404).end(body);
    }).listen(0, '127.0.0.1'),
  );
  await Promise.all(listeners.map(each => once(each, 'listening')));
  const ports = listeners.map(each => (each.address() as AddressInfo).port);

  // Playwright's routes cannot stall a body, and would slow every request.
  await context.unrouteAll();
  await context.addInitScript(
    ([hosts, hostPorts]) => {
      const realFetch = fetch;
      window.fetch = (address, options) => {
        const [, path, host] =
          /^https:\/(\/([^/]+).*)/.exec(`${address}`) ?? [];
        const port = hostPorts.at(hosts.indexOf(host));
        const local = path ? `http://127.0.0.1:${port}${path}` : address;
        return realFetch(local, options);
      };
    },
    [HOSTS, ports] as const,
  );
  return server;
};

export type TileServer = Awaited<ReturnType<typeof startTileServer>>;

/** The usual `test`, with the tile server in place of the mirror's routes. */
export const test = base.extend<{server: TileServer}>({
  server: [
    async ({context, network: _}, use) => {
      const server = await startTileServer(context);
      await use(server);
      server.close();
    },
    {auto: true},
  ],
});
