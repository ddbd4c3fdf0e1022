import type {Size} from '@/model/scene/camera';
import {makerOf} from '@/model/scene/style';
import type {Camera, TiledSource} from '@/model/scene/types';
import {coverOf} from '@/model/staging/cover';
import {createStage, type Stage, type StagePorts} from '@/model/staging/stage';

/** New files are shown no more often, which leaves a mount time to be drawn. */
const REMOUNT_MS = 400;
/** The ground moves to a mount only once it has loaded, so each needs longer. */
const REMOUNT_HEIGHTS_MS = 1_200;
/** The engine is never idle while a finger or a moving position keeps it drawing. */
const SETTLE_MS = 1_000;

/** Holds every stage's folder. */
export const STAGED_FOLDER = 'views';

/** One mounting of a folder. Its id is never used again. */
export type Mount = {id: string; folder: string; source: TiledSource};

let serial = 0;

/**
 * Gets one scene source's tiles to the phone's map. The engine never retries a
 * missing file or rereads a source's props, so new files take a new source,
 * and the one before stays beneath until the engine has drawn it. No longer,
 * since it shows through an overlay.
 */
export const createStagedSource = (
  ports: StagePorts,
  /** Bottom first. */
  onMounts: (mounts: Mount[]) => void,
) => {
  const stages = new Set<Stage>();
  let current: Stage | undefined;
  let mounts: Mount[] = [];
  let mountedAt = -Infinity;
  let remounting: ReturnType<typeof setTimeout> | undefined;
  let settling: ReturnType<typeof setTimeout> | undefined;

  const mount = (next: Mount[]) => {
    mounts = next;
    onMounts(mounts);
    for (const stage of stages) {
      const isShown = mounts.some(({folder}) => folder === stage.folder);
      if (stage !== current && !isShown && stages.delete(stage)) {
        void stage.discard();
      }
    }
  };

  const settle = () => {
    clearTimeout(settling);
    if (mounts.length > 1) mount(mounts.slice(-1));
  };

  const cancelRemount = () => {
    clearTimeout(remounting);
    remounting = undefined;
  };

  const remount = () => {
    cancelRemount();
    if (!current) return;
    const {folder, source} = current;
    mount([...mounts.slice(-1), {id: `staged-${++serial}`, folder, source}]);
    mountedAt = Date.now();
    clearTimeout(settling);
    settling = setTimeout(settle, SETTLE_MS);
  };

  const open = (source: TiledSource) => {
    current?.want([]);
    cancelRemount();
    const folder = `${STAGED_FOLDER}/${++serial}`;
    const stage = createStage(ports, source, folder, isLast => {
      if (stage !== current) return;
      const isGround = source.type === 'raster-dem' && mounts.length > 0;
      const restMs = isGround ? REMOUNT_HEIGHTS_MS : REMOUNT_MS;
      const isRested = Date.now() - mountedAt >= restMs;
      if (isLast && isRested) remount();
      else remounting ??= setTimeout(remount, restMs);
    });
    stages.add(stage);
    return stage;
  };

  return {
    /** With no view, as in the background, nothing is drawn. */
    show: (source: TiledSource, view: (Camera & Size) | null) => {
      if (!current || makerOf(current.source).id !== makerOf(source).id) {
        current = open(source);
      }
      current.want(view ? coverOf(view, source) : []);
    },
    heal: () => current?.heal(),
    /** The engine has drawn everything that it was given. */
    settle,
    close: () => {
      cancelRemount();
      clearTimeout(settling);
      current = undefined;
      mount([]);
    },
  };
};
