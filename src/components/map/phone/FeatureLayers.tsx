import {memo} from 'react';

import {ShapeSource} from '@rnmapbox/maps';
import type {FeatureCollection} from 'geojson';

import {
  layerElements,
  type PlacedLayer,
} from '@/components/map/phone/engineLayers';

type Props = {id: string; data: FeatureCollection; layers: PlacedLayer[]};

const Source = ({id, data, layers}: Props) => (
  <ShapeSource id={id} shape={data}>
    {layerElements(layers)}
  </ShapeSource>
);

/** ShapeSource serialises all of its data on every render. */
export const FeatureLayers = memo(
  Source,
  (a, b) =>
    a.data === b.data && JSON.stringify(a.layers) === JSON.stringify(b.layers),
);
