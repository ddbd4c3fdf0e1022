import {useEffect, useMemo, useState} from 'react';

import {CATALOGUE} from '@/model/layers/catalogue';
import {customLayer} from '@/model/layers/customLayer';
import type {MapLayer} from '@/model/layers/types';
import {customMaps} from '@/runtime/customMaps';
import {showError} from '@/runtime/notices';

/** The user's imported maps and the catalogue, by id. */
export const useLayers = (): ReadonlyMap<string, MapLayer> => {
  const [imported, setImported] = useState<MapLayer[]>([]);

  useEffect(() => {
    const refresh = () =>
      void customMaps
        .list()
        .then(maps =>
          setImported(before =>
            before.length + maps.length > 0 ? maps.map(customLayer) : before,
          ),
        )
        .catch(showError);
    refresh();
    return customMaps.onChange(refresh);
  }, []);

  return useMemo(
    () => new Map([...imported, ...CATALOGUE].map(layer => [layer.id, layer])),
    [imported],
  );
};
