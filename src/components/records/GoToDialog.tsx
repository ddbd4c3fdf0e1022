// SEAM(data)
import type {LatLon} from '@/model/geo/types';

export const GoToDialog = (_: {
  isOpen: boolean;
  onClose: () => void;
  onGo: (place: LatLon) => void;
}) => null;
