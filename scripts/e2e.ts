import {spawnSync} from 'node:child_process';

import {ensureBrowser, PLAYWRIGHT_CLI} from '@scripts/lib/browser';
import {buildTestSite} from '@scripts/lib/testSite';

// A bare name would also match the folders that the project sits in.
const filterFor = (name: string) =>
  name === 'acceptance'
    ? '--grep=@acceptance'
    : `/${name}[A-Za-z]*\\.e2e\\.ts$`;

const args = process.argv
  .slice(2)
  .map((arg, i) => (i === 0 && /^\w+$/.test(arg) ? filterFor(arg) : arg));

ensureBrowser();
if (!process.env.SKIP_BUILD) buildTestSite();
const {status} = spawnSync(
  process.execPath,
  [PLAYWRIGHT_CLI, 'test', ...args],
  {
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
