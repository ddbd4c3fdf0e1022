import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {ReadyOffline} from '@/components/downloads/ReadyOffline';
import {MapDock} from '@/components/layout/MapDock';
import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {Banner} from '@/components/messages/Banner';
import {Loading} from '@/components/messages/Loading';
import {DetailActions} from '@/components/records/DetailActions';
import {FramedMap} from '@/components/records/FramedMap';
import {itemName} from '@/components/records/itemName';
import {ItemScreen} from '@/components/records/ItemScreen';
import {useItemFeatures} from '@/hooks/scene/useRecordFeatures';
import {useLineProfile} from '@/hooks/useLineProfile';
import {useTrackGaps} from '@/hooks/useTrackGaps';
import type {ProfileSample} from '@/model/recording/lineProfile';
import type {Route, Track} from '@/model/records/types';
import {dotScene} from '@/model/scene/featureScene';
import {composeScene} from '@/model/scene/style';
import type {Viewport} from '@/model/scene/types';
import {LineActions} from '@/screens/TrackDetailScreen/components/LineActions';
import {LineFigures} from '@/screens/TrackDetailScreen/components/LineFigures';
import {LineGraphs} from '@/screens/TrackDetailScreen/components/LineGraphs';
import {TrackGaps} from '@/screens/TrackDetailScreen/components/TrackGaps';
import {colors} from '@/theme';
import {describeError} from '@/translations/describeError';

const DOT_RADIUS = 7;

const LineDetail = ({line}: {line: Track | Route}) => {
  const {t} = useTranslation();
  const {profile, isLoading, error} = useLineProfile(line);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [cursor, setCursor] = useState<ProfileSample>();
  const drawn = useItemFeatures(viewport, line.id);
  const gaps = useTrackGaps(line);
  const scene = useMemo(
    () =>
      composeScene([
        drawn,
        // Tells the way that Navigate will go.
        dotScene('start', line.points.slice(0, 1), colors.primary, DOT_RADIUS),
        gaps &&
          dotScene(
            'gaps',
            gaps.map(({from}) => from),
            colors.warning,
            DOT_RADIUS,
          ),
        cursor && dotScene('cursor', [cursor], colors.navy, DOT_RADIUS),
      ]),
    [drawn, line, gaps, cursor],
  );
  const track = line.kind === 'track' ? line : undefined;
  const isOpen = !!track && track.state !== 'done';
  const hasPoints = line.points.length > 0;

  return (
    <Screen title={itemName(line)} actions={<DetailActions item={line} />}>
      <MapDock>
        <FramedMap itemId={line.id} scene={scene} onSettle={setViewport} />
        <MapPanel>
          {track?.isSimulated && (
            <Banner
              tone="info"
              icon="science"
              message={t('recording.simulation.label')}
            />
          )}
          {isOpen && (
            <Banner tone="info" message={t('recording.detail.still_open')} />
          )}
          {!!error && <Banner tone="error" message={describeError(error)} />}
          {!profile && !error && <Loading />}
          {profile && hasPoints && (
            <>
              <LineFigures profile={profile} />
              <LineGraphs
                profile={profile}
                isLoading={isLoading}
                cursor={cursor}
                onCursor={setCursor}
              />
            </>
          )}
          {gaps && <TrackGaps gaps={gaps} />}
          {hasPoints && <ReadyOffline itemId={line.id} />}
          {!!line.note && <Text selectable>{line.note}</Text>}
        </MapPanel>
      </MapDock>
      {hasPoints && !isOpen && <LineActions line={line} />}
    </Screen>
  );
};

export const TrackDetailScreen = ({id}: {id: string}) => (
  <ItemScreen id={id} kinds={['track', 'route']}>
    {line => <LineDetail line={line} />}
  </ItemScreen>
);
