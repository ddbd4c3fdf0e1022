import fc from 'fast-check';

import {UserError} from '@/model/errors/UserError';
import {formatLatLon, formatMgrs} from '@/model/geo/coordinates';
import {describeFailure} from '@/model/log/describeFailure';
import {
  createFaultLog,
  MOST_ENTRIES,
  type LogEntry,
} from '@/model/log/faultLog';

const openLog = (disk: {entries: LogEntry[]}) =>
  createFaultLog({
    now: () => 0,
    load: () => disk.entries,
    save: entries => void (disk.entries = entries),
  });

it('keeps the stack, and no position, tile, address or recovery code', () =>
  fc.assert(
    fc.property(
      fc.double({min: 10, max: 80, noNaN: true}),
      fc.double({min: 100, max: 179, noNaN: true}),
      fc.uuid(),
      (lat, lon, code) => {
        const error = new TypeError(
          `HTTP 503 at ${formatLatLon({lat, lon})} ${formatMgrs({lat, lon})}\n` +
            `https://tiles.example/14/14529/6451.png {"lat":${lat}} ${code}`,
        );
        error.stack = `TypeError: ${error.message}
    at save (address at index.android.bundle:1:88412)
    at http://localhost/?lat=${lat}&lon=${lon}:3:9
keep@http://localhost/static/index.js:7:41`;
        const [message, frames] = describeFailure(error).split('\nat save');
        expect(message.match(/\d+/g)).toEqual(['503']);
        expect(frames).toBe(
          ' (address at index.android.bundle:1:88412)\nat :3:9\nkeep@index.js:7:41',
        );
      },
    ),
  ));

it('leaves out the values of a message for the user', () => {
  const failure = describeFailure(new UserError('a.key', {name: 'My house'}));
  expect(failure).toMatch(/^a\.key\nat /);
  expect(failure).not.toContain('house');
});

it('stays small, counts repeats, and keeps a gap through a flood of errors and a restart', () => {
  const disk = {entries: []};
  const log = openLog(disk);
  log.add({kind: 'gap', lengthMs: 90_000, cause: 'restart'});
  for (let at = 0; at < 500; at++) log.addError(`fault ${Math.floor(at / 5)}`);

  const entries = openLog(disk).entries();
  expect(entries).toHaveLength(MOST_ENTRIES + 1);
  expect(entries[0].kind).toBe('gap');
  expect(entries.at(-1)).toMatchObject({failure: 'fault 99', count: 5});
});

it('holds an error in memory when the disk refuses it', () => {
  const log = openLog(Object.freeze({entries: []}));
  log.addError('disk full');
  expect(log.entries()).toMatchObject([{failure: 'disk full'}]);
});
