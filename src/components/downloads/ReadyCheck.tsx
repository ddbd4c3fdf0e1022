import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {layerNames, setNames, storedNames} from '@/components/layers/layerName';
import {Banner} from '@/components/messages/Banner';
import {Progress} from '@/components/messages/Progress';
import type {Async} from '@/hooks/useAsync';
import {useChosenLayers} from '@/hooks/useChosenLayers';
import {useDownloader} from '@/hooks/useDownloads';
import type {Gaps} from '@/model/downloads/findGaps';
import {mapsOf, skippedHeights, unshownOffline} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
import {formatBytes} from '@/model/units/format';
import {describeError} from '@/translations/describeError';
import {joinSentences} from '@/translations/joinSentences';

type Props = {
  /** With the maps that turned out to have nothing here. */
  plan: DownloadPlan & {emptyIds?: string[]};
  check: Async<Gaps>;
  onFetch: (gaps: Gaps) => Promise<void>;
  isQuietWhenReady?: boolean;
};

/** The verdict on whether what the map now shows will be there with no signal. */
export const ReadyCheck = ({plan, check, onFetch, isQuietWhenReady}: Props) => {
  const {t} = useTranslation();
  const {showError} = useDownloader();
  const shown = useChosenLayers();
  const {value: gaps, error, isLoading, progress} = check;

  if (error) return <Banner tone="error" message={describeError(error)} />;
  if (isLoading || !gaps) {
    return (
      !isQuietWhenReady && (
        <Progress label={t('downloads.ready.checking')} share={progress} />
      )
    );
  }

  const unshown = unshownOffline(shown, plan);
  const warning = joinSentences([
    unshown.length > 0 &&
      t('downloads.pick.left_out', {names: layerNames(unshown)}),
    unshown.some(layer => layer === shown.base) &&
      t('downloads.ready.falls_back'),
  ]);
  const hasGaps = gaps.blocks.length > 0;
  const counts = {gaps: gaps.blocks.length, blocks: plan.blocks.length};
  const size = t('downloads.ready.size', {size: formatBytes(gaps.bytes)});
  const fetchGaps = {
    label: t('downloads.ready.fetch'),
    onPress: () => onFetch(gaps).catch(showError),
  };
  const notReady = {
    tone: 'warning',
    icon: 'cloud-off',
    title: t('downloads.ready.no'),
  } as const;

  if (isQuietWhenReady) {
    if (hasGaps)
      return <Banner {...notReady} message={size} action={fetchGaps} />;
    return !!warning && <Banner tone="warning" message={warning} />;
  }

  const {stored} = mapsOf({...plan, skippedIds: skippedHeights(plan)});
  return (
    <>
      {hasGaps ? (
        <Banner
          {...notReady}
          message={joinSentences([
            t('downloads.ready.missing', {names: setNames(gaps.setIds)}),
            t('downloads.ready.gaps', counts),
            warning,
            size,
          ])}
        />
      ) : (
        <Banner
          tone={warning ? 'warning' : 'success'}
          title={t(warning ? 'downloads.ready.partly' : 'downloads.ready.yes')}
          message={joinSentences([
            warning,
            t('downloads.ready.yes_message', {names: storedNames(stored)}),
            !gaps.hasLandmarks && t('downloads.ready.no_landmarks'),
            !gaps.hasLandmarks && size,
          ])}
        />
      )}
      {(hasGaps || !gaps.hasLandmarks) && (
        <Button variant="outlined" icon="download" {...fetchGaps} />
      )}
    </>
  );
};
