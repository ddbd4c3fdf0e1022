import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {JobProgress} from '@/components/downloads/JobProgress';
import {ReadyCheck} from '@/components/downloads/ReadyCheck';
import {layerNames, storedNames} from '@/components/layers/layerName';
import {Card} from '@/components/layout/Card';
import {Banner} from '@/components/messages/Banner';
import {Loading} from '@/components/messages/Loading';
import {useChosenLayers} from '@/hooks/useChosenLayers';
import {useDownloader, useGaps} from '@/hooks/useDownloads';
import {
  lacksTrails,
  mapsOf,
  skippedHeights,
  storableIds,
} from '@/model/downloads/plan';
import type {DownloadJob} from '@/model/downloads/types';
import {formatBytes} from '@/model/units/format';
import {joinSentences} from '@/translations/joinSentences';

/** Checks the download's own maps, and those that the map now shows. */
const AreaCheck = ({job}: {job: DownloadJob}) => {
  const {repair} = useDownloader();
  const {maps} = useChosenLayers();
  const {blocks, layerIds, detail, heights, skippedIds, emptyIds} = job;
  const plan = useMemo(() => {
    const ids = new Set([...layerIds, ...storableIds(maps, {blocks})]);
    return {blocks, layerIds: [...ids], detail, heights, skippedIds};
  }, [blocks, layerIds, detail, heights, skippedIds, maps]);
  return (
    <ReadyCheck
      plan={{...plan, emptyIds}}
      check={useGaps(plan)}
      onFetch={gaps => repair(job.id, gaps, plan.layerIds)}
    />
  );
};

const Completed = ({job}: {job: DownloadJob}) => {
  const {t} = useTranslation();
  // A recycled row may be given another job.
  const [checkedId, setCheckedId] = useState<string>();
  const isChecked = checkedId === job.id;
  const {empty} = mapsOf(job);
  const lacks = joinSentences([
    empty.length > 0 && t('downloads.empty_maps', {names: layerNames(empty)}),
    lacksTrails(job) && !isChecked && t('downloads.no_trails'),
    !!skippedHeights(job) && t('downloads.heights_skipped'),
  ]);
  return (
    <>
      {!!lacks && (
        <Banner tone={lacksTrails(job) ? 'warning' : 'info'} message={lacks} />
      )}
      {isChecked ? (
        <AreaCheck job={job} />
      ) : (
        <Button
          variant="outlined"
          icon="fact-check"
          label={t('downloads.ready.ask')}
          onPress={() => setCheckedId(job.id)}
        />
      )}
    </>
  );
};

const Unfinished = ({job}: {job: DownloadJob}) => {
  const {t} = useTranslation();
  const {showError, ...downloader} = useDownloader();
  const isStopped = job.state === 'paused' || job.state === 'failed';
  const action = isStopped ? 'resume' : 'pause';
  return (
    <>
      <JobProgress job={job} />
      {!!job.updatedAt && <Text>{t('downloads.updating')}</Text>}
      <Button
        variant={isStopped ? 'filled' : 'outlined'}
        icon={isStopped ? 'play-arrow' : 'pause'}
        label={t(
          `downloads.${job.problem === 'next_part' ? 'next_part' : action}`,
        )}
        onPress={() => downloader[action](job.id).catch(showError)}
      />
      {!!job.updatedAt && (
        <Button
          variant="text"
          label={t('downloads.cancel_update')}
          onPress={() => downloader.cancelUpdate(job.id).catch(showError)}
        />
      )}
    </>
  );
};

type Props = {job: DownloadJob; onOptions: (job: DownloadJob) => void};

export const DownloadCard = memo(function DownloadCard({
  job,
  onOptions,
}: Props) {
  const {t} = useTranslation();
  const isSettled = job.state === 'complete' || job.state === 'deleting';
  const maps = mapsOf(isSettled ? job : {...job, emptyIds: []}).stored;
  const facts = [
    isSettled && t(`downloads.states.${job.state}`),
    t('downloads.blocks', {count: job.blocks.length}),
    formatBytes(job.bytes),
  ];
  return (
    <Card
      title={job.name}
      action={
        <IconButton
          icon="more-vert"
          label={t('downloads.options', {name: job.name})}
          onPress={() => onOptions(job)}
        />
      }>
      <Text variant="titleSmall" testID="download-facts">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Text>{`${storedNames(maps)} · ${t(`downloads.pick.heights_summary.${job.heights}`)}`}</Text>
      {job.state === 'deleting' && <Loading />}
      {job.state === 'complete' && <Completed job={job} />}
      {!isSettled && <Unfinished job={job} />}
    </Card>
  );
});
