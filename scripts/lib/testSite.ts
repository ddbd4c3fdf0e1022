import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import sirv from 'sirv';

import {exportWeb} from '@scripts/lib/expo';

const FOLDER = '.cache/site';

/** The release build, with the test purchase and a backup address to route. */
export const buildTestSite = () =>
  exportWeb(FOLDER, {
    EXPO_PUBLIC_BILLING: 'local',
    EXPO_PUBLIC_BACKUP_URL: 'https://backup.test',
  });

export const serveFolder = async (folder = FOLDER) => {
  const server = createServer(sirv(folder, {etag: true}));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close().closeAllConnections(),
  };
};
