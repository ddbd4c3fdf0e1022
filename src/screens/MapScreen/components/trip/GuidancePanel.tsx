import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {lightFormat} from 'date-fns/lightFormat';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {IconButton} from '@/components/buttons/IconButton';
import {ReadyOffline} from '@/components/downloads/ReadyOffline';
import {SwitchRow} from '@/components/inputs/SwitchRow';
import {Figure} from '@/components/layout/Figure';
import {Banner} from '@/components/messages/Banner';
import {FigureRow, UNKNOWN_FIGURE} from '@/components/trip/FigureRow';
import {ProfileChart} from '@/components/trip/ProfileChart';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {useUnits} from '@/hooks/useUnits';
import {sampleAt} from '@/model/recording/lineProfile';
import {formatDistance, formatHeight} from '@/model/units/format';
import {guidance as guide} from '@/runtime/guidance';
import {showError} from '@/runtime/notices';
import {BearingArrow} from '@/screens/MapScreen/components/trip/BearingArrow';
import {useForecast} from '@/screens/MapScreen/components/trip/useForecast';
import type {Guidance} from '@/store/guidanceSlice';
import {changeSettings} from '@/store/settingsSlice';
import {colors, spacing} from '@/theme';
import {describeBearing} from '@/translations/describeGuidance';

/** The offline check makes way for the map once the walker has come this far. */
const START_M = 100;
const CHART_HEIGHT = 96;

const clock = (time: number) => lightFormat(time, 'HH:mm');
const end = () => guide.stop().catch(showError);

type Props = {guidance: Guidance};

const Forecast = ({guidance}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const {now, arrival, sunset} = useForecast(guidance);
  const days = differenceInCalendarDays(arrival, now);
  const {ascentLeftM} = guidance;
  return (
    <FigureRow>
      <Figure
        label={t('guidance.ascent_left')}
        value={
          ascentLeftM === null
            ? UNKNOWN_FIGURE
            : formatHeight(ascentLeftM, units)
        }
      />
      <Figure
        label={t('guidance.arrival')}
        value={
          days > 0
            ? t('guidance.arrival_days', {time: clock(arrival), days})
            : clock(arrival)
        }
      />
      <Figure
        label={t('guidance.sunset')}
        value={sunset ? clock(sunset) : UNKNOWN_FIGURE}
      />
    </FigureRow>
  );
};

const Details = ({guidance}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isAwake = useAppSelector(state => state.settings.keepsScreenAwake);
  const profile = useAppSelector(guide.profile);
  const alongM = guidance.progress?.alongM ?? 0;
  return (
    <>
      <Forecast guidance={guidance} />
      {profile?.heights === 'missing' && (
        <Banner tone="info" message={t('common.elevation_offline')} />
      )}
      {profile && profile.heights !== 'missing' && (
        <ProfileChart
          label={t('guidance.profile')}
          samples={profile.samples}
          plotted="eleM"
          against="alongM"
          height={CHART_HEIGHT}
          cursor={sampleAt(profile.samples, 'alongM', alongM)}
        />
      )}
      <ButtonRow>
        {guidance.isLine && !guidance.isSimulated && (
          <Button
            variant="outlined"
            label={t('guidance.reverse')}
            onPress={() => guide.reverse().catch(showError)}
          />
        )}
        <Button
          grows
          variant="outlined"
          label={t('guidance.end')}
          onPress={end}
        />
      </ButtonRow>
      <SwitchRow
        isFlush
        title={t('guidance.keep_awake')}
        value={isAwake}
        onChange={keepsScreenAwake =>
          dispatch(changeSettings({keepsScreenAwake}))
        }
      />
    </>
  );
};

const Summary = ({guidance}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const {isLate, arrival} = useForecast(guidance);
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
              time: clock(arrival),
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

export const GuidancePanel = ({guidance}: Props) => {
  const {t} = useTranslation();
  const {progress, remainingM, targetId} = guidance;
  const [isExpanded, setExpanded] = useState(false);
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
    if (isAstray) setExpanded(false);
  }
  const checksOffline = isExpanded || (isOnline && !hasSetOff && !isAstray);
  const hasArrived = progress?.phase === 'arrived';
  return (
    <>
      <View style={styles.head}>
        <BearingArrow progress={progress} />
        <Summary guidance={guidance} />
        {hasArrived ? (
          <Button variant="text" label={t('common.done')} onPress={end} />
        ) : (
          <IconButton
            icon={isExpanded ? 'expand-more' : 'expand-less'}
            label={t(isExpanded ? 'guidance.collapse' : 'guidance.expand')}
            onPress={() => setExpanded(!isExpanded)}
          />
        )}
      </View>
      {isExpanded && !hasArrived && <Details guidance={guidance} />}
      {checksOffline && !hasArrived && !guidance.isSimulated && (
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
