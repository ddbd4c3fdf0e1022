import {pixelsOf} from '@/model/elevation/heightGrid';
import {FINE_SURVEY_MIN_ZOOM} from '@/model/elevation/sources';
import {Mesh, type ElevationService} from '@/model/elevation/types';
import {windowOfTile} from '@/model/elevation/windows';
import {TILE_CELLS} from '@/model/geo/mercator';
import {channelsOf} from '@/model/pictures/skslColour';
import type {TilePainter} from '@/model/pictures/types';

/** From Okabe and Ito's set, which colour-blind readers can tell apart. */
export const MESH_COLORS = {
  m1: '#0072b2',
  m5: '#009e73',
  m10: '#e69f00',
  world: '#cc79a7',
  generated: '#777777',
} as const;

const MAX_ZOOM = 17;

export const createMeshPainter = (elevation: ElevationService): TilePainter => {
  const words = new Int32Array(Object.keys(Mesh).length);
  const {rgba} = pixelsOf(words, words.length);
  for (const [name, color] of Object.entries(MESH_COLORS)) {
    const bytes = [...channelsOf(color), 1].map(share =>
      Math.round(share * 255),
    );
    rgba.set(bytes, Mesh[name as keyof typeof Mesh] * 4);
  }
  return {
    id: 'meshes',
    minZoom: FINE_SURVEY_MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    isOpaque: false,
    paint: async (tile, {signal}) => {
      const {meshes, state} = await elevation.grid(windowOfTile(tile), {
        signal,
      });
      if (state === 'missing') return {picture: null, state: 'standIn'};
      const cells = new Int32Array(meshes.length);
      for (let i = 0; i < cells.length; i++) cells[i] = words[meshes[i]];
      return {picture: pixelsOf(cells, TILE_CELLS), state};
    },
  };
};
