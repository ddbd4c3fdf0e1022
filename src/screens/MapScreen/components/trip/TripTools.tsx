import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useNavigation} from '@react-navigation/native';

import {ToolbarButton} from '@/components/buttons/ToolbarButton';
import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {useLocationGate} from '@/components/trip/useLocationGate';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {useTripActions} from '@/hooks/useTrip';
import {showError, showNotice} from '@/runtime/notices';
import {trip} from '@/runtime/trip';
import {changeMap} from '@/store/mapSlice';
import {colors} from '@/theme';

/** Record and Navigate, as ToolbarButtons. Pause and Stop take Record's place. */
export const TripTools = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {withLocation, dialog} = useLocationGate();
  const {pauseRecording, resumeRecording} = useTripActions();
  const hasGps = useAppSelector(state => state.position.hasGps);
  const state = useAppSelector(({recording: {current}}) => current?.state);
  const [isConfirming, setConfirming] = useState(false);
  // The watch, or the end of a simulation, may stop it first.
  if (isConfirming && !state) setConfirming(false);

  const start = async () => {
    await trip.startRecording();
    dispatch(changeMap({isFollowing: true}));
    showNotice(t('recording.battery_warning'));
  };

  const stop = async () => {
    const id = await trip.stopRecording();
    if (id) navigation.navigate('TRACK_DETAIL', {id});
    else showNotice(t('recording.nothing_recorded'));
  };

  return (
    <>
      {!state && hasGps && (
        <ToolbarButton
          icon="fiber-manual-record"
          color={colors.error}
          label={t('recording.record')}
          onPress={() => withLocation(start)}
        />
      )}
      {state && (
        <>
          <ToolbarButton
            icon={state === 'paused' ? 'play-arrow' : 'pause'}
            label={t(
              state === 'paused' ? 'recording.resume' : 'recording.pause',
            )}
            onPress={() =>
              state === 'paused' ? resumeRecording() : pauseRecording()
            }
          />
          <ToolbarButton
            icon="stop"
            color={colors.error}
            label={t('recording.stop')}
            onPress={() => setConfirming(true)}
          />
        </>
      )}
      {hasGps && (
        <ToolbarButton
          icon="navigation"
          label={t('guidance.navigate')}
          onPress={() => navigation.navigate('CHOOSE_TARGET')}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        onClose={() => setConfirming(false)}
        title={t('recording.confirm_stop')}
        message={t('recording.confirm_stop_message')}
        confirmLabel={t('recording.finish')}
        onConfirm={() => stop().catch(showError)}
      />
      {dialog}
    </>
  );
};
