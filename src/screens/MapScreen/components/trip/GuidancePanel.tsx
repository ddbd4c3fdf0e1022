import {useContext, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {ReadyOffline} from '@/components/downloads/ReadyOffline';
import {IsPanelBeside} from '@/components/layout/MapDock';
import {useTripActions} from '@/hooks/useTrip';
import {isAstray, isNavigating, type Guidance} from '@/model/trip/state';
import {BearingArrow} from '@/screens/MapScreen/components/trip/BearingArrow';
import {GuidanceDetails} from '@/screens/MapScreen/components/trip/GuidanceDetails';
import {GuidanceSummary} from '@/screens/MapScreen/components/trip/GuidanceSummary';
import {useForecast} from '@/screens/MapScreen/components/trip/useForecast';
import {WayChoice} from '@/screens/MapScreen/components/trip/WayChoice';
import {colors, spacing} from '@/theme';

type Props = {
  guidance: Guidance;
  banners: ReactNode;
  /** Shown only with the details. */
  figures: ReactNode;
};

/** Folded, it leaves the map two thirds of a small screen. */
export const GuidancePanel = ({guidance, banners, figures}: Props) => {
  const {t} = useTranslation();
  const {progress, targetId, goal, isLine, isByTrail, isSimulated} = guidance;
  const {endNavigation, reverse} = useTripActions();
  const forecast = useForecast(guidance);
  const isBeside = useContext(IsPanelBeside);
  const [choice, setExpanded] = useState<boolean>();
  // Beside the map, the details cover none of it.
  const isExpanded = choice ?? isBeside;
  // A walker who has strayed needs the map, which the details half cover.
  const hasStrayed = isAstray(progress);
  const [hadStrayed, setHadStrayed] = useState(hasStrayed);
  if (hasStrayed !== hadStrayed) {
    setHadStrayed(hasStrayed);
    if (hasStrayed && !isBeside) setExpanded(false);
  }
  const isUnderWay = isNavigating(guidance);
  return (
    <>
      <View style={[styles.head, hasStrayed && styles.astray]}>
        <BearingArrow progress={progress} />
        <GuidanceSummary guidance={guidance} forecast={forecast} />
        {progress && isUnderWay && (!isLine || (isByTrail && isExpanded)) && (
          <WayChoice isByTrail={isByTrail} />
        )}
        {progress?.phase === 'wrongWay' && !isExpanded && (
          <IconButton
            icon="swap-vert"
            label={t('guidance.reverse')}
            onPress={() => reverse()}
          />
        )}
        {isUnderWay ? (
          <IconButton
            icon={isExpanded ? 'expand-more' : 'expand-less'}
            label={t(isExpanded ? 'guidance.collapse' : 'guidance.expand')}
            onPress={() => setExpanded(!isExpanded)}
          />
        ) : (
          <Button
            variant="text"
            label={t('common.done')}
            onPress={() => endNavigation()}
          />
        )}
      </View>
      {banners}
      {isExpanded && isUnderWay && (
        <>
          <GuidanceDetails guidance={guidance} forecast={forecast} />
          {goal === 'record' && !isSimulated && (
            <ReadyOffline itemId={targetId} isQuietWhenReady />
          )}
        </>
      )}
      {isExpanded && figures}
    </>
  );
};

const styles = StyleSheet.create({
  // It reaches over the panel's padding, so that its tint fills the panel.
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  astray: {backgroundColor: colors.errorFill},
});
