import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import {
  bundleServer,
  makeTemporaryFolder,
  spawnServer,
} from '@testing/backupService';

const ROUNDS = 20;
const ARCHIVE_BYTES = 8_000_000;

it('serves a whole archive after each of 20 kills during a PUT', async () => {
  const folder = makeTemporaryFolder();
  const file = bundleServer('server/main.ts', folder.path);
  const start = () =>
    spawnServer(file, {BACKUP_DIR: join(folder.path, 'data')});
  const path = `/backup/${randomUUID()}`;
  const outcomes = new Set<string>();
  let server = await start();
  let held = randomBytes(ARCHIVE_BYTES);

  try {
    await fetch(server.url + path, {method: 'PUT', body: held});
    for (let round = 0; round < ROUNDS; round++) {
      const next = randomBytes(ARCHIVE_BYTES);
      let status: number | undefined;
      const upload = request(server.url + path, {
        method: 'PUT',
        headers: {'content-length': ARCHIVE_BYTES},
      });
      upload.on('response', answer => (status = answer.statusCode));
      upload.on('error', () => {});

      // Kills fall in mid-body, then ever later in the storing, then on the answer.
      const share = Math.min(1, (round + 1) / 8);
      await new Promise(sent =>
        upload.write(next.subarray(0, ARCHIVE_BYTES * share), sent),
      );
      if (round === ROUNDS - 1) await once(upload.end(), 'response');
      else if (share === 1) await sleep(1.6 ** (round - 8));
      await server.kill();
      upload.destroy();

      server = await start();
      const answer = await fetch(server.url + path);
      const served = Buffer.from(await answer.arrayBuffer());
      const outcome =
        (served.equals(next) && 'new') || (served.equals(held) && 'old');
      const allowed = status ? ['new'] : share < 1 ? ['old'] : ['old', 'new'];
      expect(allowed).toContain(outcome);
      outcomes.add(String(outcome));
      held = served;
    }
  } finally {
    await server.kill();
    await folder.remove();
  }
  expect([...outcomes]).toEqual(['old', 'new']);
}, 180_000);
