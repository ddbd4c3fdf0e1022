import {newItemBase} from '@/model/records/newItem';
import type {
  Folder,
  Point,
  Route,
  Shape,
  Track,
  TrackPoint,
} from '@/model/records/types';
import {createRecordStore} from '@/persistence/records/createRecordStore';
import {RECORD_MIGRATIONS} from '@/persistence/records/migrations';
import {openMemoryDatabase} from '@testing/memoryDatabase';

export const openMemoryRecords = () =>
  createRecordStore(openMemoryDatabase(RECORD_MIGRATIONS));

export const WALK_START = Date.UTC(2026, 4, 3, 0, 0);

/** A winding walk, a point every 5 s. */
export const walkOf = (count: number, lat = 35.62, lon = 139.24) =>
  Array.from({length: count}, (_, at): TrackPoint => ({
    lat: lat + at * 2e-5 + 3e-4 * Math.sin(at / 17),
    lon: lon + at * 2e-5 + 4e-4 * Math.sin(at / 11),
    segment: 0,
    ele: 400 + 100 * Math.sin(at / 300),
    time: WALK_START + at * 5000,
  }));

const base = (id: string) => newItemBase(id, id, 0);

export const aFolder = (id: string, fields?: Partial<Folder>): Folder => ({
  ...base(id),
  kind: 'folder',
  ...fields,
});

export const aPoint = (id: string, fields?: Partial<Point>): Point => ({
  ...base(id),
  kind: 'point',
  lat: 35.625,
  lon: 139.243,
  ...fields,
});

export const aTrack = (id: string, fields?: Partial<Track>): Track => ({
  ...base(id),
  kind: 'track',
  state: 'done',
  points: walkOf(10),
  ...fields,
});

export const aRoute = (id: string, fields?: Partial<Route>): Route => ({
  ...base(id),
  kind: 'route',
  points: walkOf(4).map(({lat, lon}) => ({lat, lon})),
  ...fields,
});

export const aShape = (id: string, geometry: Shape['geometry']): Shape => ({
  ...base(id),
  kind: 'shape',
  geometry,
  style: {},
  source: 'imported',
});
