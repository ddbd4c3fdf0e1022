import {useCallback, useEffect, useMemo} from 'react';

import {useStored} from '@/hooks/useRecords';
import {createPacer} from '@/model/async/pacer';
import {batchesOf} from '@/model/records/batches';
import {LEVEL_ZOOMS, levelAt} from '@/model/records/outlines';
import {boxToLoad, featureOfOutline} from '@/model/records/recordFeatures';
import {RECORD_SOURCE, recordLayers} from '@/model/records/recordLayers';
import {sceneOfFeatures} from '@/model/scene/featureScene';
import type {Scene, Viewport} from '@/model/scene/types';
import {showError} from '@/runtime/notices';
import {records} from '@/runtime/records';

const ITEM_SOURCE = 'item';
const RECORD_LAYERS = recordLayers(RECORD_SOURCE, {hasTeardrops: true});
const ITEM_LAYERS = recordLayers(ITEM_SOURCE, {hasTeardrops: true});

const useFeatures = (viewport: Viewport | null, onlyId?: string) => {
  const view = JSON.stringify(
    viewport && [boxToLoad(viewport), LEVEL_ZOOMS[levelAt(viewport.zoom)]],
  );
  const {value, error} = useStored(
    useCallback(
      async job => {
        const [box, zoom] = JSON.parse(view) ?? [];
        const outlines = box
          ? await records.outlines(box, zoom, onlyId, job)
          : [];
        const pace = createPacer(job);
        const features = [];
        for (const batch of batchesOf(outlines, 500)) {
          features.push(...batch.map(featureOfOutline));
          await pace();
        }
        return features;
      },
      [view, onlyId],
    ),
  );
  useEffect(() => {
    if (error) showError(error);
  }, [error]);
  return value;
};

/** The user's visible items; each feature has an `id` and a `kind` property. */
export const useRecordFeatures = (
  viewport: Viewport | null,
  hiddenItemId?: string,
): Scene => {
  const features = useFeatures(viewport);
  return useMemo(
    () =>
      sceneOfFeatures(
        RECORD_SOURCE,
        features?.filter(one => one.properties?.id !== hiddenItemId) ?? [],
        RECORD_LAYERS,
      ),
    [features, hiddenItemId],
  );
};

/** One item, hidden or not, for a map that is given its id as `hiddenItemId`. */
export const useItemFeatures = (viewport: Viewport | null, id: string) => {
  const features = useFeatures(viewport, id);
  return useMemo(
    () => sceneOfFeatures(ITEM_SOURCE, features ?? [], ITEM_LAYERS),
    [features],
  );
};
