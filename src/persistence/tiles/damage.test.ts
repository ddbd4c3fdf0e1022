import {findGaps} from '@/model/downloads/findGaps';
import {damagedCopies} from '@testing/damage';
import {BLOCK_FILE, startDownloader} from '@testing/downloadRig';
import {frozenTileDatabase, openFrozenTiles} from '@testing/frozenTiles';
import {serveJapan} from '@testing/tileRig';

jest.setTimeout(120_000);

const NAMES = ['高尾山周辺', 'Around Hafelekar'];

/** The frozen store after one launch, with this in place of its database. */
const launchWith = async (databaseFile: Uint8Array) => {
  const before = openFrozenTiles();
  await before.jobStore.list();
  const rig = openFrozenTiles(databaseFile);
  before.disk.jobCopies.forEach((copy, id) => rig.disk.jobCopies.set(id, copy));
  rig.net.isOnline = false;
  return {...rig, ...(await startDownloader(rig)), files: before.disk.files};
};

test.each([
  ...damagedCopies(frozenTileDatabase()),
  {name: 'nothing left', bytes: new Uint8Array()},
])(
  'with $name, every download and tile is kept, and it says so',
  async ({bytes}) => {
    const {store, jobStore, disk, files, rebuilt, salvaged} =
      await launchWith(bytes);
    // A free page holds nothing, so damage to it is none.
    const wasLost = bytes.length === 0 || (await salvaged());
    expect(rebuilt).toEqual(wasLost ? [NAMES] : []);
    expect((await jobStore.list()).map(job => job.name)).toEqual(NAMES);
    expect(disk.files).toEqual(files);
    expect((await store.read(BLOCK_FILE))?.bytes).toEqual(
      files.get(BLOCK_FILE),
    );

    await store.clearCache();
    const cached = [...files.keys()].filter(key => !disk.files.has(key));
    expect(cached).toEqual([expect.stringMatching(/^gsi-pale\//)]);
  },
);

test('a rebuilt download is not called ready until its 404s are confirmed', async () => {
  const app = await launchWith(new Uint8Array());
  const [takao] = await app.jobStore.list();
  const gaps = await findGaps(app.tiles, takao);
  expect(gaps.setIds).toContain('dem5a_png');
  expect(gaps.setIds).not.toContain('gsi-std');

  Object.assign(app.net, {isOnline: true, serve: serveJapan});
  await app.downloader.repair('takao', gaps);
  const job = await app.until('takao', {state: 'complete'});
  expect((await findGaps(app.tiles, job)).blocks).toEqual([]);
  expect(app.net.requests.filter(url => url.includes('/std/'))).toEqual([]);
});
