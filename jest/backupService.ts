import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {buildSync} from 'esbuild';

import {createService} from '@server/service';
import {readSettings, type Limits} from '@server/settings';
import {createFolderStorage} from '@server/storage/folderStorage';
import type {Storage} from '@server/storage/types';

export const makeTemporaryFolder = () => {
  const path = mkdtempSync(join(tmpdir(), 'backup-test-'));
  return {path, remove: () => rm(path, {recursive: true, force: true})};
};

type Options = {storage?: Storage; limits?: Partial<Limits>};

/** The real service, in this process, on a free loopback port. */
export const startService = async ({storage, limits}: Options = {}) => {
  const folder = makeTemporaryFolder();
  const defaults = readSettings({});
  const logged: string[] = [];
  const service = await createService({
    ...defaults,
    storage: storage ?? createFolderStorage(folder.path),
    limits: {...defaults.limits, ...limits},
    log: line => logged.push(line),
  });
  return {
    url: await service.listen({host: '127.0.0.1', port: 0}),
    folder: folder.path,
    logged,
    stop: async () => {
      service.server.closeAllConnections();
      await service.close();
      await folder.remove();
    },
  };
};

/** Makes one file of a server, so that it starts quickly many times. */
export const bundleServer = (entry: string, folder: string) => {
  const outfile = join(folder, 'server.js');
  buildSync({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['@aws-sdk/*'],
  });
  return outfile;
};

/** Runs a bundled server as a process of its own, which prints its address. */
export const spawnServer = async (
  file: string,
  env: Record<string, string>,
) => {
  const child = spawn(process.execPath, [file], {
    env: {PORT: '0', ...env} as NodeJS.ProcessEnv & {PORT: string},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [output] = await Promise.race([once(child.stdout, 'data'), exit]);
  const [url] = /http:\S+/.exec(String(output)) ?? [];
  if (!url) throw new Error('The server did not start');
  const kill = async () => {
    child.kill('SIGKILL');
    await exit;
  };
  return {url, pid: child.pid, kill};
};
