import {getInitialURL, parse} from 'expo-linking';

import {Mesh} from '@/model/elevation/types';
import {SAMPLE_ISLAND} from '@/model/sample/island';
import {FUJI} from '@/model/scene/camera';
import {cameraOfLink} from '@/model/scene/mapLink';
import type {Camera} from '@/model/scene/types';
import {elevation} from '@/runtime/elevation';
import {showError} from '@/runtime/notices';
import {installSample} from '@/runtime/sample';
import {store} from '@/store';
import {changeMap} from '@/store/mapSlice';

const PATIENCE_MS = 4000;

export const linkedCamera = (url: string | null) =>
  url ? cameraOfLink(parse(url).queryParams ?? {}) : null;

/** Being connected does not show that the tile services can be reached. */
const canReachHeights = () =>
  new Promise<boolean>(resolve => {
    setTimeout(resolve, PATIENCE_MS, false);
    elevation.sample([FUJI], {maxZoom: 8}).then(
      ([{mesh}]) => resolve(mesh !== Mesh.unknown),
      () => resolve(false),
    );
  });

const openAt = (camera: Camera, isFollowing: boolean) =>
  void store.dispatch(changeMap({camera, isFollowing}));

const chooseFirstView = async () => {
  if (store.getState().map.camera) return;
  const linked = linkedCamera(await getInitialURL());
  if (linked) return openAt(linked, false);
  if (await canReachHeights()) return openAt(FUJI, true);
  await installSample().catch(showError);
  const {lat, lon, zoom} = SAMPLE_ISLAND;
  openAt({lat, lon, zoom, bearing: 0, pitch: 0}, false);
};

/** On a first launch: a link's place, else real ground, else the sample. */
export const startFirstView = () => void chooseFirstView().catch(showError);
