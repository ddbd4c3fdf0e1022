import type {Geometry, Position} from 'geojson';

import {
  mercatorX,
  mercatorY,
  TILE_CELLS,
  wrapColumn,
} from '@/model/geo/mercator';
import {wrapDegrees} from '@/model/geo/sphere';
import type {LatLon, TileId} from '@/model/geo/types';
import {pathsOf} from '@/model/records/geometry';
import {viewportOf} from '@/model/scene/camera';
import {VIEW_CELLS, type WatchLine, type WatchPin} from '@/model/watch/types';

/** These bound a message, however crowded the map. */
const MAX_VERTICES = 1200;
const MAX_PINS = 20;
const MAX_NAME_LENGTH = 14;
const SHORTEST_STEP_CELLS = 2;

export type Mark = {
  geometry: Geometry;
  color: string;
  width: number;
  name?: string;
};

/** The square around `centre` that a watch shows, from tiles of zoom `z`. */
export const watchView = ({lat, lon}: LatLon, z: number) => {
  const camera = {lat, lon, zoom: z - 1, bearing: 0, pitch: 0};
  const {bounds} = viewportOf(camera, {width: VIEW_CELLS, height: VIEW_CELLS});
  const worldCells = TILE_CELLS * 2 ** z;
  const left = mercatorX(lon) * worldCells - VIEW_CELLS / 2;
  const top = mercatorY(lat) * worldCells - VIEW_CELLS / 2;

  const cellX = (place: Position) =>
    VIEW_CELLS / 2 + (wrapDegrees(place[0] - lon) / 360) * worldCells;
  const cellOf = (place: Position) => ({
    x: Math.round(cellX(place)),
    y: Math.round(mercatorY(place[1]) * worldCells - top),
  });
  /** One bit for each edge of the view that a place lies beyond. */
  const sidesOf = (place: Position) =>
    (cellX(place) < 0 ? 1 : 0) |
    (cellX(place) > VIEW_CELLS ? 2 : 0) |
    (place[1] < bounds.south ? 4 : 0) |
    (place[1] > bounds.north ? 8 : 0);

  const stepsOf = (line: Position[], room: number) => {
    const steps: string[] = [];
    let pen: {x: number; y: number} | undefined;
    let sides = line.length > 0 ? sidesOf(line[0]) : 0;
    for (let at = 1; at < line.length && steps.length < room; at++) {
      const before = sides;
      sides = sidesOf(line[at]);
      if (before & sides) {
        pen = undefined;
        continue;
      }
      if (!pen) {
        pen = cellOf(line[at - 1]);
        steps.push(`M${pen.x} ${pen.y}`);
      }
      const to = cellOf(line[at]);
      const isShort =
        Math.hypot(to.x - pen.x, to.y - pen.y) < SHORTEST_STEP_CELLS;
      if (isShort && at < line.length - 1) continue;
      pen = to;
      steps.push(`L${to.x} ${to.y}`);
    }
    return steps;
  };

  const tiles: {tile: TileId; x: number; y: number}[] = [];
  const firstOf = (edge: number) => Math.floor(edge / TILE_CELLS);
  for (let row = firstOf(top); row <= firstOf(top + VIEW_CELLS); row++) {
    for (let col = firstOf(left); col <= firstOf(left + VIEW_CELLS); col++) {
      if (row < 0 || row >= 2 ** z) continue;
      tiles.push({
        tile: {z, x: wrapColumn(col, z), y: row},
        x: Math.round(col * TILE_CELLS - left),
        y: Math.round(row * TILE_CELLS - top),
      });
    }
  }

  return {
    bounds,
    mapZoom: camera.zoom,
    tiles,
    /** Earlier marks come first when there is no room for all, and lie on top. */
    place: (marks: Mark[]) => {
      const lines: WatchLine[] = [];
      const pins: WatchPin[] = [];
      let room = MAX_VERTICES;
      for (const {geometry, color, width, name = ''} of marks) {
        for (const {role, positions} of pathsOf(geometry)) {
          if (role === 'points') {
            for (const place of positions) {
              if (sidesOf(place) || pins.length >= MAX_PINS) continue;
              const short = [...name].slice(0, MAX_NAME_LENGTH).join('');
              pins.push({...cellOf(place), color, name: short});
            }
            continue;
          }
          const steps = stepsOf(positions, room);
          room -= steps.length;
          if (steps.length) lines.unshift({path: steps.join(''), color, width});
        }
      }
      return {lines, pins};
    },
  };
};
