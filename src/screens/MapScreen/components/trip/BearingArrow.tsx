import {StyleSheet, View} from 'react-native';

import {Icon} from '@/components/icons/Icon';
import {useAppSelector} from '@/hooks/useStore';
import type {Progress} from '@/model/guidance/types';
import {isAstray} from '@/model/trip/state';
import {colors, radii} from '@/theme';

const SIZE = 44;

/** Points the way on the ground, or on the map where there is no compass. */
export const BearingArrow = ({progress}: {progress: Progress | null}) => {
  const upDeg = useAppSelector(
    ({position, map}) =>
      (position.simulation ? null : position.headingDeg) ??
      map.camera?.bearing ??
      0,
  );
  const phase = progress?.phase;
  const points = progress && phase !== 'arrived';
  const turnDeg = points ? Math.round(progress.bearingDeg - upDeg) : 0;
  return (
    <View
      testID="bearing-arrow"
      style={[
        styles.disc,
        isAstray(progress) && styles.astray,
        {transform: [{rotate: `${turnDeg}deg`}]},
      ]}>
      <Icon
        name={points ? 'navigation' : progress ? 'flag' : 'gps-not-fixed'}
        size={28}
        color={colors.surface}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  astray: {backgroundColor: colors.error},
});
