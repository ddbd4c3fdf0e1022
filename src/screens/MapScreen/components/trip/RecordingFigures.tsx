import {useTranslation} from 'react-i18next';

import {Figure} from '@/components/layout/Figure';
import {FigureRow, UNKNOWN_FIGURE} from '@/components/trip/FigureRow';
import {useNow} from '@/hooks/useNow';
import {useAppSelector} from '@/hooks/useStore';
import {useUnits} from '@/hooks/useUnits';
import {liveDurationMs, type Recording} from '@/model/trip/state';
import {
  formatDistance,
  formatDuration,
  formatHeight,
} from '@/model/units/format';

export const RecordingFigures = ({recording}: {recording: Recording}) => {
  const {t} = useTranslation();
  const units = useUnits();
  const now = useNow(1000);
  const eleM = useAppSelector(state => state.position.fix?.ele);
  return (
    <FigureRow>
      <Figure
        label={t('recording.figures.distance')}
        value={formatDistance(recording.distanceM, units)}
        testID="live-distance"
      />
      <Figure
        label={t('recording.figures.duration')}
        value={formatDuration(liveDurationMs(recording, now))}
      />
      <Figure
        label={t('recording.figures.elevation')}
        value={eleM === undefined ? UNKNOWN_FIGURE : formatHeight(eleM, units)}
      />
      <Figure
        label={t('recording.figures.ascent')}
        value={formatHeight(recording.ascentM, units)}
      />
    </FigureRow>
  );
};
