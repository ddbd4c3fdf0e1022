import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/messages/Banner';
import {useLocationGate} from '@/components/trip/useLocationGate';
import {useAppSelector} from '@/hooks/useStore';
import {useTripActions} from '@/hooks/useTrip';
import {openLocationSettings} from '@/runtime/trip';
import type {AppState} from '@/store';
import {selectNeedsFixes} from '@/store/tripSlices';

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

/** Trouble with saving or with the position, and the simulation's controls. */
export const TripBanners = () => (
  <>
    <SaveBanner />
    <PositionBanner />
    <SimulationBanner />
  </>
);
