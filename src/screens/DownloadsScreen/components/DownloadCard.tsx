import {memo, useState} from 'react';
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
import {layersOver, mapsOf} from '@/model/downloads/plan';
import type {DownloadJob} from '@/model/downloads/types';
import {formatBytes} from '@/model/units/format';
import {downloader} from '@/runtime/downloads';
import {showError} from '@/runtime/notices';
import {joinSentences} from '@/translations/joinSentences';

const Completed = ({job}: {job: DownloadJob}) => {
  const {t} = useTranslation();
  // A recycled row may be given another job.
  const [checked, setChecked] = useState<DownloadJob>();
  const {empty} = mapsOf(job);
  const lacks = joinSentences([
    empty.length > 0 && t('downloads.empty_maps', {names: layerNames(empty)}),
    !job.hasTrails && t('downloads.no_trails'),
    !!job.skippedIds?.length && t('downloads.heights_skipped'),
  ]);
  return (
    <>
      {!!lacks && <Banner tone="info" message={lacks} />}
      {checked?.id === job.id ? (
        <ReadyCheck
          plan={checked}
          emptyIds={job.emptyIds}
          onFetch={gaps => downloader.repair(job.id, gaps)}
        />
      ) : (
        <Button
          variant="outlined"
          icon="fact-check"
          label={t('downloads.ready.ask')}
          onPress={() => setChecked(job)}
        />
      )}
    </>
  );
};

const Unfinished = ({job}: {job: DownloadJob}) => {
  const {t} = useTranslation();
  const isStopped = job.state === 'paused' || job.state === 'failed';
  const action = isStopped ? 'resume' : 'pause';
  return (
    <>
      <JobProgress job={job} />
      {!!job.updatedAt && <Text>{t('downloads.updating')}</Text>}
      <Button
        variant={isStopped ? 'filled' : 'outlined'}
        icon={isStopped ? 'play-arrow' : 'pause'}
        label={t(`downloads.${action}`)}
        onPress={() => downloader[action](job.id).catch(showError)}
      />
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
  const maps = isSettled ? mapsOf(job).stored : layersOver(job);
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
      <Text>{storedNames(maps)}</Text>
      {job.state === 'deleting' && <Loading />}
      {job.state === 'complete' && <Completed job={job} />}
      {!isSettled && <Unfinished job={job} />}
    </Card>
  );
});
