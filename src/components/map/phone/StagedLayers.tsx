import {Fragment, useEffect, useState} from 'react';

import {RasterDemSource, RasterSource, Terrain} from '@rnmapbox/maps';
import type {Emitter} from 'nanoevents';

import {
  layerElements,
  type PlacedLayer,
} from '@/components/map/phone/engineLayers';
import type {Size} from '@/model/scene/camera';
import {tileRangeOf} from '@/model/scene/style';
import type {Camera, PaintedSource} from '@/model/scene/types';
import {STAGED_PATH, type StagePorts} from '@/model/staging/stage';
import {createStagedSource, type Mount} from '@/model/staging/stagedSource';
import {onTilesMayHaveArrived} from '@/runtime/tiles';

/** What all of one map's staged sources share. */
export type Staging = {
  ports: StagePorts;
  events: Emitter<{idle: () => void}>;
};

type Props = {
  staging: Staging;
  stagingUri: string;
  source: PaintedSource;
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
  const {staging, stagingUri, source, view, layers, exaggeration} = props;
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

  return mounts.map((mount, index) => {
    const {tileSize, minzoom, maxzoom} = tileRangeOf(mount.source);
    const tiles = {
      id: mount.id,
      tileUrlTemplates: [`${stagingUri}/${mount.folder}/${STAGED_PATH}`],
      tileSize,
      minZoomLevel: minzoom,
      maxZoomLevel: maxzoom,
    };
    if (source.type === 'raster') {
      return (
        <RasterSource key={mount.id} {...tiles}>
          {layerElements(layers.map(withoutFade), `${mount.id}/`)}
        </RasterSource>
      );
    }
    return (
      <Fragment key={mount.id}>
        <RasterDemSource {...tiles} />
        {index === mounts.length - 1 && (
          <Terrain
            key={String(exaggeration)}
            sourceID={mount.id}
            style={{exaggeration}}
          />
        )}
      </Fragment>
    );
  });
};
