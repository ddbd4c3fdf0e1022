import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useAsync} from '@/hooks/useAsync';
import {useAppSelector} from '@/hooks/useStore';
import {BLOCK_ZOOM} from '@/model/downloads/blocks';
import {mapsOf} from '@/model/downloads/plan';
import {storedBlocksOf} from '@/model/downloads/storedBlocks';
import {contains} from '@/model/geo/bounds';
import {tileAt, tileKey} from '@/model/geo/mercator';
import {CATALOGUE} from '@/model/layers/catalogue';
import type {MapLayer} from '@/model/layers/types';
import type {Camera} from '@/model/scene/types';
import {storeKey} from '@/model/tiles/address';
import {tileStore} from '@/runtime/tiles';

/** Says how a layer stands at the map's centre. No layer means the terrain. */
export const useLayerMarks = (view?: Camera | null) => {
  const {t} = useTranslation();
  const camera = useAppSelector(state => view ?? state.map.camera);
  const jobs = useAppSelector(state => state.downloads.jobs);
  const unavailableIds = useAppSelector(state => state.layers.unavailableIds);
  const shownZoom = Math.round((camera?.zoom ?? 0) + 1);

  const {value: cached} = useAsync(
    useCallback(async () => {
      if (!camera) return [];
      const listed = await Promise.all(
        CATALOGUE.map(layer => {
          const tile = tileAt(camera, Math.min(shownZoom, layer.maxZoom));
          return tileStore.lists(storeKey(layer, tile));
        }),
      );
      return CATALOGUE.filter((_, at) => listed[at]);
    }, [camera, shownZoom]),
  );

  const block = camera && tileKey(tileAt(camera, BLOCK_ZOOM));
  const downloads = (jobs ?? []).filter(job =>
    storedBlocksOf(job).includes(block ?? ''),
  );

  const placeMark = (layer: MapLayer) => {
    if (camera && layer.bounds && !contains(layer.bounds, camera)) {
      return 'elsewhere';
    }
    if (downloads.some(job => mapsOf(job).stored.includes(layer))) {
      return 'downloaded';
    }
    return cached?.includes(layer) && 'cached';
  };

  return (layer?: MapLayer) => {
    if (!layer) return downloads.length ? t('layers.marks.downloaded') : '';
    const marks = [
      unavailableIds.includes(layer.id) && 'unavailable',
      placeMark(layer),
      shownZoom < layer.minZoom && 'zoom_in',
      layer.keeping === 'cache' && 'no_download',
      layer.keeping === 'view' && 'online_only',
      !layer.supports3d && 'no_3d',
    ] as const;
    return marks
      .flatMap(mark => (mark ? [t(`layers.marks.${mark}`)] : []))
      .join(' · ');
  };
};
