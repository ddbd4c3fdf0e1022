import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {setStringAsync} from 'expo-clipboard';

import {useAsync} from '@/hooks/useAsync';
import {useItems} from '@/hooks/useRecords';
import type {Job} from '@/model/async/pacer';
import type {LatLon} from '@/model/geo/types';
import type {Fix} from '@/model/recording/types';
import {nearestPlace} from '@/model/search/nearestPlace';
import {referencesFor} from '@/model/trip/references';
import {elevation} from '@/runtime/elevation';
import {showError, showNotice} from '@/runtime/notices';
import {freshBase} from '@/runtime/recordEdits';
import {records} from '@/runtime/records';
import {tileSource} from '@/runtime/tiles';
import {sharing} from '@/services/sharing/sharing';

/** About 10 m, so that a receiver's jitter starts no new look-up. */
const rounded = (degrees: number) => Math.round(degrees * 1e4) / 1e4;

/** The named places that a position can be told from, and the ground's height there. */
export const useWhereabouts = (here: LatLon) => {
  const language = useTranslation().i18n.language === 'ja' ? 'ja' : 'en';
  const lat = rounded(here.lat);
  const lon = rounded(here.lon);
  const near = useMemo(() => ({lat, lon}), [lat, lon]);
  const {value: nearest} = useAsync(
    useCallback(
      (job: Job) => nearestPlace(tileSource, near, {signal: job.signal}),
      [near],
    ),
  );
  const {value: samples} = useAsync(
    useCallback(({signal}: Job) => elevation.sample([near], {signal}), [near]),
  );
  const mapped = nearest?.place;
  const ground = samples?.[0];
  const saved = useItems({kinds: ['point']}).value;
  const places = useMemo(
    () =>
      referencesFor(
        near,
        mapped && {...mapped, name: mapped.names[language]},
        saved ?? [],
      ),
    [near, mapped, language, saved],
  );
  const groundM =
    ground && !Number.isNaN(ground.eleM) ? ground.eleM : undefined;
  return {places, groundM};
};

/** Ways to pass a position on. None waits on the network. */
export const usePositionActions = () => {
  const {t} = useTranslation();
  const tell = (work: Promise<unknown>, notice: string) =>
    work.then(() => showNotice(notice), showError);
  return {
    copy: (text: string) => tell(setStringAsync(text), t('safety.here.copied')),
    share: (text: string) => sharing.shareText(text).catch(showError),
    mark: ({lat, lon, time}: Fix, ele: number | undefined, name: string) =>
      tell(
        records.apply({
          items: [{...freshBase(name), kind: 'point', lat, lon, ele, time}],
        }),
        t('safety.here.marked', {name}),
      ),
  };
};
