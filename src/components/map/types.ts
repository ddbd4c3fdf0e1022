import type {ReactNode, Ref} from 'react';

import type {Geometry} from 'geojson';

import {wrapDegrees} from '@/model/geo/sphere';
import type {Bounds, LatLon} from '@/model/geo/types';
import type {Size} from '@/model/scene/camera';
import type {Camera, Scene, Viewport} from '@/model/scene/types';

export type MapHandle = {
  /** Ignores coordinates that are not finite. */
  moveTo(camera: Partial<Camera>, durationMs?: number): void;
  frame(bounds: Bounds, padding?: number): void;
};

export type MapPress = LatLon & {
  /** Of the features within a finger's width, topmost first. */
  features: {
    layerId: string;
    /** The vector tile's layer that holds it. */
    sourceLayer?: string;
    properties: Record<string, unknown>;
    /** Where it stands, if it is a point. */
    place?: LatLon;
  }[];
};

export const pointOf = (geometry: Geometry): LatLon | undefined =>
  geometry.type === 'Point'
    ? {lat: geometry.coordinates[1], lon: wrapDegrees(geometry.coordinates[0])}
    : undefined;

export type AppMapProps = {
  ref?: Ref<MapHandle>;
  /** A box to frame, or changes to the camera that the main map was left at. */
  start?: {bounds: Bounds} | Partial<Camera>;
  /** Drawn over the layers and the user's data, under the position. Memoise it. */
  scene?: Scene;
  /** Left out of the user's data, for a screen that draws it itself. */
  hiddenItemId?: string;
  is3d?: boolean;
  /** Stretches heights in 3D. */
  exaggeration?: number;
  /** Sets a palette or slope classes aside, for a scene whose colours they would mimic. */
  hasPlainGround?: boolean;
  /** Covers the map, but not its scale and credits. */
  cover?: ReactNode;
  hasCentreCross?: boolean;
  /** The layers whose features a press reports. */
  pressableLayerIds?: string[];
  onPress?: (press: MapPress) => void;
  onLongPress?: (place: LatLon) => void;
  /** In a browser, where the first touch of the two may have come as a press. */
  onDoubleTouch?: () => void;
  /** Once the map has loaded, and after each move. */
  onSettle?: (viewport: Viewport) => void;
  /** Throughout each move. */
  onMove?: (camera: Camera) => void;
  /** When the user starts to drag the map. */
  onPan?: () => void;
  /** Laid over the map; touches between them reach it. */
  children?: ReactNode;
};

export type CameraHandle = Pick<MapHandle, 'moveTo'>;

/** What the phone's and the browser's engines both offer. */
export type MapViewProps = Pick<
  AppMapProps,
  'pressableLayerIds' | 'onPress' | 'onLongPress' | 'onDoubleTouch' | 'onPan'
> & {
  ref: Ref<CameraHandle>;
  scene: Scene;
  /** Read once. */
  initialCamera: Camera;
  size: Size;
  /** False behind another screen and in the background. */
  isShown: boolean;
  onMove: (camera: Camera) => void;
  onRest: (camera: Camera) => void;
};

/** Half the width of the square in which a press finds features. */
export const PRESS_REACH = 16;
