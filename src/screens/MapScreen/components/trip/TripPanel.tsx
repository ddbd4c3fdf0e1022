import {useContext} from 'react';

import {IsPanelBeside} from '@/components/layout/MapDock';
import {MapPanel} from '@/components/layout/MapPanel';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useAppSelector} from '@/hooks/useStore';
import {GuidancePanel} from '@/screens/MapScreen/components/trip/GuidancePanel';
import {RecordingFigures} from '@/screens/MapScreen/components/trip/RecordingFigures';
import {TripBanners} from '@/screens/MapScreen/components/trip/TripBanners';
import {selectIsNavigating} from '@/store/tripSlices';

/** Recording and guidance figures and controls, docked to the map. */
export const TripPanel = () => {
  const recording = useAppSelector(state => state.recording.current);
  const guidance = useAppSelector(state => state.guidance.current);
  const isBeside = useContext(IsPanelBeside);
  useKeepAwake(
    useAppSelector(
      state => state.settings.keepsScreenAwake && selectIsNavigating(state),
    ),
  );
  if (!recording && !guidance) return null;
  const figures = recording && <RecordingFigures recording={recording} />;
  return (
    <MapPanel>
      {guidance ? (
        <GuidancePanel
          key={guidance.targetId}
          guidance={guidance}
          banners={isBeside && <TripBanners />}
          figures={figures}
        />
      ) : (
        figures
      )}
    </MapPanel>
  );
};
