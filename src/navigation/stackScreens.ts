import type {ComponentType} from 'react';

import {TabNavigator} from '@/navigation/TabNavigator';
import type {StackParams} from '@/navigation/types';
import {ChooseTargetScreen} from '@/screens/ChooseTargetScreen/ChooseTargetScreen';
import {CreditsScreen} from '@/screens/CreditsScreen/CreditsScreen';
import {EditorScreen} from '@/screens/EditorScreen/EditorScreen';
import {NewDownloadScreen} from '@/screens/NewDownloadScreen/NewDownloadScreen';
import {PaletteEditorScreen} from '@/screens/PaletteEditorScreen/PaletteEditorScreen';
import {PanoramaScreen} from '@/screens/PanoramaScreen/PanoramaScreen';
import {PlaybackScreen} from '@/screens/PlaybackScreen/PlaybackScreen';
import {PointDetailScreen} from '@/screens/PointDetailScreen/PointDetailScreen';
import {PrintScreen} from '@/screens/PrintScreen/PrintScreen';
import {ProfileScreen} from '@/screens/ProfileScreen/ProfileScreen';
import {ShapeDetailScreen} from '@/screens/ShapeDetailScreen/ShapeDetailScreen';
import {SightScreen} from '@/screens/SightScreen/SightScreen';
import {SimulationScreen} from '@/screens/SimulationScreen/SimulationScreen';
import {TrackDetailScreen} from '@/screens/TrackDetailScreen/TrackDetailScreen';
import {View3dScreen} from '@/screens/View3dScreen/View3dScreen';

type PropsOf<Params> = [Params] extends [undefined]
  ? object
  : NonNullable<Params>;

export const STACK_SCREENS: {
  [Name in keyof StackParams]: ComponentType<PropsOf<StackParams[Name]>>;
} = {
  TABS: TabNavigator,
  NEW_DOWNLOAD: NewDownloadScreen,
  PALETTE_EDITOR: PaletteEditorScreen,
  CHOOSE_TARGET: ChooseTargetScreen,
  TRACK_DETAIL: TrackDetailScreen,
  POINT_DETAIL: PointDetailScreen,
  SHAPE_DETAIL: ShapeDetailScreen,
  EDITOR: EditorScreen,
  PLAYBACK: PlaybackScreen,
  PROFILE: ProfileScreen,
  SIGHT: SightScreen,
  PANORAMA: PanoramaScreen,
  VIEW_3D: View3dScreen,
  SIMULATION: SimulationScreen,
  PRINT: PrintScreen,
  CREDITS: CreditsScreen,
};
