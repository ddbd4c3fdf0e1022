import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Text} from 'react-native-paper';

import {Choice} from '@/components/inputs/Choice';
import {Banner} from '@/components/messages/Banner';
import {Loading} from '@/components/messages/Loading';
import {ProfileChart, type Against} from '@/components/trip/ProfileChart';
import {useUnits} from '@/hooks/useUnits';
import {
  sampleAt,
  type LineProfile,
  type ProfileSample,
} from '@/model/recording/lineProfile';
import {
  formatDistance,
  formatDuration,
  formatHeight,
  formatSpeed,
} from '@/model/units/format';
import {colors} from '@/theme';

const LEAST_CHART_HEIGHT = 112;

type Props = {
  profile: LineProfile;
  isLoading: boolean;
  cursor?: ProfileSample;
  onCursor: (sample: ProfileSample) => void;
};

export const LineGraphs = ({profile, isLoading, cursor, onCursor}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const screen = useWindowDimensions();
  const [chosen, setChosen] = useState<Against>('alongM');
  const {samples, heights, stats} = profile;
  const hasTimes = stats.durationMs > 0;
  const against = hasTimes ? chosen : 'alongM';
  const chart = {
    samples,
    against,
    cursor,
    height: Math.max(LEAST_CHART_HEIGHT, screen.height / 7),
    onCursor: (value: number) => onCursor(sampleAt(samples, against, value)),
  };

  const caption = (title: string, value: string | false | undefined) => (
    <Text variant="labelMedium" style={styles.quiet}>
      {cursor && value
        ? t('recording.detail.reading', {
            title,
            value,
            place:
              against === 'alongM'
                ? formatDistance(cursor.alongM, units)
                : formatDuration(cursor.elapsedMs),
          })
        : title}
    </Text>
  );

  return (
    <>
      {heights !== 'missing' ? (
        <>
          {caption(
            t(
              heights === 'terrain'
                ? 'recording.detail.terrain_heights'
                : 'recording.figures.elevation',
            ),
            cursor && !isNaN(cursor.eleM) && formatHeight(cursor.eleM, units),
          )}
          <ProfileChart
            {...chart}
            plotted="eleM"
            label={t('recording.detail.elevation_graph')}
            testID="elevation-graph"
          />
        </>
      ) : isLoading ? (
        <Loading />
      ) : (
        <Banner tone="info" message={t('common.elevation_offline')} />
      )}
      {hasTimes && (
        <>
          <Choice
            hidesLabel
            label={t('recording.detail.against')}
            options={[
              {value: 'alongM', label: t('recording.detail.by_distance')},
              {value: 'elapsedMs', label: t('recording.detail.by_time')},
            ]}
            value={against}
            onChange={setChosen}
          />
          {caption(
            t('recording.detail.speed'),
            cursor && formatSpeed(cursor.speedMs, units),
          )}
          <ProfileChart
            {...chart}
            plotted="speedMs"
            label={t('recording.detail.speed_graph')}
          />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({quiet: {color: colors.textSecondary}});
