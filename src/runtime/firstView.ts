import {getInitialURL, parse} from 'expo-linking';

import {Mesh} from '@/model/elevation/types';
import {SAMPLE_ISLAND} from '@/model/sample/island';
import {FUJI} from '@/model/scene/camera';
import {cameraOfLink} from '@/model/scene/mapLink';
import type {Camera} from '@/model/scene/types';
import {elevation} from '@/runtime/elevation';
import {showError} from '@/runtime/notices';
import {installSample} from '@/runtime/sample';
import {store, watchState} from '@/store';
import {changeDownloads} from '@/store/downloadsSlice';
import {changeMap} from '@/store/mapSlice';

/** For a user who is waiting to see the map. */
const PATIENCE_MS = 4000;
const RETRY_MS = 500;

export const linkedCamera = (url: string | null) =>
  url ? cameraOfLink(parse(url).queryParams ?? {}) : null;

/** Being connected does not show that the tile services can be reached. */
const canReachHeights = () =>
  elevation.sample([FUJI], {maxZoom: 8}).then(
    ([{mesh}]) => mesh !== Mesh.unknown,
    () => false,
  );

const sleep = (ms: number) =>
  new Promise<false>(resume => setTimeout(resume, ms, false));

const onboardingEnds = () =>
  new Promise<void>(resolve => {
    if (store.getState().settings.isOnboarded) return resolve();
    const stop = watchState(
      state => state.settings.isOnboarded,
      () => resolve(void stop()),
    );
  });

const askAfterOnboarding = async () => {
  await onboardingEnds();
  const waitMs = store.getState().status.isOnline ? PATIENCE_MS : RETRY_MS;
  const deadline = Date.now() + waitMs;
  const keepAsking = async () => {
    while (Date.now() < deadline) {
      if (await canReachHeights()) return true;
      await sleep(RETRY_MS);
    }
    return false;
  };
  return Promise.race([keepAsking(), sleep(waitMs)]);
};

/** A slow service has all the time that onboarding takes: late tiles go to the cache. */
const waitForHeights = () => {
  const lastChance = askAfterOnboarding();
  const firstTry = canReachHeights().then(canReach => canReach || lastChance);
  return Promise.race([firstTry, lastChance]);
};

const openAt = (camera: Camera, isFollowing: boolean) =>
  void store.dispatch(changeMap({camera, isFollowing}));

const chooseFirstView = async () => {
  if (store.getState().map.camera) return;
  const linked = linkedCamera(await getInitialURL());
  if (linked) return openAt(linked, false);
  const canReach = await waitForHeights();
  // A link may have opened a place meanwhile.
  if (store.getState().map.camera) return;
  if (canReach) return openAt(FUJI, true);
  store.dispatch(changeDownloads({isSampleUnasked: true}));
  await installSample().catch(showError);
  const {lat, lon, zoom} = SAMPLE_ISLAND;
  openAt({lat, lon, zoom, bearing: 0, pitch: 0}, false);
};

/** On a first launch: a link's place, else real ground, else the sample. */
export const startFirstView = () => void chooseFirstView().catch(showError);
