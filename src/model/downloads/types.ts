import type {TileId} from '@/model/geo/types';

/** Cells of 8 to 20 m, of 3 to 6 m, or as fine as they are published. */
export type HeightDetail = 'coarse' | 'walking' | 'full';

/** Heights, trails and a panorama's data always come with the layers. */
export type DownloadPlan = {
  blocks: TileId[];
  layerIds: string[];
  /** `light` leaves out each layer's last zooms, which can be enlarged. */
  detail: 'full' | 'light';
  heights: HeightDetail;
  /** Height sources or trails that it goes without, as they were not being served. */
  skippedIds?: string[];
};

/** Why a download is not running. The first five pass by themselves. */
export type DownloadProblem =
  | 'offline'
  | 'metered'
  | 'server'
  | 'landmarks'
  | 'unavailable'
  | 'next_part'
  | 'disk_full'
  | 'storage';

export type DownloadJob = DownloadPlan & {
  id: string;
  name: string;
  createdAt: number;
  /** While a whole download is being updated: when that was asked for. */
  updatedAt?: number;
  /** Put back if the update is cancelled. */
  skippedBeforeUpdate?: string[];
  state: 'queued' | 'running' | 'paused' | 'failed' | 'complete' | 'deleting';
  problem?: DownloadProblem;
  /** Tiles, estimated: which heights are needed depends on the answers. */
  total: number;
  done: number;
  bytes: number;
  /** About what each unfinished block has to fetch. */
  bytesPerBlock?: number;
  /** Fetched from the trail service since the user last asked. */
  partBytes?: number;
  mayUseMetered?: boolean;
  /** The sets that had stopped serving, when the problem is `unavailable`. */
  goneIds?: string[];
  /** The keys of the blocks that have an answer for every map and height. */
  doneBlocks: string[];
  /** Maps of which nothing but an overview has been found here. */
  emptyIds?: string[];
  timeLeftMs?: number;
};

export interface JobStore {
  list(): Promise<DownloadJob[]>;
  save(job: DownloadJob): Promise<void>;
  remove(id: string): Promise<void>;
}
