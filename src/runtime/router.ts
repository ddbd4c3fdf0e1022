import {createRouter} from '@/model/routing/router';
import {elevation} from '@/runtime/elevation';
import {sampleArchive} from '@/runtime/sampleArchive';
import {tileSource} from '@/runtime/tiles';

export const router = createRouter({
  tiles: sampleArchive.serveWith(tileSource),
  elevation,
});
