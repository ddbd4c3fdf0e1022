import {strToU8, zipSync} from 'fflate';
import {PNG} from 'pngjs';

import type {Bounds} from '@/model/geo/types';

export const QUARTERS = {
  northWest: [255, 0, 0, 255],
  northEast: [0, 255, 0, 255],
  southWest: [0, 0, 255, 255],
  southEast: [255, 255, 0, 255],
};

/** A picture with one colour in each quarter. */
export const quarteredPng = (side = 100) => {
  const png = new PNG({width: side, height: side});
  const half = (at: number) => Math.floor((2 * at) / side);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const colour = Object.values(QUARTERS)[2 * half(y) + half(x)];
      png.data.set(colour, (y * side + x) * 4);
    }
  }
  return PNG.sync.write(png);
};

export const quarteredKmz = (
  box: Bounds & {rotation?: number},
  href = './Files\\my%20sheet.png',
) => {
  const sides = Object.entries(box).map(
    ([tag, at]) => `<${tag}>${at}</${tag}>`,
  );
  return zipSync({
    'doc.kml': strToU8(`<kml><Document><Folder><GroundOverlay>
      <Icon><href>${href}</href></Icon><LatLonBox>${sides.join('')}</LatLonBox>
      </GroundOverlay></Folder></Document></kml>`),
    'files/my sheet.png': quarteredPng(),
  });
};
