import {Legend} from '@/components/terrain/Legend';
import type {Palette} from '@/model/relief/types';
import {formatHeight} from '@/model/units/format';

/** In metres whatever the units, as a palette's stops are typed. */
export const PaletteLegend = ({palette}: {palette: Palette}) => {
  const {stops, isBanded} = palette;
  const isWhole = (perMetre: number) =>
    stops.every(({eleM}) => Math.round(eleM * 100) % (100 / perMetre) === 0);
  const decimals = isWhole(1) ? 0 : isWhole(10) ? 1 : 2;
  const entries = stops.map(({eleM, color}) => ({
    color,
    label: (isBanded ? '≥ ' : '') + formatHeight(eleM, 'metric', decimals),
  }));
  return (
    <Legend
      entries={entries.reverse()}
      isBanded={isBanded}
      testID="palette-legend"
    />
  );
};
