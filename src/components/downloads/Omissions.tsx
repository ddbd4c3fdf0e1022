import {useTranslation} from 'react-i18next';

import {layerNames} from '@/components/layers/layerName';
import {Banner} from '@/components/messages/Banner';
import {mapsOf, trailsLack} from '@/model/downloads/plan';
import type {DownloadJob, DownloadPlan} from '@/model/downloads/types';
import type {MapLayer} from '@/model/layers/types';
import {joinSentences} from '@/translations/joinSentences';

type Props = {
  /** Layers in use that may not be stored. */
  barred: MapLayer[];
  /** Given, it is checked for a map with trails, and for empty maps. */
  plan?: DownloadPlan & Pick<DownloadJob, 'emptyIds'>;
};

/** What will be missing offline however well the download goes. */
export const Omissions = ({barred, plan}: Props) => {
  const {t} = useTranslation();
  const lack = plan && trailsLack(plan);
  const empty = plan ? mapsOf(plan).empty : [];
  const message = joinSentences([
    empty.length > 0 && t('downloads.empty_maps', {names: layerNames(empty)}),
    barred.length > 0 &&
      t('downloads.pick.left_out', {names: layerNames(barred)}),
    lack && t(`downloads.pick.${lack}`),
  ]);
  return !!message && <Banner tone="warning" message={message} />;
};
