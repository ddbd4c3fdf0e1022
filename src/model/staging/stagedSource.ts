import type {Size} from '@/model/scene/camera';
import type {Camera, PaintedSource} from '@/model/scene/types';
import {coverOf} from '@/model/staging/cover';
import {createStage, type Stage, type StagePorts} from '@/model/staging/stage';

/** While tiles keep coming, they are shown this often. */
const REMOUNT_MS = 400;

/** One mounting of a folder. Its id is never used again. */
export type Mount = {id: string; folder: string; source: PaintedSource};

let serial = 0;

/**
 * Gets one scene source's tiles to the phone's map. The engine never retries a
 * missing file or rereads a source's props, so new files take a new source,
 * and the one before stays beneath until the engine has drawn it.
 */
export const createStagedSource = (
  ports: StagePorts,
  /** Bottom first. */
  onMounts: (mounts: Mount[]) => void,
) => {
  const stages = new Set<Stage>();
  let current: Stage | undefined;
  let mounts: Mount[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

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

  const stopTimer = () => {
    clearTimeout(timer);
    timer = undefined;
  };

  const remount = () => {
    stopTimer();
    if (!current) return;
    const {folder, source} = current;
    // The bottom one is the last that the engine is known to have drawn.
    mount([...mounts.slice(0, 1), {id: `staged-${++serial}`, folder, source}]);
  };

  const open = (source: PaintedSource) => {
    current?.want([]);
    stopTimer();
    const stage = createStage(ports, source, `${++serial}`, isLast => {
      if (stage !== current) return;
      if (isLast) remount();
      else timer ??= setTimeout(remount, REMOUNT_MS);
    });
    stages.add(stage);
    return stage;
  };

  return {
    /** With no view, as in the background, nothing is drawn. */
    show: (source: PaintedSource, view: (Camera & Size) | null) => {
      if (current?.source.painter.id !== source.painter.id)
        current = open(source);
      current.want(view ? coverOf(view, source) : []);
    },
    heal: () => current?.heal(),
    /** The engine has drawn everything that it was given. */
    settle: () => {
      if (mounts.length > 1) mount(mounts.slice(-1));
    },
    close: () => {
      stopTimer();
      current = undefined;
      mount([]);
    },
  };
};
