import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {storedNames} from '@/components/layers/layerName';
import {Banner} from '@/components/messages/Banner';
import {Progress} from '@/components/messages/Progress';
import {useAsync} from '@/hooks/useAsync';
import {findGaps} from '@/model/downloads/findGaps';
import {mapsOf} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
import type {TileId} from '@/model/geo/types';
import {showError} from '@/runtime/notices';
import {tiles} from '@/runtime/tiles';
import {describeError} from '@/translations/describeError';

type Props = {
  /** Memoised: the disk is read again when it changes. */
  plan: DownloadPlan;
  /** Its maps that turned out to have nothing here. */
  emptyIds?: string[];
  onFetch: (gaps: TileId[]) => Promise<void>;
  isQuietWhenReady?: boolean;
};

/** Reads every tile of a plan from the disk, and gives the verdict. */
export const ReadyCheck = (props: Props) => {
  const {plan, emptyIds, onFetch, isQuietWhenReady} = props;
  const {t} = useTranslation();
  const {
    value: gaps,
    error,
    isLoading,
    progress,
  } = useAsync(useCallback(job => findGaps(tiles, plan, job), [plan]));

  const fetchGaps = {
    label: t('downloads.ready.fetch'),
    onPress: () => onFetch(gaps?.blocks ?? []).catch(showError),
  };

  if (error) return <Banner tone="error" message={describeError(error)} />;
  if (gaps?.blocks.length && !isLoading) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off"
        title={t('downloads.ready.no')}
        message={t('downloads.ready.gaps', {
          gaps: gaps.blocks.length,
          blocks: plan.blocks.length,
        })}
        action={fetchGaps}
      />
    );
  }
  if (isQuietWhenReady) return null;
  return isLoading ? (
    <Progress label={t('downloads.ready.checking')} share={progress} />
  ) : (
    <Banner
      tone="success"
      title={t('downloads.ready.yes')}
      message={t(
        gaps?.hasLandmarks
          ? 'downloads.ready.yes_message'
          : 'downloads.ready.no_landmarks',
        {names: storedNames(mapsOf({...plan, emptyIds}).stored)},
      )}
      action={gaps?.hasLandmarks ? undefined : fetchGaps}
    />
  );
};
