import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/messages/Banner';
import {Progress} from '@/components/messages/Progress';
import type {DownloadJob} from '@/model/downloads/types';
import {formatDuration} from '@/model/units/format';

/** How far an unfinished download has come, and what holds it up. */
export const JobProgress = ({job}: {job: DownloadJob}) => {
  const {t} = useTranslation();
  const {state, problem, timeLeftMs} = job;
  const share = Math.min(0.99, job.done / job.total);
  const words = [t(`downloads.states.${state}`), `${Math.floor(share * 100)}%`];
  if (state === 'running' && timeLeftMs) {
    words.push(t('downloads.time_left', {time: formatDuration(timeLeftMs)}));
  }
  return (
    <>
      <Progress label={words.join(' · ')} share={share} />
      {problem && (
        <Banner
          tone={state === 'paused' || state === 'failed' ? 'error' : 'warning'}
          message={t(`downloads.problems.${problem}`)}
        />
      )}
    </>
  );
};
