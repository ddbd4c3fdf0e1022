import {NO_DATA, pixelsOf, wordOf} from '@/model/elevation/heightGrid';
import {Mesh, type ElevationService} from '@/model/elevation/types';
import {latOfMercator, lonOfMercator, TILE_CELLS} from '@/model/geo/mercator';
import {wrapDegrees} from '@/model/geo/sphere';
import type {SightPorts} from '@/model/sight/types';
import type {TileSource} from '@/model/tiles/types';

const meshOf = (eleM: number) =>
  Number.isNaN(eleM) ? Mesh.unknown : eleM === 0 ? Mesh.sea : Mesh.m10;

export const tilesThatAre = (status: 'absent' | 'unreachable'): TileSource => ({
  get: async () => ({status}),
  discard: async () => {},
});

/** Ground given by a formula, as a 10 m mesh: 0 is sea and NaN is not stored. */
export const madeGround = (
  heightAt: (lat: number, lon: number) => number,
  tiles = tilesThatAre('absent'),
): SightPorts => {
  const elevation: ElevationService = {
    dataZoom: async ({z}) => ({zoom: Math.min(14, z), isStandIn: false}),
    sample: async places =>
      places.map(({lat, lon}) => {
        const eleM = heightAt(lat, lon);
        return {eleM, mesh: meshOf(eleM), spacingM: 10};
      }),
    grid: async window => {
      const {z, left, top, width, height} = window;
      const world = TILE_CELLS * 2 ** z;
      const words = new Int32Array(width * height);
      const meshes = new Uint8Array(words.length);
      for (let row = 0, at = 0; row < height; row++) {
        const lat = latOfMercator((top + row + 0.5) / world);
        for (let column = 0; column < width; column++, at++) {
          const lon = wrapDegrees(lonOfMercator((left + column + 0.5) / world));
          const eleM = heightAt(lat, lon);
          words[at] = eleM ? wordOf(Math.round(eleM * 100)) : NO_DATA;
          meshes[at] = meshOf(eleM);
        }
      }
      const state = meshes.includes(Mesh.unknown) ? 'missing' : 'complete';
      return {
        window,
        packed: pixelsOf(words, width),
        meshes,
        hasHoles: meshes.some(mesh => mesh <= Mesh.sea),
        dataZoom: z,
        state,
      };
    },
  };
  return {elevation, tiles};
};
