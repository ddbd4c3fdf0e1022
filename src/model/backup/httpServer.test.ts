import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';

import {createHttpServer} from '@/model/backup/httpServer';

let server: Server | undefined;
const clientOf = async (answer: RequestListener) => {
  server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return createHttpServer(`http://127.0.0.1:${port}/`);
};
afterEach(() => {
  server?.close().closeAllConnections();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it.each([
  'http://backup.test',
  'http://127.0.0.1.backup.test',
  'http://localhost:80@backup.test',
  'backup.test',
])('sends nothing to %s', async address => {
  const sent = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error());
  await expect(createHttpServer(address).version('id')).rejects.toMatchObject({
    problem: 'insecure',
  });
  expect(sent).not.toHaveBeenCalled();
});

it.each([
  [200, 'unreachable'],
  [302, 'unreachable'],
  [403, 'refused'],
  [429, 'unreachable'],
  [503, 'unreachable'],
])("does not take a stranger's %i for a backup", async (status, problem) => {
  let requests = 0;
  const client = await clientOf((_, response) => {
    requests++;
    response.writeHead(status, {location: '/elsewhere'}).end('<html>');
  });
  await expect(client.getArchive('id')).rejects.toMatchObject({problem});
  expect(requests).toBe(1);
});

it('waits out the rate limit', async () => {
  const statuses = [429, 200];
  const client = await clientOf((_, response) =>
    response.writeHead(statuses.shift()!, {'retry-after': 0}).end('A'),
  );
  expect([...(await client.getPhoto('id', 'key'))!]).toEqual([65]);
});

it('gives up on a silent server, and tells that from being cancelled', async () => {
  const client = await clientOf(() => {});
  const job = new AbortController();
  const cancelled = client.version('id', job.signal);
  job.abort();
  await expect(cancelled).rejects.toMatchObject({name: 'AbortError'});

  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  const silent = client.version('id');
  jest.advanceTimersByTime(30_000);
  await expect(silent).rejects.toMatchObject({problem: 'unreachable'});
});
