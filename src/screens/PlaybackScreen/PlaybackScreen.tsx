import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '@/components/layout/Screen';
import {EmptyState} from '@/components/messages/EmptyState';
import {Loading} from '@/components/messages/Loading';
import {itemName} from '@/components/records/itemName';
import {ItemScreen} from '@/components/records/ItemScreen';
import {useAsync} from '@/hooks/useAsync';
import {timelineOf} from '@/model/playback/timeline';
import {travelledPoints} from '@/model/recording/jumpFilter';
import {pointsToMeasure} from '@/model/recording/lineProfile';
import type {Line} from '@/model/records/splitJoin';
import {Player} from '@/screens/PlaybackScreen/components/Player';

const Playback = ({line}: {line: Line}) => {
  const {t} = useTranslation();
  const {value: timeline, isLoading} = useAsync(
    useCallback(
      async job =>
        timelineOf(await travelledPoints(pointsToMeasure(line), job), job),
      [line],
    ),
  );
  if (timeline) return <Player id={line.id} timeline={timeline} />;
  return isLoading ? (
    <Loading />
  ) : (
    <EmptyState icon="timeline" message={t('records.playback.too_short')} />
  );
};

export const PlaybackScreen = ({id}: {id: string}) => (
  <ItemScreen id={id} kinds={['track', 'route']}>
    {line => (
      <Screen title={itemName(line)}>
        <Playback line={line} />
      </Screen>
    )}
  </ItemScreen>
);
