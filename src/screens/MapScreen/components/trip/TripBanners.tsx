import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '@/components/icons/Icon';
import {Banner} from '@/components/messages/Banner';
import {useLocationGate} from '@/components/trip/useLocationGate';
import {useAppSelector} from '@/hooks/useStore';
import {useTripActions} from '@/hooks/useTrip';
import {useUnits} from '@/hooks/useUnits';
import {formatDistance} from '@/model/units/format';
import {openLocationSettings} from '@/runtime/trip';
import type {AppState} from '@/store';
import {selectNeedsFixes} from '@/store/tripSlices';
import {colors, radii, spacing} from '@/theme';
import {describeBearing} from '@/translations/describeGuidance';

const troubleOf = (state: AppState) => {
  const {simulation, hasGps, permission, isPrecise, signal} = state.position;
  if (simulation) return undefined;
  if (!hasGps) return 'no_gps';
  if (permission === 'denied') return 'off';
  if (!isPrecise) return 'approximate';
  return selectNeedsFixes(state) && signal !== 'good' ? signal : undefined;
};

const PositionBanner = () => {
  const {t} = useTranslation();
  const trouble = useAppSelector(troubleOf);
  const {withLocation, dialog} = useLocationGate();
  const turnOn = {
    label: t('recording.position.turn_on'),
    onPress: () => withLocation(),
  };
  const openSettings = {
    label: t('recording.position.open_settings'),
    onPress: openLocationSettings,
  };
  return (
    <>
      {trouble && (
        <Banner
          tone={trouble === 'waiting' ? 'info' : 'warning'}
          icon={trouble === 'waiting' ? 'gps-not-fixed' : 'gps-off'}
          message={t(`recording.position.${trouble}`)}
          action={
            trouble === 'off'
              ? turnOn
              : trouble === 'approximate'
                ? openSettings
                : undefined
          }
        />
      )}
      {dialog}
    </>
  );
};

const CourseBanner = () => {
  const {t} = useTranslation();
  const units = useUnits();
  const {reverse} = useTripActions();
  const progress = useAppSelector(state => state.guidance.current?.progress);
  if (progress?.phase === 'wrongWay') {
    return (
      <Banner
        tone="warning"
        title={t('guidance.phase.wrongWay')}
        action={{
          label: t('guidance.reverse'),
          onPress: () => reverse(),
        }}
      />
    );
  }
  if (progress?.phase === 'inGap') {
    return (
      <Banner
        tone="info"
        title={t('guidance.phase.inGap')}
        message={t('guidance.in_gap', {
          direction: describeBearing(progress.bearingDeg),
        })}
      />
    );
  }
  if (progress?.phase !== 'offTrack' && progress?.phase !== 'approaching') {
    return null;
  }
  return (
    <Banner
      tone={progress.phase === 'offTrack' ? 'error' : 'info'}
      title={t(`guidance.phase.${progress.phase}`)}
      message={t('guidance.way_back', {
        distance: formatDistance(progress.offM, units),
        direction: describeBearing(progress.bearingDeg),
      })}
    />
  );
};

const SimulationBanner = () => {
  const {t} = useTranslation();
  const {setStraying} = useTripActions();
  const simulation = useAppSelector(state => state.position.simulation);
  if (!simulation) return null;
  const {isStraying} = simulation;
  return (
    <Banner
      tone="info"
      icon="science"
      message={t('recording.simulation.badge')}
      action={{
        label: t(`recording.simulation.${isStraying ? 'return' : 'stray'}`),
        onPress: () => setStraying(!isStraying),
      }}
    />
  );
};

const SaveBanner = () => {
  const {t} = useTranslation();
  const detail = useAppSelector(state => state.recording.current?.saveError);
  return (
    !!detail && (
      <Banner
        tone="error"
        title={t('recording.not_saved')}
        message={t('recording.not_saved_message', {detail})}
      />
    )
  );
};

const RecordingBadge = () => {
  const {t} = useTranslation();
  const state = useAppSelector(({recording}) => recording.current?.state);
  return (
    state && (
      <View
        testID="recording-badge"
        style={[styles.badge, state === 'paused' && styles.paused]}>
        <Icon
          name={state === 'paused' ? 'pause' : 'fiber-manual-record'}
          size={14}
          color={colors.surface}
        />
        <Text variant="labelLarge" style={styles.badgeText}>
          {t(`recording.state.${state}`)}
        </Text>
      </View>
    )
  );
};

/** Position off, no GPS, poor fixes, off track and the recording badge, over the top of the map. */
export const TripBanners = () => (
  <>
    <SaveBanner />
    <PositionBanner />
    <SimulationBanner />
    <CourseBanner />
    <RecordingBadge />
  </>
);

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.error,
  },
  paused: {backgroundColor: colors.navy},
  badgeText: {color: colors.surface},
});
