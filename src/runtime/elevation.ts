// SEAM(heights)
import type {ElevationService} from '@/model/elevation/types';

export const elevation: ElevationService = {
  grid: () => Promise.reject(new Error('not built')),
  dataZoom: () => Promise.reject(new Error('not built')),
  sample: () => Promise.reject(new Error('not built')),
};
