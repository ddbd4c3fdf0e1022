import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {JobProgress} from '@/components/downloads/JobProgress';
import {ReadyCheck} from '@/components/downloads/ReadyCheck';
import {Banner} from '@/components/messages/Banner';
import {itemName} from '@/components/records/itemName';
import {useChosenLayers} from '@/hooks/useChosenLayers';
import {useDownloader, useGaps} from '@/hooks/useDownloads';
import {useItemBlocks} from '@/hooks/useItemBlocks';
import {useAppSelector} from '@/hooks/useStore';
import {MAX_BLOCKS} from '@/model/downloads/estimate';
import type {Gaps} from '@/model/downloads/findGaps';
import {planForLine, planToCheck} from '@/model/downloads/linePlans';
import {isCoveredBy} from '@/model/downloads/plan';
import type {TileId} from '@/model/geo/types';
import {describeError} from '@/translations/describeError';

type Props = {
  itemId: string;
  /** Checks without being asked, and shows only what is wrong. */
  isQuietWhenReady?: boolean;
  isAskedAtOnce?: boolean;
  /** Shown in place of all else, while there are gaps that no download is filling. */
  briefWarning?: ReactNode;
};

type LineProps = Omit<Props, 'itemId'> & {name: string; blocks: TileId[]};

const LineCheck = ({
  name,
  blocks,
  isQuietWhenReady,
  briefWarning,
}: LineProps) => {
  const {t} = useTranslation();
  const {repair, downloadAs} = useDownloader();
  const {maps} = useChosenLayers();
  const jobs = useAppSelector(state => state.downloads.jobs) ?? [];
  const unavailableIds = useAppSelector(state => state.layers.unavailableIds);
  // What the user has chosen to do without is not asked for again here.
  const forgone = jobs
    .flatMap(job => job.skippedIds ?? [])
    .filter(id => unavailableIds.includes(id))
    .join(' ');
  const plan = useMemo(
    () => planToCheck(blocks, maps, forgone ? forgone.split(' ') : undefined),
    [blocks, maps, forgone],
  );
  const covering = jobs.filter(
    job => job.state !== 'deleting' && isCoveredBy(plan, job),
  );
  const isCovered = covering.length > 0;
  const toFetch = useMemo(
    () => (isCovered ? plan : planForLine(plan, maps)),
    [isCovered, plan, maps],
  );
  const check = useGaps(plan, toFetch);

  const unfinished = covering.filter(
    job => job.state !== 'complete' && job.problem !== 'landmarks',
  );
  const underWay = unfinished.find(
    job => job.state === 'running' || job.state === 'queued',
  );
  const stopped = unfinished.find(job => job.problem);
  const isReady = !check.isLoading && check.value?.blocks.length === 0;
  if (briefWarning) {
    return !underWay && !!check.value?.blocks.length && briefWarning;
  }
  const subject = t('downloads.ready.subject');
  if (underWay && !isReady)
    return <JobProgress job={underWay} subject={subject} />;

  const emptyIds = covering.flatMap(job =>
    job.state === 'complete' ? (job.emptyIds ?? []) : [],
  );
  const fetchGaps = (gaps: Gaps) =>
    isCovered
      ? repair((unfinished[0] ?? covering[0]).id, gaps)
      : downloadAs(name, toFetch, gaps.bytes);
  // Only its first blocks have been checked.
  if (blocks.length > MAX_BLOCKS && isReady) {
    return <Banner tone="warning" message={t('downloads.ready.too_long')} />;
  }
  return (
    <>
      <ReadyCheck
        plan={{...plan, emptyIds}}
        check={check}
        isQuietWhenReady={isQuietWhenReady}
        onFetch={fetchGaps}
      />
      {stopped && !isReady && <JobProgress job={stopped} subject={subject} />}
    </>
  );
};

const ItemCheck = ({itemId, ...props}: Props) => {
  const {value, error} = useItemBlocks(itemId);
  if (error) return <Banner tone="error" message={describeError(error)} />;
  return (
    value && (
      <LineCheck name={itemName(value.item)} blocks={value.blocks} {...props} />
    )
  );
};

/** Checks the disk for a track, route or point, and offers to fetch the gaps. */
export const ReadyOffline = (props: Props) => {
  const {t} = useTranslation();
  const [isAsked, setIsAsked] = useState(!!props.isAskedAtOnce);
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
