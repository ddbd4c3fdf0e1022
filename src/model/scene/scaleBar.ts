import {roundDown} from '@/model/charts/plot';
import {
  METRES_PER_FOOT,
  METRES_PER_MILE,
  type Units,
} from '@/model/units/format';

/** The longest round length within `limitM`, and its name. */
export const scaleLength = (limitM: number, units: Units) => {
  const [large, small] =
    units === 'metric'
      ? [
          {metres: 1000, name: 'km'},
          {metres: 1, name: 'm'},
        ]
      : [
          {metres: METRES_PER_MILE, name: 'mi'},
          {metres: METRES_PER_FOOT, name: 'ft'},
        ];
  const unit = limitM >= large.metres ? large : small;
  const count = roundDown(limitM / unit.metres);
  return {metres: count * unit.metres, label: `${count} ${unit.name}`};
};
