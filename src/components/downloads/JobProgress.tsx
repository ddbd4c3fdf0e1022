import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {setNames} from '@/components/layers/layerName';
import {Banner} from '@/components/messages/Banner';
import {Progress} from '@/components/messages/Progress';
import {useDownloader} from '@/hooks/useDownloads';
import {remainingBytes} from '@/model/downloads/jobChanges';
import {canDoWithout} from '@/model/downloads/plan';
import type {DownloadJob} from '@/model/downloads/types';
import {formatBytes} from '@/model/units/format';

type Props = {
  job: DownloadJob;
  /** Says what the bar is about, away from the download's own card. */
  subject?: string;
};

/** How far an unfinished download has come, and what holds it up. */
export const JobProgress = ({job, subject}: Props) => {
  const {t} = useTranslation();
  const {showError, ...downloader} = useDownloader();
  const {state, problem, timeLeftMs, goneIds = []} = job;
  const isStopped = state === 'paused' || state === 'failed';
  const isExpected = problem === 'landmarks' || problem === 'next_part';
  const troubleTone = isStopped ? 'error' : 'warning';
  const share = Math.min(0.99, job.done / job.total);
  const words = [t(`downloads.states.${state}`), `${Math.floor(share * 100)}%`];
  if (subject) words.unshift(subject);
  if (state === 'running' && timeLeftMs) {
    const minutes = Math.ceil(timeLeftMs / 60_000);
    const hours = Math.round(minutes / 30) / 2;
    words.push(
      minutes < 100
        ? t('downloads.minutes_left', {minutes})
        : t('downloads.hours_left', {hours}),
    );
  }
  const mayFinish = problem === 'unavailable' && canDoWithout(job, goneIds);
  return (
    <>
      <Progress label={words.join(' · ')} share={share} />
      {problem && (
        <Banner
          tone={isExpected ? 'info' : troubleTone}
          message={t(`downloads.problems.${problem}`, {
            names: setNames(goneIds),
            size: formatBytes(remainingBytes(job)),
          })}
        />
      )}
      {problem === 'metered' && (
        <Button
          icon="signal-cellular-alt"
          label={t('downloads.use_metered')}
          onPress={() => downloader.allowMetered(job.id).catch(showError)}
        />
      )}
      {mayFinish && (
        <Button
          variant="outlined"
          label={t('downloads.finish_without')}
          onPress={() => downloader.finishWithoutGone(job.id).catch(showError)}
        />
      )}
    </>
  );
};
