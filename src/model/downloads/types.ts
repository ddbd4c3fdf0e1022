import type {TileId} from '@/model/geo/types';

/** Heights and a panorama's data always come with the layers. */
export type DownloadPlan = {
  blocks: TileId[];
  layerIds: string[];
  /** `light` leaves out each layer's last zooms, which can be enlarged. */
  detail: 'full' | 'light';
  /** Height sources that had gone, and that the user chose to do without. */
  skippedIds?: string[];
};

/** Why a download is not running. The first four pass by themselves. */
export type DownloadProblem =
  'offline' | 'server' | 'landmarks' | 'unavailable' | 'disk_full' | 'storage';

export type DownloadJob = DownloadPlan & {
  id: string;
  name: string;
  createdAt: number;
  /** While a whole download is being updated: when that was asked for. */
  updatedAt?: number;
  state: 'queued' | 'running' | 'paused' | 'failed' | 'complete' | 'deleting';
  problem?: DownloadProblem;
  /** Tiles, estimated: which heights are needed depends on the answers. */
  total: number;
  done: number;
  bytes: number;
  /** The sets that had stopped serving, when the problem is `unavailable`. */
  goneIds?: string[];
  /** The keys of the blocks that have an answer for every map and height. */
  doneBlocks: string[];
  /** A map with trails had tiles at walking scale. */
  hasTrails: boolean;
  /** Maps of which nothing but an overview has been found here. */
  emptyIds?: string[];
  timeLeftMs?: number;
};

export interface JobStore {
  list(): Promise<DownloadJob[]>;
  save(job: DownloadJob): Promise<void>;
  remove(id: string): Promise<void>;
}
