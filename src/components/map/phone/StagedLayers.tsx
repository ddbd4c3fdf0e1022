import {useEffect, useState} from 'react';

import {RasterSource, VectorSource} from '@rnmapbox/maps';
import type {Emitter} from 'nanoevents';

import {
  layerElements,
  sourcePropsOf,
  type PlacedLayer,
} from '@/components/map/phone/engineLayers';
import {StagedGround} from '@/components/map/phone/StagedGround';
import type {Size} from '@/model/scene/camera';
import type {Camera, TiledSource} from '@/model/scene/types';
import type {StagePorts} from '@/model/staging/stage';
import {createStagedSource, type Mount} from '@/model/staging/stagedSource';
import {onTilesMayHaveArrived} from '@/runtime/tiles';

/** What all of one map's staged sources share. */
export type Staging = {
  ports: StagePorts;
  events: Emitter<{idle: () => void}>;
  /** What begins the ids of each source's topmost layers, by the source's id. */
  layerPrefixes: Map<string, string>;
};

type Props = {
  id: string;
  staging: Staging;
  stagingUri: string;
  source: TiledSource;
  view: (Camera & Size) | null;
  layers: PlacedLayer[];
  exaggeration?: number;
};

/** Each mount would fade in over the last, and darken an overlay meanwhile. */
const withoutFade = ({layer, depth}: PlacedLayer) =>
  ({
    depth,
    layer: {...layer, paint: {...layer.paint, 'raster-fade-duration': 0}},
  }) as PlacedLayer;

export const StagedLayers = (props: Props) => {
  const {id, staging, stagingUri, source, view, layers, exaggeration} = props;
  const [mounts, setMounts] = useState<Mount[]>([]);
  const [staged] = useState(() => createStagedSource(staging.ports, setMounts));

  useEffect(() => {
    const stops = [
      onTilesMayHaveArrived(staged.heal),
      staging.events.on('idle', staged.settle),
      staged.close,
    ];
    return () => stops.forEach(stop => stop());
  }, [staged, staging]);

  useEffect(() => staged.show(source, view), [staged, source, view]);

  useEffect(() => {
    if (mounts.length === 0) return;
    staging.layerPrefixes.set(id, `${mounts[mounts.length - 1].id}/`);
    return () => void staging.layerPrefixes.delete(id);
  }, [staging, id, mounts]);

  if (source.type === 'raster-dem') {
    return <StagedGround {...{stagingUri, mounts, exaggeration}} />;
  }
  const isVector = source.type === 'vector';
  const Source = isVector ? VectorSource : RasterSource;
  return mounts.map(mount => (
    <Source key={mount.id} {...sourcePropsOf(mount, stagingUri)}>
      {layerElements(
        isVector ? layers : layers.map(withoutFade),
        `${mount.id}/`,
      )}
    </Source>
  ));
};
