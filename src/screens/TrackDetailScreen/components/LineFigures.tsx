import {useTranslation} from 'react-i18next';

import {Figure} from '@/components/layout/Figure';
import {FigureRow, UNKNOWN_FIGURE} from '@/components/trip/FigureRow';
import {useHikingTime} from '@/hooks/useHikingTime';
import {useUnits} from '@/hooks/useUnits';
import type {LineProfile} from '@/model/recording/lineProfile';
import {
  formatDistance,
  formatDuration,
  formatHeight,
  formatSpeed,
} from '@/model/units/format';

/** A walked track shows its times; a plan shows the time that it should take. */
export const LineFigures = ({profile}: {profile: LineProfile}) => {
  const {t} = useTranslation();
  const units = useUnits();
  const hikingTime = useHikingTime(profile);
  const {stats} = profile;
  const hasHeights = profile.heights !== 'missing';
  const height = (metres: number) =>
    hasHeights ? formatHeight(metres, units) : UNKNOWN_FIGURE;
  return (
    <>
      <FigureRow>
        <Figure
          label={t('recording.figures.distance')}
          value={formatDistance(stats.distanceM, units)}
          testID="track-distance"
        />
        <Figure
          label={t('recording.figures.ascent')}
          value={height(stats.ascentM)}
        />
        <Figure
          label={t('recording.figures.descent')}
          value={height(stats.descentM)}
        />
        {stats.durationMs === 0 && (
          <Figure
            label={t('recording.figures.hiking_time')}
            value={hikingTime ?? UNKNOWN_FIGURE}
          />
        )}
      </FigureRow>
      {stats.durationMs > 0 && (
        <FigureRow>
          <Figure
            label={t('recording.figures.duration')}
            value={formatDuration(stats.durationMs)}
          />
          <Figure
            label={t('recording.figures.moving')}
            value={formatDuration(stats.movingMs)}
          />
          <Figure
            label={t('recording.figures.pace')}
            value={
              stats.movingMs > 0
                ? formatSpeed((1000 * stats.distanceM) / stats.movingMs, units)
                : UNKNOWN_FIGURE
            }
          />
        </FigureRow>
      )}
    </>
  );
};
