import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {UNKNOWN_FIGURE} from '@/components/trip/FigureRow';
import {useUnits} from '@/hooks/useUnits';
import type {Guidance} from '@/model/trip/state';
import {formatDistance} from '@/model/units/format';
import {
  formatClock,
  type Forecast,
} from '@/screens/MapScreen/components/trip/useForecast';
import {colors, spacing} from '@/theme';
import {describeBearing} from '@/translations/describeGuidance';

type Props = {guidance: Guidance; forecast: Forecast};

export const GuidanceSummary = ({guidance, forecast}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const {isLate, arrival} = forecast;
  const {progress, name, isLine, remainingM} = guidance;
  const isUnderWay = progress && progress.phase !== 'arrived';
  const arrives =
    guidance.ascentLeftM === null ? 'guidance.arrive_level' : 'guidance.arrive';
  const headline =
    progress?.phase === 'arrived'
      ? t('guidance.phase.arrived')
      : progress || isLine
        ? t('guidance.left', {distance: formatDistance(remainingM, units)})
        : UNKNOWN_FIGURE;
  const bearing =
    isUnderWay &&
    t('guidance.bearing', {
      degrees: Math.round(progress.bearingDeg) % 360,
      direction: describeBearing(progress.bearingDeg),
    });
  const next =
    isUnderWay && progress.next
      ? t('guidance.next', {
          name: progress.next.name,
          distance: formatDistance(progress.next.distanceM, units),
        })
      : name;
  return (
    <View accessible style={styles.summary}>
      <View style={styles.line}>
        <Text variant="titleMedium" testID="distance-left">
          {headline}
        </Text>
        {isUnderWay && (
          <Text variant="bodySmall" style={isLate ? styles.late : styles.quiet}>
            {t(isLate ? 'guidance.arrive_late' : arrives, {
              time: formatClock(arrival),
            })}
          </Text>
        )}
      </View>
      <Text numberOfLines={1} style={styles.quiet}>
        {[bearing, next].filter(Boolean).join(' · ')}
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
  late: {color: colors.error},
});
