import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {ReadyOffline} from '@/components/downloads/ReadyOffline';
import {IsPanelBeside} from '@/components/layout/MapDock';
import {useAppSelector} from '@/hooks/useStore';
import {useTripActions} from '@/hooks/useTrip';
import type {Guidance} from '@/model/trip/state';
import {BearingArrow} from '@/screens/MapScreen/components/trip/BearingArrow';
import {GuidanceDetails} from '@/screens/MapScreen/components/trip/GuidanceDetails';
import {GuidanceSummary} from '@/screens/MapScreen/components/trip/GuidanceSummary';
import {useForecast} from '@/screens/MapScreen/components/trip/useForecast';
import {spacing} from '@/theme';

/** The offline check makes way for the map once the walker has come this far. */
const START_M = 100;

export const GuidancePanel = ({guidance}: {guidance: Guidance}) => {
  const {t} = useTranslation();
  const {progress, remainingM, targetId} = guidance;
  const {endNavigation} = useTripActions();
  const forecast = useForecast(guidance);
  const isBeside = useContext(IsPanelBeside);
  const [choice, setExpanded] = useState<boolean>();
  // Beside the map, the details cover none of it.
  const isExpanded = choice ?? isBeside;
  const isOnline = useAppSelector(state => state.status.isOnline);
  const [firstM, setFirstM] = useState<number>();
  const [hasSetOff, setHasSetOff] = useState(false);
  if (firstM === undefined && progress) setFirstM(remainingM);
  if (!hasSetOff && Math.abs((firstM ?? remainingM) - remainingM) >= START_M) {
    setHasSetOff(true);
  }
  // A walker who has strayed needs the map, which the details half cover.
  const isAstray =
    progress?.phase === 'offTrack' || progress?.phase === 'wrongWay';
  const [wasAstray, setWasAstray] = useState(isAstray);
  if (isAstray !== wasAstray) {
    setWasAstray(isAstray);
    if (isAstray && !isBeside) setExpanded(false);
  }
  const checksOffline = isExpanded || (isOnline && !hasSetOff && !isAstray);
  const hasArrived = progress?.phase === 'arrived';
  return (
    <>
      <View style={styles.head}>
        <BearingArrow progress={progress} />
        <GuidanceSummary guidance={guidance} forecast={forecast} />
        {hasArrived ? (
          <Button
            variant="text"
            label={t('common.done')}
            onPress={() => endNavigation()}
          />
        ) : (
          <IconButton
            icon={isExpanded ? 'expand-more' : 'expand-less'}
            label={t(isExpanded ? 'guidance.collapse' : 'guidance.expand')}
            onPress={() => setExpanded(!isExpanded)}
          />
        )}
      </View>
      {isExpanded && !hasArrived && (
        <GuidanceDetails guidance={guidance} forecast={forecast} />
      )}
      {checksOffline &&
        !hasArrived &&
        guidance.goal === 'record' &&
        !guidance.isSimulated && (
          <ReadyOffline itemId={targetId} isQuietWhenReady />
        )}
    </>
  );
};

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.sm,
  },
});
