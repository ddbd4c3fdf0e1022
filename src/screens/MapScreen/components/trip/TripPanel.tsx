import {MapPanel} from '@/components/layout/MapPanel';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useAppSelector} from '@/hooks/useStore';
import {GuidancePanel} from '@/screens/MapScreen/components/trip/GuidancePanel';
import {RecordingFigures} from '@/screens/MapScreen/components/trip/RecordingFigures';
import {selectIsNavigating} from '@/store/tripSlices';

/** Recording and guidance figures and controls, docked under the map. */
export const TripPanel = () => {
  const recording = useAppSelector(state => state.recording.current);
  const guidance = useAppSelector(state => state.guidance.current);
  useKeepAwake(
    useAppSelector(
      state => state.settings.keepsScreenAwake && selectIsNavigating(state),
    ),
  );
  if (!recording && !guidance) return null;
  return (
    <MapPanel>
      {guidance && (
        <GuidancePanel key={guidance.targetId} guidance={guidance} />
      )}
      {recording && <RecordingFigures recording={recording} />}
    </MapPanel>
  );
};
