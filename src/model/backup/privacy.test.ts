import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';

import {createHttpServer} from '@/model/backup/httpServer';
import {addPhoto, contentsOf, launchDevice} from '@testing/backupDevice';
import {startService} from '@testing/backupService';
import {aPoint, aTrack, walkOf} from '@testing/items';

const LIST_OF_KEYS = /^\[("[\da-f]{32}(\.part)?",?)*\]$/;

it('nothing readable, and no recovery code, is sent or stored', async () => {
  const service = await startService();
  const spy = jest.spyOn(globalThis, 'fetch');
  try {
    const server = createHttpServer(service.url);
    const [phone, next] = [launchDevice(server), launchDevice(server)];
    const points = walkOf(6000);
    await phone.records.apply({
      items: [
        aPoint('hut', {name: 'Home of 山田', note: 'Key under the mat'}),
        aTrack('commute', {points}),
      ],
      palettes: [{id: 'palette', name: 'Terraces', isBanded: false, stops: []}],
    });
    const photo = `front-door${'!'.repeat(500)}`.slice(0, 90);
    await addPhoto(phone, photo);
    // Asking for a backup that is not there yet must not give the code away either.
    const code = phone.state.userId!;
    await expect(next.restore(code)).rejects.toMatchObject({
      problem: 'not_found',
    });
    await phone.backUpNow();
    await next.restore(code);
    for (const device of [phone, next]) device.allow(false);
    expect(await contentsOf(next)).toEqual(await contentsOf(phone));

    const bodies = spy.mock.calls.flatMap(([, call]) =>
      call?.body ? [Buffer.from(call.body as Uint8Array)] : [],
    );
    const requests = spy.mock.calls.map(([url, call]) =>
      Buffer.from(url + JSON.stringify(call?.headers)),
    );
    const stored = readdirSync(service.folder, {
      recursive: true,
      withFileTypes: true,
    })
      .filter(entry => entry.isFile())
      .map(({parentPath, name}) => readFileSync(join(parentPath, name)));
    expect([bodies.length, stored.length]).toEqual([6, 6]);

    const seen = Buffer.concat([...requests, ...bodies, ...stored]);
    const secrets = [
      ...[code, code.replaceAll('-', ''), code.slice(0, 8), code.slice(-12)],
      ...[
        'Home of',
        '山田',
        'under the mat',
        'commute',
        'Terraces',
        'front-door',
      ],
      ...['35.625', String(points[0].lat), String(points[5999].time)],
    ];
    expect(secrets.filter(secret => seen.includes(secret))).toEqual([]);
    // Nor is any body merely packed or encoded.
    for (const body of bodies) {
      if (LIST_OF_KEYS.test(body.toString())) continue;
      expect(gzipSync(body).length).toBeGreaterThan(body.length);
      expect(body.includes(Buffer.of(0x1f, 0x8b, 8, 0, 0, 0))).toBe(false);
    }
  } finally {
    spy.mockRestore();
    await service.stop();
  }
});
