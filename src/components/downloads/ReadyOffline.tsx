import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {JobProgress} from '@/components/downloads/JobProgress';
import {Omissions} from '@/components/downloads/Omissions';
import {ReadyCheck} from '@/components/downloads/ReadyCheck';
import {Banner} from '@/components/messages/Banner';
import {itemName} from '@/components/records/itemName';
import {useChosenLayers} from '@/hooks/useChosenLayers';
import {useItemBlocks} from '@/hooks/useItemBlocks';
import {useAppSelector} from '@/hooks/useStore';
import {barredLayers, estimate, isCoveredBy} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
import type {TileId} from '@/model/geo/types';
import {downloader} from '@/runtime/downloads';
import {newId} from '@/services/ids/newId';
import {describeError} from '@/translations/describeError';

type Props = {
  itemId: string;
  /** Checks without being asked, and shows only what is wrong. */
  isQuietWhenReady?: boolean;
};

const ItemCheck = ({itemId, isQuietWhenReady}: Props) => {
  const {t} = useTranslation();
  const {value, error} = useItemBlocks(itemId);
  const {maps} = useChosenLayers();
  const jobs = useAppSelector(state => state.downloads.jobs);
  const layerIds = maps.map(({id}) => id).join(' ');
  // What the user has chosen to do without is not asked for again here.
  const skippedIds = (jobs ?? []).flatMap(job => job.skippedIds ?? []);
  const unavailableIds = useAppSelector(state => state.layers.unavailableIds);
  const forgone = skippedIds
    .filter(id => unavailableIds.includes(id))
    .join(' ');
  // Enough never to be hatched, and the least to fetch at a trailhead.
  const plan = useMemo(
    (): DownloadPlan | undefined =>
      value && {
        blocks: value.blocks,
        layerIds: layerIds.split(' '),
        detail: 'light',
        skippedIds: forgone ? forgone.split(' ') : undefined,
      },
    [value, layerIds, forgone],
  );

  if (error) return <Banner tone="error" message={describeError(error)} />;
  if (!value || !plan) return null;
  if (estimate(plan.blocks.length, plan).isOverLimit) {
    return <Banner tone="warning" message={t('downloads.ready.too_long')} />;
  }

  const covering = (jobs ?? []).filter(
    job => job.state !== 'deleting' && isCoveredBy(plan, job),
  );
  const unfinished = covering.filter(
    job => job.problem !== 'landmarks' && !job.updatedAt,
  );
  const underWay = unfinished.find(
    job => job.state === 'running' || job.state === 'queued',
  );
  const emptyIds = covering.flatMap(job =>
    job.state === 'complete' ? (job.emptyIds ?? []) : [],
  );
  const subject = t('downloads.ready.subject');
  const stopped = unfinished.find(job => job.problem);
  const fetchGaps = (gaps: TileId[]) =>
    covering.length > 0
      ? downloader.repair(covering[0].id, gaps)
      : downloader.add(newId(), itemName(value.item), plan);

  return (
    <>
      {underWay ? (
        <JobProgress job={underWay} subject={subject} />
      ) : (
        <ReadyCheck
          plan={plan}
          emptyIds={emptyIds}
          isQuietWhenReady={isQuietWhenReady}
          onFetch={fetchGaps}
        />
      )}
      {!underWay && stopped && <JobProgress job={stopped} subject={subject} />}
      <Omissions
        plan={isQuietWhenReady ? undefined : {...plan, emptyIds}}
        barred={barredLayers(maps)}
      />
    </>
  );
};

/** Checks the disk for a track, route or point, and offers to fetch the gaps. */
export const ReadyOffline = (props: Props) => {
  const {t} = useTranslation();
  const [isAsked, setIsAsked] = useState(false);
  return isAsked || props.isQuietWhenReady ? (
    <ItemCheck {...props} />
  ) : (
    <Button
      variant="outlined"
      icon="fact-check"
      label={t('downloads.ready.ask')}
      onPress={() => setIsAsked(true)}
    />
  );
};
