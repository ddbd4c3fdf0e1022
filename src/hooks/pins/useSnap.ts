import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {LatLon} from '@/model/geo/types';
import {snapPin} from '@/model/pins/snap';
import type {Pin} from '@/model/pins/types';
import type {Camera} from '@/model/scene/types';
import {showError} from '@/runtime/notices';
import {records} from '@/runtime/records';
import {sightPorts} from '@/runtime/sight';
import {store} from '@/store';

/** The result finds what a finger meant. It never rejects. */
export const useSnap = () => {
  const {t, i18n} = useTranslation();
  const language = i18n.language === 'ja' ? 'ja' : 'en';
  return useCallback(
    (place: LatLon, camera: Camera, reach: number): Promise<Pin> => {
      const {fix} = store.getState().position;
      const position = fix
        ? {lat: fix.lat, lon: fix.lon, name: t('tools.pins.position')}
        : undefined;
      return snapPin(
        {...sightPorts, records},
        {place, camera, reach, position, language},
      ).catch(error => {
        showError(error);
        return place;
      });
    },
    [t, language],
  );
};
