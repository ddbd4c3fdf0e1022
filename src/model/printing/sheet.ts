import {mercatorX, mercatorY, TILE_CELLS} from '@/model/geo/mercator';
import {RADIANS} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {PathRole} from '@/model/records/geometry';
import {viewportOf} from '@/model/scene/camera';

export const SCALES = [5000, 10_000, 25_000, 50_000, 100_000, 200_000] as const;
export const PAPERS_MM = {A4: [210, 297], A3: [297, 420]} as const;

export type PrintChoice = {
  /** The scale's denominator. */
  scale: number;
  paper: keyof typeof PAPERS_MM;
  isLandscape: boolean;
};

/** PDF lengths are in points. */
export const MM = 72 / 25.4;
const MARGIN = 11 * MM;
const FOOTER_HEIGHT = 20 * MM;

/**
 * Tiles are painted at two pixels a cell, so this gives 280 dpi or more. At a
 * finer zoom the lettering of agency maps would be too small to read.
 */
const MIN_CELLS_PER_INCH = 140;

const WGS84_RADIUS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669438;

/**
 * The ground length of Web Mercator's whole width and height at a latitude.
 * They differ by up to 0.7%, since its sphere is not the earth's ellipsoid.
 */
const worldM = (lat: number) => {
  const bulge = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(lat * RADIANS) ** 2;
  const across =
    (2 * Math.PI * WGS84_RADIUS_M * Math.cos(lat * RADIANS)) / Math.sqrt(bulge);
  return {across, down: (across * (1 - WGS84_ECCENTRICITY_SQUARED)) / bulge};
};

export const formatScale = (scale: number) => `1:${scale.toLocaleString('en')}`;

/** A north-up page whose scale is true at its centre, in both directions. */
export const sheetOf = (centre: LatLon, choice: PrintChoice) => {
  const [short, long] = PAPERS_MM[choice.paper].map(side => side * MM);
  const [width, height] = choice.isLandscape ? [long, short] : [short, long];
  const frame = {
    x: MARGIN,
    y: MARGIN + FOOTER_HEIGHT,
    width: width - 2 * MARGIN,
    height: height - 2 * MARGIN - FOOTER_HEIGHT,
  };
  const pointsPerMetre = (1000 * MM) / choice.scale;
  const ground = worldM(centre.lat);
  const [across, down] = [ground.across, ground.down].map(
    metres => metres * pointsPerMetre,
  );
  const tileZoom = Math.max(
    1,
    Math.ceil(Math.log2((across / 72) * (MIN_CELLS_PER_INCH / TILE_CELLS))),
  );
  const cells = TILE_CELLS * 2 ** tileZoom;
  const {lat, lon} = centre;
  const [middleX, middleY] = [mercatorX(lon), mercatorY(lat)];

  /** From shares of the world's width and height, the near way round. */
  const placeWorld = (x: number, y: number) => ({
    x:
      frame.x +
      frame.width / 2 +
      (x - middleX - Math.round(x - middleX)) * across,
    y: frame.y + frame.height / 2 - (y - middleY) * down,
  });

  return {
    ...choice,
    width,
    height,
    frame,
    pointsPerMetre,
    tileZoom,
    tileSize: {width: across / 2 ** tileZoom, height: down / 2 ** tileZoom},
    /** The view of a screen that shows the same ground with the same tiles. */
    viewport: viewportOf(
      {lat, lon, zoom: tileZoom - 1, bearing: 0, pitch: 0},
      {
        width: (frame.width / across) * cells,
        height: (frame.height / down) * cells,
      },
    ),
    placeWorld,
    place: ([east, north]: number[]) =>
      placeWorld(mercatorX(east), mercatorY(north)),
  };
};

export type MapSheet = ReturnType<typeof sheetOf>;
export type PagePoint = {x: number; y: number};
export type PagePath = {role: PathRole; points: PagePoint[]};

export const isInFrame = ({frame}: MapSheet, {x, y}: PagePoint, slack = 0) =>
  Math.abs(x - frame.x - frame.width / 2) <= frame.width / 2 + slack &&
  Math.abs(y - frame.y - frame.height / 2) <= frame.height / 2 + slack;
