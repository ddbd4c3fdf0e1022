import {createContours} from '@/model/contours/createContours';
import {createMeshPainter} from '@/model/elevation/meshCoverage';
import {elevation} from '@/runtime/elevation';

export const contours = createContours(elevation);
export const meshPainter = createMeshPainter(elevation);
