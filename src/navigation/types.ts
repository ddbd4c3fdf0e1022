import type {NavigatorScreenParams} from '@react-navigation/native';

import type {Bounds, LatLon} from '@/model/geo/types';

export type TabParams = {
  /** `frame` moves the map to show a box. */
  MAP: {frame?: Bounds} | undefined;
  DATA: undefined;
  DOWNLOADS: undefined;
  SETTINGS: undefined;
};

/** A screen takes its route's params as its props. */
export type StackParams = {
  TABS: NavigatorScreenParams<TabParams> | undefined;
  NEW_DOWNLOAD: {alongItemId?: string} | undefined;
  PALETTE_EDITOR: {paletteId?: string} | undefined;
  CHOOSE_TARGET: undefined;
  /** Shows routes too. */
  TRACK_DETAIL: {id: string};
  POINT_DETAIL: {id: string};
  SHAPE_DETAIL: {id: string};
  /** Edits an item, or draws a new one. */
  EDITOR: {id?: string} | undefined;
  PLAYBACK: {id: string};
  PROFILE: undefined;
  SIGHT: undefined;
  PANORAMA: {from?: LatLon} | undefined;
  VIEW_3D: undefined;
  SIMULATION: undefined;
  PRINT: undefined;
  CREDITS: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
