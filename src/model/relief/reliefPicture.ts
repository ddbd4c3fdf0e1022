import type {Picture, ShadedPicture, ShaderInput} from '@/model/pictures/types';
import {colourShader} from '@/model/relief/colourShader';
import {
  FINE_INSET_CELLS,
  OPEN_WATER,
  shadePicture,
  slopePicture,
} from '@/model/relief/finePasses';
import type {Ground} from '@/model/relief/ground';
import {rampOf} from '@/model/relief/ramps';
import {recipeOf} from '@/model/relief/recipes';
import type {TerrainLook} from '@/model/relief/types';

/** The part of the ground to draw, in its cells; it keeps out of the margin. */
export type ReliefView = {
  left: number;
  top: number;
  cellsPerPx: number;
  widthPx: number;
  heightPx: number;
};

/** A square part of a map's picture, in shares of its width. */
export type MapPart = {
  picture: Picture;
  left: number;
  top: number;
  size: number;
};

export type ReliefOptions = {
  map?: MapPart;
  /** False spares the work of shading. */
  hasLand?: boolean;
  /** False where cells with no height may be ground that is not stored. */
  isSeaKnown?: boolean;
};

/** A sharp cubic would show the cells once they are many pixels wide. */
const softnessAt = ({cellsPerPx}: ReliefView) =>
  Math.min(0.6, Math.max(0, -Math.log2(cellsPerPx) - 1) / 4);

/** The terrain map of some ground, with a map multiplied over it if given. */
export const reliefPicture = (
  ground: Ground,
  view: ReliefView,
  look: TerrainLook,
  {map, hasLand = true, isSeaKnown = true}: ReliefOptions = {},
): ShadedPicture => {
  const ramp = rampOf(look);
  const recipe = recipeOf(look);
  const isSlope = ramp.quantity === 'slope';
  const isEnlarged = view.cellsPerPx < 1;
  const {sksl, uniforms} = colourShader({
    ramp,
    isRampEditable: !!look.palette,
    isColourless: recipe.broadWarmth === 0,
    isSeaKnown,
    isEnlarged,
    hasMap: !!map,
  });
  const inputs: ShaderInput[] = [
    {
      picture: hasLand ? shadePicture(ground, recipe) : OPEN_WATER,
      filter: isEnlarged ? 'linear' : 'nearest',
    },
    {
      picture: isSlope && hasLand ? slopePicture(ground) : ground.packed,
      filter: 'nearest',
    },
  ];
  if (map)
    inputs.push({picture: map.picture, filter: 'linear', isUnitSquare: true});

  return {
    kind: 'shaded',
    width: view.widthPx,
    height: view.heightPx,
    sksl,
    uniforms: {
      ...uniforms,
      view: [
        view.left - FINE_INSET_CELLS,
        view.top - FINE_INSET_CELLS,
        view.cellsPerPx,
      ],
      valuesInset: isSlope ? 0 : FINE_INSET_CELLS,
      softness: softnessAt(view),
      ...(map && {mapPart: [map.left, map.top, map.size / view.widthPx]}),
    },
    inputs,
  };
};
