import type {contourUniforms} from '@/model/contours/contourInk';
import type {Picture, ShadedPicture} from '@/model/pictures/types';
import {enlargeExactly, enlargeSmoothly} from '@/model/relief/enlarging';
import {fineUniforms} from '@/model/relief/fineRecipes';
import {calmed, grainPicture} from '@/model/relief/grain';
import {
  BLOCK_CELLS,
  cellMAt,
  MARGIN_CELLS,
  PATCH_CELLS,
  scaleUniforms,
  type Ground,
  type ReliefView,
} from '@/model/relief/ground';
import {
  enlargedBlocks,
  landformPicture,
  meanHeights,
  patchesOf,
  slopesAround,
} from '@/model/relief/landform';
import {CELLS_SKSL, landShader} from '@/model/relief/landShaders';
import {UNDER_MAP_SKSL} from '@/model/relief/lighting';
import {rampOf} from '@/model/relief/ramps';
import {recipeOf} from '@/model/relief/recipes';
import {exactly, pass, smoothly} from '@/model/relief/sksl';
import {slopePicture} from '@/model/relief/slopeClasses';
import type {TerrainLook} from '@/model/relief/types';
import {withWater} from '@/model/relief/water';

/** By this many doublings, spurs stand out twice as far from their face. */
const SPUR_DOUBLINGS = 4;
/** How far a spline reads beyond the view. */
const SPLINE_CELLS = 3;

export type ReliefOptions = {
  contours?: ReturnType<typeof contourUniforms>;
  /** False spares the work of shading. */
  hasLand?: boolean;
  /** False promises that every cell has a height. */
  hasWater?: boolean;
  /** False where cells with no height may be ground that is not stored. */
  isSeaKnown?: boolean;
};

const shadingUniforms = (
  ground: Ground,
  view: ReliefView,
  look: TerrainLook,
) => {
  const recipe = recipeOf(look);
  const scale = scaleUniforms(ground, view);
  const fine = fineUniforms(
    cellMAt(ground, view.top),
    view.cellsPerPx,
    scale.overview,
    recipe.detail,
  );
  return {...recipe, ...scale, ...fine};
};

type Uniforms = ReturnType<typeof shadingUniforms>;

/** What `CELL_SKSL` reads besides the landform. */
const cellsOf = (ground: Ground, uniforms: Uniforms) => {
  const {pairs, blocks} = meanHeights(ground);
  const grain = grainPicture(pairs, uniforms);
  // Wide cells use only the roughness, which varies too slowly to show its blocks.
  return uniforms.closeness > 0
    ? {
        blocks,
        heights: calmed(ground.packed, grain, uniforms),
        grain: smoothly(grain),
      }
    : {blocks, heights: ground.packed, grain: exactly(grain)};
};

const cellByCell = (ground: Ground, view: ReliefView, uniforms: Uniforms) => {
  const {heights, blocks, grain} = cellsOf(ground, uniforms);
  return {
    uniforms: {place: [view.left, view.top, 1]},
    inputs: [
      exactly(heights),
      smoothly(landformPicture(blocks, {...uniforms, rows: [0, BLOCK_CELLS]})),
      grain,
    ],
  };
};

/** Slopes and heights are enlarged, and lit afterwards, so that crests stay sharp. */
const pastTheData = (ground: Ground, view: ReliefView, uniforms: Uniforms) => {
  const {cellsPerPx} = view;
  const [left, top] = [view.left, view.top].map(
    edge => Math.floor(edge) - SPLINE_CELLS,
  );
  const cellsIn = (px: number) => Math.ceil(px * cellsPerPx) + 2 * SPLINE_CELLS;
  const {heights: cellHeights, blocks, grain} = cellsOf(ground, uniforms);
  const spurGain = Math.min(1, -Math.log2(cellsPerPx) / SPUR_DOUBLINGS);
  const cells = enlargeSmoothly(
    pass(
      CELLS_SKSL,
      {width: cellsIn(view.widthPx), height: cellsIn(view.heightPx)},
      {...uniforms, place: [left, top, 1], spurGain},
      exactly(cellHeights),
      smoothly(slopesAround(blocks, {...uniforms, rows: [0, BLOCK_CELLS]})),
      grain,
      smoothly(
        slopesAround(patchesOf(blocks), {...uniforms, rows: [0, PATCH_CELLS]}),
      ),
    ),
    {...view, left: view.left - left, top: view.top - top},
  );
  const heights = enlargeExactly(cellHeights, view);
  const landform = landformPicture(enlargedBlocks(ground, view), {
    ...uniforms,
    rows: [view.top - MARGIN_CELLS * cellsPerPx, BLOCK_CELLS * cellsPerPx],
  });
  return {
    uniforms: {
      place: heights.place,
      cmPerStep: heights.unit,
      cellsPlace: cells.place,
    },
    inputs: [
      exactly(heights.picture),
      smoothly(landform),
      smoothly(cells.picture),
    ],
  };
};

const landPicture = (
  ground: Ground,
  view: ReliefView,
  look: TerrainLook,
  contours: ReliefOptions['contours'],
) => {
  const ramp = rampOf(look);
  const isEnlarged = view.cellsPerPx < 1;
  const shading = shadingUniforms(ground, view, look);
  const source = (isEnlarged ? pastTheData : cellByCell)(ground, view, shading);
  // A palette tells centimetres apart, so it reads the heights as surveyed.
  const tinted =
    ramp.quantity === 'slope'
      ? slopePicture(ground)
      : look.palette && ground.packed;
  const values = tinted ? enlargeExactly(tinted, view) : undefined;
  const {sksl, uniforms} = landShader({
    ramp,
    isRampEditable: !!look.palette,
    isEnlarged,
    hasContours: !!contours,
  });
  return pass(
    sksl,
    {width: view.widthPx, height: view.heightPx},
    {
      ...shading,
      ...uniforms,
      ...source.uniforms,
      ...contours,
      ...(values && {valuesPlace: values.place, valueUnit: values.unit}),
    },
    ...source.inputs,
    ...(values ? [exactly(values.picture)] : []),
  );
};

/** The terrain map of some ground. */
export const reliefPicture = (
  ground: Ground,
  view: ReliefView,
  look: TerrainLook,
  options: ReliefOptions = {},
): ShadedPicture => {
  const {hasLand = true, hasWater = true, isSeaKnown = true} = options;
  const land = hasLand
    ? landPicture(ground, view, look, options.contours)
    : null;
  return land && !hasWater ? land : withWater(land, ground, view, isSeaKnown);
};

/** A square part of a map's picture, in shares of its width. */
export type MapPart = {
  picture: Picture;
  left: number;
  top: number;
  size: number;
};

/** Multiplies a map over a square of relief, so its ink stays as dark as printed. */
export const withMap = (relief: Picture, map: MapPart, sidePx: number) =>
  pass(
    UNDER_MAP_SKSL,
    {width: sidePx, height: sidePx},
    {mapPart: [map.left, map.top, map.size / sidePx]},
    exactly(relief),
    {...smoothly(map.picture), isUnitSquare: true},
  );
