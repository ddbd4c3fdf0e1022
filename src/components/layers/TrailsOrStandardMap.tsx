import {useTranslation} from 'react-i18next';

import {Choice} from '@/components/inputs/Choice';
import {layerName} from '@/components/layers/layerName';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {contains} from '@/model/geo/bounds';
import {JAPAN} from '@/model/geo/japan';
import {
  catalogueLayer,
  STANDARD_MAP_ID,
  TRAILS_ID,
} from '@/model/layers/catalogue';
import {combineTerrainWith} from '@/store/layersSlice';

/** In Japan each of the two has paths that the other lacks, so walkers compare them. */
export const TrailsOrStandardMap = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const chosenId = useAppSelector(state => state.layers.terrainMapId);
  const isInJapan = useAppSelector(
    ({map}) => !!map.camera && contains(JAPAN, map.camera),
  );
  return (
    isInJapan && (
      <Choice
        hidesLabel
        label={t('trails.choice')}
        options={[TRAILS_ID, STANDARD_MAP_ID].map(id => ({
          value: id,
          label: layerName(catalogueLayer(id)!),
        }))}
        value={chosenId}
        onChange={id => dispatch(combineTerrainWith(id))}
      />
    )
  );
};
