import {readFileSync} from 'node:fs';

import {fromArrayBuffer} from 'geotiff';

import type {Survey} from '@scripts/lib/drawSurvey';

const GEOGRAPHIC_MODEL = 2;
/** Copies often lose the no-data tag, and keep its -9999, -32768 or -3.4e38. */
const UNTAGGED_NO_DATA_M = 9999;

/** Reads the first band of a projected GeoTIFF. */
export const readSurvey = async (path: string): Promise<Survey> => {
  const file = await fromArrayBuffer(new Uint8Array(readFileSync(path)).buffer);
  const image = await file.getImage();
  if (image.getGeoKeys()?.GTModelTypeGeoKey === GEOGRAPHIC_MODEL) {
    throw new Error(`${path} is in degrees. Project it first, with gdalwarp.`);
  }
  const [band] = await image.readRasters({samples: [0]});
  const noData = Math.fround(image.getGDALNoData() ?? NaN);
  return {
    heights: Float32Array.from(band).map(metres =>
      metres === noData || Math.abs(metres) >= UNTAGGED_NO_DATA_M
        ? NaN
        : metres,
    ),
    width: image.getWidth(),
    height: image.getHeight(),
    cellM: Math.abs(image.getResolution()[0]),
  };
};
