import {useMemo} from 'react';

import {LineChart, type Axis} from '@/components/charts/LineChart';
import {useUnits} from '@/hooks/useUnits';
import type {ProfileSample} from '@/model/recording/lineProfile';
import {
  formatDistance,
  formatDuration,
  formatHeight,
  formatSpeed,
  METRES_PER_FOOT,
  METRES_PER_MILE,
  type Units,
} from '@/model/units/format';
import {colors} from '@/theme';

export type Against = 'alongM' | 'elapsedMs';
type Plotted = 'eleM' | 'speedMs';

const axesOf = (units: Units): Record<Against | Plotted, Axis> => {
  const longM = units === 'metric' ? 1000 : METRES_PER_MILE;
  return {
    alongM: {format: metres => formatDistance(metres, units), unit: longM},
    elapsedMs: {format: formatDuration, unit: 60_000},
    eleM: {
      format: metres => formatHeight(metres, units),
      unit: units === 'metric' ? 1 : METRES_PER_FOOT,
      leastSpan: 30,
    },
    speedMs: {
      format: speed => formatSpeed(speed, units),
      unit: longM / 3600,
      leastSpan: 1,
      startsAtZero: true,
    },
  };
};

type Props = {
  label: string;
  samples: ProfileSample[];
  plotted: Plotted;
  against: Against;
  height: number;
  cursor?: ProfileSample;
  onCursor?: (value: number) => void;
  testID?: string;
};

export const ProfileChart = (props: Props) => {
  const {samples, plotted, against, cursor, ...chart} = props;
  const axes = axesOf(useUnits());
  const series = useMemo(
    () => [
      {
        xs: samples.map(sample => sample[against]),
        ys: samples.map(sample => sample[plotted]),
        color: plotted === 'eleM' ? colors.primary : colors.info,
        fill: 0.15,
      },
    ],
    [samples, plotted, against],
  );
  const marks =
    cursor && !Number.isNaN(cursor[plotted])
      ? [{x: cursor[against], y: cursor[plotted], color: colors.navy}]
      : [];
  return (
    <LineChart
      {...chart}
      series={series}
      xAxis={axes[against]}
      yAxis={axes[plotted]}
      cursorX={cursor?.[against]}
      marks={marks}
    />
  );
};
