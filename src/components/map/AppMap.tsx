// SEAM(lead)
import type {AppMapProps} from '@/components/map/types';

export const AppMap = (_: AppMapProps) => null;
