import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {ToolbarButton} from '@/components/buttons/ToolbarButton';
import {Figure} from '@/components/layout/Figure';
import {Banner} from '@/components/messages/Banner';
import {formatMoment, nameForNew} from '@/components/records/itemName';
import {FigureRow, UNKNOWN_FIGURE} from '@/components/trip/FigureRow';
import {useNow} from '@/hooks/useNow';
import {useAppSelector} from '@/hooks/useStore';
import {useUnits} from '@/hooks/useUnits';
import {usePositionActions, useWhereabouts} from '@/hooks/useWhereabouts';
import {formatLatLon, formatMgrs} from '@/model/geo/coordinates';
import {formatDegreesMinutesSeconds} from '@/model/geo/degreesMinutesSeconds';
import {bearingDeg, distanceM} from '@/model/geo/sphere';
import type {Fix} from '@/model/recording/types';
import {formatDistance, formatHeight} from '@/model/units/format';
import {colors} from '@/theme';
import {describeBearing} from '@/translations/describeGuidance';
import {describeSpan} from '@/translations/describeSpan';

const OLD_FIX_MS = 60_000;
/** A direction from nearer than this is only the receiver's error. */
const AT_PLACE_M = 20;

type Props = {fix: Fix; onMarked: () => void};

export const PositionReport = ({fix, onMarked}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const ageMs = Math.max(useNow(1000) - fix.time, 0);
  const isSimulated = useAppSelector(state => !!state.position.simulation);
  const {places, groundM} = useWhereabouts(fix);
  const {copy, share, mark} = usePositionActions();

  const coordinates = [
    {label: t('safety.here.degrees'), value: formatLatLon(fix)},
    {label: t('safety.here.dms'), value: formatDegreesMinutesSeconds(fix)},
    {label: t('safety.here.mgrs'), value: formatMgrs(fix)},
  ].filter(({value}) => value);
  const eleM = fix.ele ?? groundM;
  const isGround = fix.ele === undefined && groundM !== undefined;
  const figures = [
    {
      label: t(isGround ? 'safety.here.ground' : 'recording.figures.elevation'),
      value: eleM === undefined ? UNKNOWN_FIGURE : formatHeight(eleM, units),
    },
    {
      label: t('safety.here.accuracy'),
      value: `±${formatHeight(fix.accuracyM, units)}`,
    },
  ];
  const directions = places.map(place => {
    const awayM = distanceM(place, fix);
    return t(awayM < AT_PLACE_M ? 'safety.here.at' : 'safety.here.from', {
      name: place.name,
      distance: formatDistance(awayM, units),
      direction: describeBearing(bearingDeg(place, fix)),
    });
  });
  const text = () =>
    [
      ...(isSimulated ? [t('recording.simulation.badge')] : []),
      ...[...coordinates, ...figures].map(it => `${it.label}: ${it.value}`),
      ...directions,
      t('safety.here.taken', {when: formatMoment(fix.time)}),
    ].join('\n');

  return (
    <>
      {isSimulated && (
        <Banner
          tone="info"
          icon="science"
          message={t('safety.here.simulated')}
        />
      )}
      {ageMs > OLD_FIX_MS && (
        <Banner
          tone="warning"
          icon="gps-off"
          message={t('safety.here.old', {age: describeSpan(ageMs)})}
        />
      )}
      {coordinates.map(({label, value}, index) => (
        <View key={label}>
          <Text variant="labelMedium" style={styles.label}>
            {label}
          </Text>
          <Text
            selectable
            variant={index === 0 ? 'headlineSmall' : 'titleLarge'}
            style={[styles.value, index === 0 && styles.first]}>
            {value}
          </Text>
        </View>
      ))}
      <FigureRow>
        {figures.map(figure => (
          <Figure key={figure.label} {...figure} />
        ))}
        <Figure label={t('safety.here.age')} value={describeSpan(ageMs)} />
      </FigureRow>
      {directions.map(direction => (
        <Text key={direction} variant="bodyLarge">
          {direction}
        </Text>
      ))}
      <View style={styles.actions}>
        <ToolbarButton
          icon="content-copy"
          label={t('safety.here.copy')}
          onPress={() => copy(text())}
        />
        <ToolbarButton
          icon="share"
          label={t('safety.here.share')}
          onPress={() => share(text())}
        />
        <ToolbarButton
          icon="add-location-alt"
          label={t('safety.here.mark')}
          disabled={isSimulated}
          onPress={() => {
            onMarked();
            void mark(fix, eleM, nameForNew('point'));
          }}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  label: {color: colors.textSecondary},
  value: {fontVariant: ['tabular-nums']},
  first: {fontWeight: '700'},
  actions: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
