import {useTranslation} from 'react-i18next';

import {useAppSelector} from '@/hooks/useStore';
import {useUnits} from '@/hooks/useUnits';
import {isNavigating} from '@/model/trip/state';
import {formatDistance} from '@/model/units/format';
import {OfflineWarning} from '@/screens/MapScreen/components/trip/OfflineWarning';
import {StatusChip} from '@/screens/MapScreen/components/trip/StatusChip';
import {colors} from '@/theme';

/** The recording's badge, and a warning that the plan's map is not stored. */
export const TripChips = () => {
  const {t} = useTranslation();
  const units = useUnits();
  const recording = useAppSelector(state => state.recording.current);
  const guidance = useAppSelector(state => state.guidance.current);
  const isPaused = recording?.state === 'paused';
  return (
    <>
      {recording && (
        <StatusChip
          testID="recording-badge"
          icon={isPaused ? 'pause' : 'fiber-manual-record'}
          label={
            t(`recording.state.${recording.state}`) +
            // Guidance has taken the figures' place in the panel.
            (guidance ? ` · ${formatDistance(recording.distanceM, units)}` : '')
          }
          fill={isPaused ? colors.navy : colors.error}
          ink={colors.surface}
        />
      )}
      {guidance?.goal === 'record' &&
        !guidance.isSimulated &&
        isNavigating(guidance) && (
          <OfflineWarning key={guidance.targetId} guidance={guidance} />
        )}
    </>
  );
};
