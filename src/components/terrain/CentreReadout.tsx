import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import type {TFunction} from 'i18next';

import {useHeightWork} from '@/hooks/useHeightWork';
import {useUnits} from '@/hooks/useUnits';
import type {Job} from '@/model/async/pacer';
import {readSpot, type SpotHeight} from '@/model/elevation/readSpot';
import {Mesh} from '@/model/elevation/types';
import type {LatLon} from '@/model/geo/types';
import {formatHeight} from '@/model/units/format';
import {elevation} from '@/runtime/elevation';
import {colors, radii, spacing} from '@/theme';

/** Coarser meshes are not good to a tenth of a metre. */
const TENTHS_WITHIN_M = 5;

const detailsOf = ({mesh, spacingM, slopeDeg}: SpotHeight, t: TFunction) => {
  if (mesh === Mesh.unknown) return t('common.elevation_offline');
  if (mesh === Mesh.sea) return t('terrain.readout.sea');
  const source =
    mesh === Mesh.generated
      ? t('terrain.meshes.generated')
      : t('terrain.readout.mesh', {metres: Math.round(spacingM)});
  if (slopeDeg === undefined) return source;
  const slope = t('terrain.readout.slope', {degrees: Math.round(slopeDeg)});
  return `${slope} · ${source}`;
};

type Props = {place: LatLon; isHeightOnly?: boolean};

/** The height, slope and mesh under the centre cross. */
export const CentreReadout = ({place: {lat, lon}, isHeightOnly}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const {value, isStale} = useHeightWork(
    useCallback((job: Job) => readSpot(elevation, {lat, lon}, job), [lat, lon]),
  );
  if (!value || (isHeightOnly && value.mesh === Mesh.unknown)) return null;
  const decimals =
    value.mesh > Mesh.sea && value.spacingM <= TENTHS_WITHIN_M ? 1 : 0;
  return (
    <View accessible testID="centre-readout" style={styles.pill}>
      <Text
        style={[styles.text, isStale && styles.stale]}
        maxFontSizeMultiplier={1.4}>
        {value.mesh !== Mesh.unknown && (
          <Text variant="titleSmall" style={isStale && styles.stale}>
            {formatHeight(value.eleM, units, decimals)}
            {!isHeightOnly && '  '}
          </Text>
        )}
        {!isHeightOnly && detailsOf(value, t)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.veil,
    pointerEvents: 'none',
  },
  text: {color: colors.textSecondary, fontVariant: ['tabular-nums']},
  stale: {color: colors.outline},
});
