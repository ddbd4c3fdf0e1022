import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/messages/Banner';
import type {ToolWork} from '@/hooks/tools/useToolWork';
import type {Basis} from '@/model/sight/types';

type Props = {work: ToolWork<{basis: Basis}>; message?: string};

/** Shown while a result lacks some of its heights. */
export const GapBanner = ({work, message}: Props) => {
  const {t} = useTranslation();
  return (
    work.value?.basis.hasGaps && (
      <Banner
        tone="warning"
        message={message ?? t('common.elevation_offline')}
        action={{label: t('common.retry'), onPress: work.retry}}
      />
    )
  );
};
