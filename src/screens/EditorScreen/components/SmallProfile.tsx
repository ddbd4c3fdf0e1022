import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';

import {useUnits} from '@/hooks/useUnits';
import type {LineProfile} from '@/model/recording/lineProfile';
import {formatHeight} from '@/model/units/format';
import {colors, spacing, TOUCH_TARGET} from '@/theme';

const WIDTH = 300;
/** Level ground must look level. */
const LEAST_SPAN_M = 50;

/** A line's ups and downs in one row's height, with its top and bottom. */
export const SmallProfile = ({profile}: {profile: LineProfile}) => {
  const {t} = useTranslation();
  const units = useUnits();
  const {low, high, outline} = useMemo(() => {
    const {samples, stats} = profile;
    const heights = samples.map(({eleM}) => eleM);
    const [low, high] = [Math.min(...heights), Math.max(...heights)];
    const spanM = Math.max(high - low, LEAST_SPAN_M);
    const corners = samples.map(({alongM, eleM}) => {
      const x = (WIDTH * alongM) / (stats.distanceM || 1);
      const y = (TOUCH_TARGET - 4) * (1 - (eleM - low) / spanM);
      return `L${x.toFixed(1)} ${y.toFixed(1)}`;
    });
    const foot = TOUCH_TARGET;
    return {low, high, outline: `M0 ${foot}${corners.join('')}V${foot}Z`};
  }, [profile]);

  return (
    <View role="img" aria-label={t('planning.profile')} style={styles.row}>
      <View style={styles.chart}>
        <Svg
          width="100%"
          height={TOUCH_TARGET}
          viewBox={`0 0 ${WIDTH} ${TOUCH_TARGET}`}
          preserveAspectRatio="none">
          <Path d={outline} fill={colors.primary} fillOpacity={0.35} />
        </Svg>
      </View>
      <View style={styles.scale}>
        {[high, low].map((metres, at) => (
          <Text
            key={at}
            variant="bodySmall"
            maxFontSizeMultiplier={1.2}
            style={styles.quiet}>
            {formatHeight(metres, units)}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', height: TOUCH_TARGET, gap: spacing.xs},
  chart: {flex: 1},
  scale: {justifyContent: 'space-between', alignItems: 'flex-end'},
  quiet: {color: colors.textSecondary},
});
