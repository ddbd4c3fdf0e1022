import {useContext, type ComponentProps, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {TerrainLockedNotice} from '@/components/account/TerrainLockedNotice';
import {OfflineNotices} from '@/components/downloads/OfflineNotices';
import {IsPanelBeside, useIsWide} from '@/components/layout/MapDock';
import {useAppSelector} from '@/hooks/useStore';
import {TripBanners} from '@/screens/MapScreen/components/trip/TripBanners';
import {TripChips} from '@/screens/MapScreen/components/trip/TripChips';
import {selectIsOnTrip} from '@/store/entitlementSlice';
import {spacing, TOUCH_TARGET} from '@/theme';

/**
 * Banners and badges over the map's top, after `children`. On a trip they never
 * reach its centre, where the walker is: they keep to the upper half, or in
 * landscape to the left half or the side panel.
 */
export const MapNotices = ({
  children,
  ...offline
}: PropsWithChildren<ComponentProps<typeof OfflineNotices>>) => {
  const isPanelBeside = useContext(IsPanelBeside);
  const keepsLeft = useIsWide() && !isPanelBeside;
  const isOnTrip = useAppSelector(selectIsOnTrip);
  const half = keepsLeft ? styles.leftHalf : styles.upperHalf;
  return (
    <View style={[styles.room, isOnTrip && half]}>
      <View style={[styles.stack, isOnTrip && styles.clipped]}>
        {children}
        {!isPanelBeside && <TripBanners />}
        <View style={[styles.stack, isOnTrip && styles.whatFits]}>
          <TripChips />
          <TerrainLockedNotice />
          <OfflineNotices {...offline} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  room: {
    flex: 1,
    padding: spacing.sm,
    paddingRight: TOUCH_TARGET + 2 * spacing.sm,
    pointerEvents: 'box-none',
  },
  upperHalf: {maxHeight: '50%', paddingBottom: spacing.md},
  leftHalf: {width: '50%', paddingRight: spacing.lg},
  stack: {maxWidth: 420, gap: spacing.xs, pointerEvents: 'box-none'},
  // What does not fit wraps to a column out of sight, and is not cut in half.
  whatFits: {
    flexShrink: 1,
    flexWrap: 'wrap',
    alignContent: 'stretch',
    columnGap: 420,
  },
  clipped: {flexShrink: 1, overflow: 'hidden'},
});
