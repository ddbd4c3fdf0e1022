import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MapButton} from '@/components/buttons/MapButton';
import {LayerSheet} from '@/components/layers/LayerSheet';
import {MapDock, useIsWide} from '@/components/layout/MapDock';
import {AppMap} from '@/components/map/AppMap';
import {MapCorner} from '@/components/map/overlays/MapCorner';
import {NorthButton} from '@/components/map/overlays/NorthButton';
import type {MapHandle} from '@/components/map/types';
import {Loading} from '@/components/messages/Loading';
import {MapSearch, SEARCH_ROOM} from '@/components/search/MapSearch';
import {CentreReadout} from '@/components/terrain/CentreReadout';
import {ContourToggle} from '@/components/terrain/ContourToggle';
import {TerrainLegend} from '@/components/terrain/TerrainLegend';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import type {Bounds} from '@/model/geo/types';
import {FollowButton} from '@/screens/MapScreen/components/FollowButton';
import {MapNotices} from '@/screens/MapScreen/components/MapNotices';
import {SpotCard} from '@/screens/MapScreen/components/search/SpotCard';
import {Toolbar} from '@/screens/MapScreen/components/Toolbar';
import {TripPanel} from '@/screens/MapScreen/components/trip/TripPanel';
import {WhereAmISheet} from '@/screens/MapScreen/components/whereAmI/WhereAmISheet';
import {useCameraRequests} from '@/screens/MapScreen/hooks/useCameraRequests';
import {useChosenSpot} from '@/screens/MapScreen/hooks/useChosenSpot';
import {useItemPresses} from '@/screens/MapScreen/hooks/useItemPresses';
import {useWhereAmI} from '@/screens/MapScreen/hooks/useWhereAmI';
import {changeMap} from '@/store/mapSlice';
import {colors, spacing, TOUCH_TARGET} from '@/theme';

export const MapScreen = ({frame}: {frame?: Bounds}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {top, left, right} = useSafeAreaInsets();
  const {camera, showsGrid} = useAppSelector(state => state.map);
  const isOnPosition = useAppSelector(
    state => state.map.isFollowing && state.position.fix !== null,
  );
  const isGuiding = useAppSelector(state => !!state.guidance.current);
  const isRecording = useAppSelector(state => !!state.recording.current);
  const isOnTrip = isGuiding || isRecording;
  const [map, setMap] = useState<MapHandle | null>(null);
  const [showsLayers, setShowsLayers] = useState(false);
  const [areButtonsWrapped, setButtonsWrapped] = useState(false);
  const isWide = useIsWide();
  const chosen = useChosenSpot(map);
  const presses = useItemPresses(chosen.showTapped);
  const whereAmI = useWhereAmI(presses);
  useCameraRequests(map, frame);

  return (
    <View style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <View style={[styles.statusBar, {height: top}]} />
      <MapDock keepsPanelBelow={!isGuiding}>
        {camera ? (
          <AppMap
            ref={setMap}
            hasCentreCross={!isOnPosition}
            scene={chosen.scene}
            {...presses}
            {...whereAmI.presses}
            onPan={() => dispatch(changeMap({isFollowing: false}))}
            onSettle={viewport => {
              const {lat, lon, zoom, bearing} = viewport;
              chosen.noteViewport(viewport);
              dispatch(
                changeMap({camera: {lat, lon, zoom, bearing, pitch: 0}}),
              );
            }}>
            <MapNotices camera={camera} onGoTo={to => map?.moveTo(to)}>
              <View style={isOnTrip ? styles.besideSearch : styles.underSearch}>
                <CentreReadout
                  place={camera}
                  isHeightOnly={isOnTrip && areButtonsWrapped}
                />
              </View>
            </MapNotices>
            <View
              style={[
                styles.legend,
                isWide && !isGuiding ? styles.byButtons : styles.byScale,
              ]}>
              <TerrainLegend />
            </View>
            <MapCorner onWrap={setButtonsWrapped}>
              <MapButton
                icon="layers"
                label={t('map.layers')}
                onPress={() => setShowsLayers(true)}
              />
              <FollowButton map={map} />
              <ContourToggle />
              <MapButton
                icon="grid-on"
                label={t('map.grid')}
                isOn={showsGrid}
                onPress={() => dispatch(changeMap({showsGrid: !showsGrid}))}
              />
              <NorthButton
                bearing={camera.bearing}
                onPress={() => {
                  dispatch(changeMap({turnsWithHeading: false}));
                  map?.moveTo({bearing: 0}, 300);
                }}
              />
            </MapCorner>
            {chosen.spot && (
              <SpotCard spot={chosen.spot} onChange={chosen.setSpot} />
            )}
            <MapSearch
              near={camera}
              isFolded={isOnTrip}
              onPick={chosen.showFound}
            />
          </AppMap>
        ) : (
          <Loading />
        )}
        <TripPanel />
      </MapDock>
      <Toolbar onWhereAmI={whereAmI.open} />
      <WhereAmISheet {...whereAmI.sheet} />
      <LayerSheet isOpen={showsLayers} onClose={() => setShowsLayers(false)} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.surface},
  statusBar: {backgroundColor: colors.primaryDark},
  underSearch: {marginTop: SEARCH_ROOM, pointerEvents: 'none'},
  besideSearch: {
    marginLeft: SEARCH_ROOM,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  legend: {
    position: 'absolute',
    bottom: spacing.xl,
    pointerEvents: 'box-none',
  },
  byScale: {left: spacing.xs},
  // A short map has no room for a legend under the notices.
  byButtons: {right: TOUCH_TARGET + 2 * spacing.sm},
});
