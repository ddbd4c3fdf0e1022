import {createDownloader} from '@/model/downloads/createDownloader';
import {findGaps} from '@/model/downloads/findGaps';
import type {DownloadJob, DownloadPlan} from '@/model/downloads/types';
import {tileAt} from '@/model/geo/mercator';
import {createTileRig, serveJapan} from '@testing/tileRig';

export const BLOCK = tileAt({lat: 35.6252, lon: 139.2436}, 13);
export const NEXT_BLOCK = {...BLOCK, x: BLOCK.x + 1};
export const BLOCK_FILE = `gsi-std/13/${BLOCK.x}/${BLOCK.y}`;
export const PLAN: DownloadPlan = {
  blocks: [BLOCK],
  layerIds: ['gsi-std'],
  detail: 'light',
  heights: 'walking',
};

/** The real downloader over a rig. `until` waits for a job to have some fields. */
export const startDownloader = async ({
  tiles,
  store,
  jobStore,
  net,
}: ReturnType<typeof createTileRig>) => {
  const busy: boolean[] = [];
  const rebuilt: string[][] = [];
  let jobs: DownloadJob[] = [];
  let look = () => {};
  const downloader = createDownloader({
    tiles,
    store,
    jobStore,
    isMetered: () => net.isMetered,
    onRebuilt: kept => rebuilt.push(kept.map(job => job.name)),
    isOnline: () => net.isOnline,
    onBusy: isBusy => isBusy !== busy.at(-1) && busy.push(isBusy),
    onChange: changed => {
      jobs = changed;
      look();
    },
  });
  await downloader.start();

  const until = (id: string, fields: Partial<DownloadJob>) =>
    new Promise<DownloadJob>(resolve => {
      const names = Object.keys(fields) as (keyof DownloadJob)[];
      look = () => {
        const job = jobs.find(each => each.id === id);
        if (job && names.every(name => job[name] === fields[name])) {
          setTimeout(resolve, 0, job);
        }
      };
      look();
    });
  return {downloader, until, busy, rebuilt};
};

export const openApp = async () => {
  const rig = createTileRig();
  rig.net.serve = serveJapan;
  return {...rig, ...(await startDownloader(rig))};
};

export type App = Awaited<ReturnType<typeof openApp>>;

export const gapsOf = async ({tiles}: App, plan = PLAN) =>
  (await findGaps(tiles, plan)).blocks;

export const failWhere = ({net}: App, part: string, status: number) => {
  net.serve = (url, request) =>
    url.includes(part)
      ? new Response(null, {status})
      : serveJapan(url, request);
};

export const download = async (app: App, id = 'a', plan = PLAN) => {
  await app.downloader.add(id, id, plan);
  return app.until(id, {state: 'complete'});
};
