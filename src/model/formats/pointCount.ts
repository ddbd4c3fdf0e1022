import type {Draft} from '@/model/formats/collector';
import {pathsOf} from '@/model/records/geometry';

export const pointCountOf = (item: Draft) => {
  if (item.kind === 'point') return 1;
  if (item.kind !== 'shape') return item.points.length;
  return pathsOf(item.geometry).reduce((sum, p) => sum + p.positions.length, 0);
};
