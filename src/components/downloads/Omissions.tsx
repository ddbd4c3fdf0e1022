import {useTranslation} from 'react-i18next';

import {layerNames} from '@/components/layers/layerName';
import {Banner} from '@/components/messages/Banner';
import {trailsLack} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
import type {MapLayer} from '@/model/layers/types';

type Props = {
  /** Layers in use that may not be stored. */
  barred: MapLayer[];
  /** Given, it is checked for a map with trails. */
  plan?: DownloadPlan;
};

/** What will be missing offline however well the download goes. */
export const Omissions = ({barred, plan}: Props) => {
  const {t} = useTranslation();
  const lack = plan && trailsLack(plan);
  const message = [
    barred.length > 0 &&
      t('downloads.pick.left_out', {names: layerNames(barred)}),
    lack && t(`downloads.pick.${lack}`),
  ]
    .filter(Boolean)
    .join(' ');
  return !!message && <Banner tone="warning" message={message} />;
};
