import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';

import {formatDistance} from '@/model/units/format';
import {WATCH_ZOOMS, type WatchMap, type WatchTile} from '@/model/watch/types';
import {colors} from '@/theme';
import {MapPicture} from '@watch/components/MapPicture';
import {RoundButton} from '@watch/components/RoundButton';
import type {PageProps} from '@watch/components/types';
import {Words} from '@watch/components/Words';

type Props = PageProps & {
  map?: WatchMap;
  tiles: WatchTile[];
  zoom: number;
  onZoom: (zoom: number) => void;
};

export const MapPage = (props: Props) => {
  const {t} = useTranslation();
  const {status, map, warning, zoom, onZoom} = props;
  const {recording, remainingM, units} = status;
  const figure =
    remainingM === null
      ? recording && formatDistance(recording.distanceM, units)
      : t('watch.remaining', {distance: formatDistance(remainingM, units)});
  return (
    <>
      {map && (
        <MapPicture map={map} tiles={props.tiles} isStale={props.isStale} />
      )}
      <View style={styles.top}>
        {!!figure && <Words band="dark">{figure}</Words>}
        {!!warning && (
          <Words size="small" band="warning">
            {warning}
          </Words>
        )}
      </View>
      <View style={styles.sides}>
        <RoundButton
          isSlight
          icon="remove"
          label={t('watch.zoom_out')}
          disabled={zoom <= WATCH_ZOOMS.min}
          onPress={() => onZoom(zoom - 1)}
        />
        <RoundButton
          isSlight
          icon="add"
          label={t('watch.zoom_in')}
          disabled={zoom >= WATCH_ZOOMS.max}
          onPress={() => onZoom(zoom + 1)}
        />
      </View>
      <View style={styles.bottom}>
        {!!map?.credit && (
          <Text numberOfLines={2} style={styles.credit}>
            {map.credit}
          </Text>
        )}
        <RoundButton
          isSlight
          icon={recording?.state === 'paused' ? 'pause' : 'directions-walk'}
          fill={recording?.state === 'recording' ? colors.error : undefined}
          label={t('watch.show_recording')}
          onPress={props.onTurn}
        />
      </View>
    </>
  );
};

const EDGE = {
  position: 'absolute',
  left: '14%',
  right: '14%',
  alignItems: 'center',
} as const;

const styles = StyleSheet.create({
  top: {...EDGE, top: '11%', gap: 2},
  sides: {flexDirection: 'row', justifyContent: 'space-between'},
  bottom: {...EDGE, bottom: -4},
  credit: {
    marginBottom: -6,
    fontSize: 8,
    textAlign: 'center',
    color: colors.text,
    backgroundColor: colors.veil,
  },
});
