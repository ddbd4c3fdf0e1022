import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Figure} from '@/components/layout/Figure';
import {Banner} from '@/components/messages/Banner';
import {BasisNote} from '@/components/tools/BasisNote';
import {HeightField} from '@/components/tools/HeightField';
import {Note} from '@/components/tools/Note';
import {ProfileChart} from '@/components/tools/ProfileChart';
import {ResultArea} from '@/components/tools/ResultArea';
import {WorkStatus} from '@/components/tools/WorkStatus';
import {useUnits} from '@/hooks/useUnits';
import {surfaceOf} from '@/model/sight/surface';
import {formatHeight, METRES_PER_FOOT} from '@/model/units/format';
import {DroneLegend} from '@/screens/SimulationScreen/components/DroneLegend';
import type {useDrone} from '@/screens/SimulationScreen/hooks/useDrone';
import {colors, spacing} from '@/theme';

type Props = ReturnType<typeof useDrone> & {pointCount: number};

export const DroneControls = (props: Props) => {
  const {takeOff, flight, ceiling, clearanceM, cellM, pointCount} = props;
  const {t} = useTranslation();
  const units = useUnits();
  const height = (metres: number) => formatHeight(metres, units);
  const profile = flight.value;
  const lines = useMemo(() => {
    if (!profile || clearanceM === undefined || ceiling?.lacks) return [];
    const {xs, ys} = surfaceOf(profile);
    const lowest = ys.map(eleM => eleM + clearanceM);
    return [{xs, ys: lowest, color: colors.secondary}];
  }, [profile, clearanceM, ceiling]);
  // Rounded up, since a height that is too low is no clearance.
  const unitM = units === 'metric' ? 1 : METRES_PER_FOOT;
  const needed =
    ceiling?.neededM === undefined
      ? undefined
      : height(Math.ceil(ceiling.neededM / unitM) * unitM);
  const basis = profile ?? takeOff.value;

  return (
    <>
      <View style={styles.row}>
        <HeightField
          label={t('tools.drone.clearance')}
          metres={clearanceM}
          onChange={props.setClearanceM}
        />
        {ceiling && (
          <Figure
            testID="drone-ceiling"
            label={t('tools.drone.ceiling')}
            value={needed ?? t('tools.unknown')}
          />
        )}
      </View>
      {ceiling?.lacks && (
        <Banner
          tone="warning"
          message={t(`tools.drone.lacks.${ceiling.lacks}`)}
          action={
            ceiling.lacks === 'shorterLegs'
              ? undefined
              : {label: t('common.retry'), onPress: flight.retry}
          }
        />
      )}
      <Note>{t('tools.drone.caution')}</Note>
      {pointCount < 2 ? (
        <Banner
          tone="info"
          icon="touch-app"
          message={t(pointCount ? 'tools.drone.next' : 'tools.drone.first')}
        />
      ) : (
        <ResultArea work={flight} height={108}>
          {profile && (
            <ProfileChart
              profile={profile}
              lines={lines}
              height={108}
              cursorX={ceiling?.alongM}
            />
          )}
        </ResultArea>
      )}
      {pointCount === 1 && <WorkStatus work={takeOff} />}
      {takeOff.value && props.overlay && (
        <View>
          <DroneLegend />
          <Note>
            {cellM === undefined
              ? t('tools.drone.zoom_in')
              : t('tools.drone.map_note', {
                  height: height(takeOff.value.eleM),
                  cell: height(
                    Math.max(cellM, takeOff.value.basis.spacingM[0]),
                  ),
                })}
          </Note>
        </View>
      )}
      {basis && <BasisNote {...basis} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
