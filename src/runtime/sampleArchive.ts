import island from '@/assets/sample/island.zip';
import {openSampleArchive} from '@/model/sample/archive';
import {readAsset} from '@/services/assets/readAsset';

export const sampleArchive = openSampleArchive(() => readAsset(island));
