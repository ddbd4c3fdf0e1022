import type {TilePainter} from '@/model/pictures/types';
import {createTerrainPainter} from '@/model/relief/createTerrainPainter';
import type {TerrainLook} from '@/model/relief/types';
import {elevation} from '@/runtime/elevation';

export const terrainPainter = (look: TerrainLook, map: TilePainter | null) =>
  createTerrainPainter(elevation, look, map);
