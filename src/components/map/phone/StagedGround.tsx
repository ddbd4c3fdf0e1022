import {useState} from 'react';

import {HillshadeLayer, RasterDemSource, Terrain} from '@rnmapbox/maps';

import {anchorId, sourcePropsOf} from '@/components/map/phone/engineLayers';
import type {Mount} from '@/model/staging/stagedSource';

/** Each is an empty native view. Clearing them costs one flat frame. */
const MOST_TERRAINS = 500;

const UNSEEN = {hillshadeExaggeration: 0};

type Ground = {key: number; mount: Mount; exaggeration?: number};

type Props = {stagingUri: string; mounts: Mount[]; exaggeration?: number};

/**
 * Keeps the ground raised while its heights are replaced. A map has one terrain:
 * a new `Terrain` replaces it, but unmounting any of them removes it, and Android
 * ignores a change of source. So each change adds one, and the others stay.
 */
export const StagedGround = ({stagingUri, mounts, exaggeration}: Props) => {
  const [grounds, setGrounds] = useState<Ground[]>([]);
  // A later mount is still loading, and would be flat.
  const loaded = mounts.at(0);
  const last = grounds.at(-1);
  if (
    loaded &&
    (loaded !== last?.mount || exaggeration !== last.exaggeration)
  ) {
    const next = {key: (last?.key ?? 0) + 1, mount: loaded, exaggeration};
    const kept = grounds.length < MOST_TERRAINS ? grounds : grounds.slice(-1);
    setGrounds([...kept, next]);
  }

  // The source before stays too, as one cannot be removed in the step that frees it.
  const held = new Set([
    ...grounds.slice(-2).map(({mount}) => mount),
    ...mounts,
  ]);
  return (
    <>
      {[...held].map(mount => (
        <RasterDemSource key={mount.id} {...sourcePropsOf(mount, stagingUri)}>
          {/* The engine loads no source that nothing draws. */}
          {mounts.indexOf(mount) > 0 ? (
            <HillshadeLayer
              id={`${mount.id}/loader`}
              belowLayerID={anchorId(0)}
              style={UNSEEN}
            />
          ) : undefined}
        </RasterDemSource>
      ))}
      {grounds.map(ground => (
        <Terrain
          key={String(ground.key)}
          sourceID={ground.mount.id}
          style={{exaggeration: ground.exaggeration}}
        />
      ))}
    </>
  );
};
