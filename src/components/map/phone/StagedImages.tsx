import {Images} from '@rnmapbox/maps';

import {useAsync} from '@/hooks/useAsync';
import {drawing} from '@/services/drawing/drawing';
import {mapImages, type MapImage} from '@/services/mapEngine/mapImages';
import {stagingFiles} from '@/services/mapEngine/prepareEngine';

const stage = async ({name, pixels, scale, isDistanceField}: MapImage) => {
  const path = `icons/${name}.png`;
  await stagingFiles.write(path, await drawing.toFile(pixels, 'png'));
  const url = await stagingFiles.uri(path);
  return [name, {url, scale, sdf: isDistanceField}] as const;
};

const stageAll = async () =>
  Object.fromEntries(await Promise.all(mapImages().map(stage)));

let staged: ReturnType<typeof stageAll> | undefined;
const stageOnce = () =>
  (staged ??= stageAll().catch(error => {
    staged = undefined;
    throw error;
  }));

/** The engine takes an icon only as a file. Without them, points are still dots. */
export const StagedImages = () => {
  const {value: images} = useAsync(stageOnce);
  return images ? <Images images={images} /> : null;
};
