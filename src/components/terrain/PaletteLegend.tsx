import {Legend} from '@/components/terrain/Legend';
import {useUnits} from '@/hooks/useUnits';
import type {Palette} from '@/model/relief/types';
import {formatHeight} from '@/model/units/format';

export const PaletteLegend = ({palette}: {palette: Palette}) => {
  const units = useUnits();
  const {stops, isBanded} = palette;
  const isWhole = (perMetre: number) =>
    stops.every(({eleM}) => Math.round(eleM * 100) % (100 / perMetre) === 0);
  const decimals = isWhole(1) ? 0 : isWhole(10) ? 1 : 2;
  const heights = stops.map(({eleM}) => formatHeight(eleM, units, decimals));
  // The first band also holds all that lies below it.
  const bandAt = (n: number) =>
    n === 0 && stops.length > 1 ? `< ${heights[1]}` : `≥ ${heights[n]}`;
  const entries = stops.map(({color}, n) => ({
    color,
    label: isBanded ? bandAt(n) : heights[n],
  }));
  return (
    <Legend
      entries={entries.reverse()}
      isBanded={isBanded}
      testID="palette-legend"
    />
  );
};
