import {useTranslation} from 'react-i18next';

import {layerNames} from '@/components/layers/layerName';
import {Banner} from '@/components/messages/Banner';
import {useLeftOutLayers} from '@/hooks/scene/useFallback';
import {useChosenLayers} from '@/hooks/useChosenLayers';
import {useAppSelector} from '@/hooks/useStore';
import {contains} from '@/model/geo/bounds';
import {SAMPLE_WATERS} from '@/model/sample/island';
import {FUJI} from '@/model/scene/camera';
import type {Camera} from '@/model/scene/types';
import {joinSentences} from '@/translations/joinSentences';

type Props = {camera: Camera; onGoTo: (camera: Camera) => void};

/** Over the map: why it shows something other than what the user chose. */
export const OfflineNotices = ({camera, onGoTo}: Props) => {
  const {t} = useTranslation();
  const {layers, hasFallenBack} = useLeftOutLayers(
    useChosenLayers(false, camera),
    camera,
  );
  const isSampleUnasked = useAppSelector(
    state => state.downloads.isSampleUnasked,
  );

  if (isSampleUnasked && contains(SAMPLE_WATERS, camera)) {
    const action = {
      label: t('downloads.sample.leave'),
      onPress: () => onGoTo(FUJI),
    };
    return (
      <Banner tone="info" message={t('downloads.sample.why')} action={action} />
    );
  }
  if (layers.length === 0) return null;
  const message = joinSentences([
    t('downloads.offline.left_out', {names: layerNames(layers)}),
    hasFallenBack && t('downloads.offline.terrain_instead'),
  ]);
  return <Banner tone="warning" icon="cloud-off" message={message} />;
};
