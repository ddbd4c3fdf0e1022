import {useMemo} from 'react';

import {Images} from '@rnmapbox/maps';

import {useAsync} from '@/hooks/useAsync';
import {PIN, pinImage} from '@/model/scene/pinImage';
import {drawing} from '@/services/drawing/drawing';
import {stagingFiles} from '@/services/mapEngine/prepareEngine';

const PATH = 'pin.png';

const stage = async () => {
  await stagingFiles.write(PATH, await drawing.toFile(pinImage(), 'png'));
  return stagingFiles.uri(PATH);
};

let staged: Promise<string> | undefined;
const stageOnce = () => (staged ??= stage());

/** The engine takes an icon only as a file. Without it, points are still dots. */
export const PinImage = () => {
  const {value: url} = useAsync(stageOnce);
  const images = useMemo(
    () => ({[PIN.name]: {url, scale: PIN.scale, sdf: true}}),
    [url],
  );
  return url ? <Images images={images} /> : null;
};
