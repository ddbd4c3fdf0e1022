import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {isSameDay} from 'date-fns/isSameDay';
import type {TFunction} from 'i18next';

import {UNKNOWN_FIGURE} from '@/components/trip/FigureRow';
import {useUnits} from '@/hooks/useUnits';
import {isAstray, isNavigating, type Guidance} from '@/model/trip/state';
import {formatDistance, type Units} from '@/model/units/format';
import type {Forecast} from '@/screens/MapScreen/components/trip/useForecast';
import {colors, spacing} from '@/theme';
import {describeClock} from '@/translations/describeClock';
import {describeBearing} from '@/translations/describeGuidance';

type Props = {guidance: Guidance; forecast: Forecast};

/** Where to go now. */
const directionsOf = (
  {progress, name}: Guidance,
  units: Units,
  t: TFunction,
) => {
  if (!progress || progress.phase === 'arrived') return name;
  const {phase, offM, bearingDeg, next} = progress;
  const direction = describeBearing(bearingDeg);
  if (phase === 'inGap') return t('guidance.in_gap', {direction});
  if (phase === 'approaching' || phase === 'offTrack') {
    const distance = formatDistance(offM, units);
    return t('guidance.way_back', {distance, direction});
  }
  const degrees = Math.round(bearingDeg) % 360;
  const distance = next && formatDistance(next.distanceM, units);
  return [
    t('guidance.bearing', {degrees, direction}),
    next ? t('guidance.next', {name: next.name, distance}) : name,
  ].join(' · ');
};

const arrivalOf = ({guidance, forecast}: Props, t: TFunction) => {
  const {isLate, arrival, now} = forecast;
  const time = describeClock(arrival, now);
  if (isLate && isSameDay(arrival, now))
    return t('guidance.arrive_late', {time});
  const isLevel = guidance.ascentLeftM === null;
  return t(isLevel ? 'guidance.arrive_level' : 'guidance.arrive', {time});
};

export const GuidanceSummary = (props: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const {guidance, forecast} = props;
  const {progress, isLine, remainingM} = guidance;
  const isUnderWay = isNavigating(guidance);
  const hasStrayed = isAstray(progress);
  const left =
    progress || isLine
      ? t('guidance.left', {distance: formatDistance(remainingM, units)})
      : UNKNOWN_FIGURE;
  return (
    <View accessible style={styles.summary}>
      <View style={styles.line}>
        {hasStrayed && (
          <Text role="alert" variant="titleMedium" style={styles.alarming}>
            {t(
              progress?.phase === 'offTrack'
                ? 'guidance.phase.offTrack'
                : 'guidance.phase.wrongWay',
            )}
          </Text>
        )}
        <Text
          variant={hasStrayed ? 'bodySmall' : 'titleMedium'}
          testID="distance-left">
          {isUnderWay ? left : t('guidance.phase.arrived')}
        </Text>
        {isUnderWay && progress && !hasStrayed && (
          <Text
            variant="bodySmall"
            style={forecast.isLate ? styles.alarming : styles.quiet}>
            {arrivalOf(props, t)}
          </Text>
        )}
      </View>
      <Text
        numberOfLines={progress?.phase === 'onCourse' ? 1 : 2}
        style={!hasStrayed && styles.quiet}>
        {directionsOf(guidance, units, t)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {flex: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  quiet: {color: colors.textSecondary},
  alarming: {color: colors.error},
});
