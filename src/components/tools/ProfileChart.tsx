import {useMemo, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {LineChart, type Series} from '@/components/charts/LineChart';
import {useUnits} from '@/hooks/useUnits';
import type {Profile} from '@/model/sight/profile';
import {surfaceOf} from '@/model/sight/surface';
import {
  formatDistance,
  formatHeight,
  METRES_PER_FOOT,
  METRES_PER_MILE,
} from '@/model/units/format';
import {colors} from '@/theme';

type Props = Pick<
  ComponentProps<typeof LineChart>,
  'marks' | 'cursorX' | 'onCursor' | 'height'
> & {
  profile: Profile;
  /** Drawn over the ground. Memoise them. */
  lines?: Series[];
};

export const ProfileChart = ({profile, lines, ...chart}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const isMetric = units === 'metric';
  const under = useMemo((): Series[] => {
    const ground = {xs: profile.alongM, ys: profile.groundM};
    return [
      ...(profile.roofs.length > 0
        ? [{...surfaceOf(profile), color: colors.outline, fill: 0.45}]
        : []),
      {...ground, color: colors.primaryLight, fill: 1},
      {...ground, color: colors.primary},
    ];
  }, [profile]);
  const series = useMemo(() => [...under, ...(lines ?? [])], [under, lines]);
  if (profile.groundM.every(Number.isNaN)) return null;
  const isShort = profile.transect.lengthM < METRES_PER_MILE / 10;
  return (
    <LineChart
      {...chart}
      testID="profile-chart"
      label={t(
        profile.roofs.length > 0 ? 'tools.chart_buildings' : 'tools.chart',
      )}
      series={series}
      xAxis={{
        format: metres => formatDistance(metres, units),
        unit: isMetric ? 1 : isShort ? METRES_PER_FOOT : METRES_PER_MILE,
      }}
      yAxis={{
        format: metres => formatHeight(metres, units),
        unit: isMetric ? 1 : METRES_PER_FOOT,
        leastSpan: 5,
      }}
    />
  );
};
