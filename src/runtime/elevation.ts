import {createElevationService} from '@/model/elevation/createElevationService';
import {tileSource} from '@/runtime/tiles';
import {drawing} from '@/services/drawing/drawing';

export const elevation = createElevationService({tileSource, drawing});
