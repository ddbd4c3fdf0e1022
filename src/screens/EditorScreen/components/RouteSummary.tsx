import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Switch, Text} from 'react-native-paper';

import {useHikingTime} from '@/hooks/useHikingTime';
import {useUnits} from '@/hooks/useUnits';
import {formatDistance, formatHeight} from '@/model/units/format';
import type {RouteFigures} from '@/screens/EditorScreen/hooks/useRouteFigures';
import {colors, spacing, TOUCH_TARGET} from '@/theme';

type Props = {
  figures: RouteFigures;
  followsTrails: boolean;
  onFollowsTrails: (value: boolean) => void;
};

/** The route's distance, time and climb, and the switch for its next legs. */
export const RouteSummary = (props: Props) => {
  const {figures, followsTrails, onFollowsTrails} = props;
  const {t} = useTranslation();
  const units = useUnits();
  const {profile, isStale, legKinds} = figures;
  const time = useHikingTime(profile);
  const distance = formatDistance(profile?.stats.distanceM ?? 0, units);

  const detail = () => {
    if (legKinds.has('pending')) return t('planning.searching');
    if (isStale) return t('planning.measuring');
    if (!profile) return ' ';
    if (!time) return t('planning.no_heights');
    return t('planning.climb', {
      ascent: formatHeight(profile.stats.ascentM, units),
      descent: formatHeight(profile.stats.descentM, units),
    });
  };

  return (
    <View style={styles.row}>
      <View
        accessible
        aria-live="polite"
        testID="route-figures"
        style={styles.figures}>
        <Text variant="titleSmall" numberOfLines={1}>
          {time ? t('planning.distance_time', {distance, time}) : distance}
        </Text>
        <Text variant="bodySmall" numberOfLines={1} style={styles.quiet}>
          {detail()}
        </Text>
      </View>
      <Pressable
        role="switch"
        aria-label={t('planning.follow_trails')}
        aria-checked={followsTrails}
        onPress={() => onFollowsTrails(!followsTrails)}
        style={({pressed}) => [styles.row, pressed && styles.pressed]}>
        <Text>{t('planning.follow_trails')}</Text>
        <View aria-hidden pointerEvents="none">
          <Switch value={followsTrails} />
        </View>
      </Pressable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
  },
  figures: {flex: 1},
  quiet: {color: colors.textSecondary},
  pressed: {backgroundColor: colors.pressed},
});
