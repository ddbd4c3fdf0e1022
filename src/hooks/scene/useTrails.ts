import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useUnits} from '@/hooks/useUnits';
import {EMPTY_SCENE, type Scene} from '@/model/scene/types';
import {trailScene} from '@/model/trails/trailScene';
import {trailTiles} from '@/model/trails/trailTiles';
import {sampleArchive} from '@/runtime/sampleArchive';
import {tileSource} from '@/runtime/tiles';

/** The trail map, at an opacity from 0 to 100. */
export const useTrails = (opacity: number, is3d = false): Scene => {
  const language = useTranslation().i18n.language === 'ja' ? 'ja' : 'en';
  const units = useUnits();
  return useMemo(() => {
    if (opacity === 0) return EMPTY_SCENE;
    const tiles = trailTiles(sampleArchive.serveWith(tileSource), is3d);
    return trailScene(tiles, {language, units, opacity: opacity / 100});
  }, [language, units, opacity, is3d]);
};
