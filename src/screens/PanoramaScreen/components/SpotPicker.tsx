import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {AppMap} from '@/components/map/AppMap';
import {HeightField} from '@/components/tools/HeightField';
import {useAppSelector} from '@/hooks/useStore';
import {useUnits} from '@/hooks/useUnits';
import type {LatLon} from '@/model/geo/types';
import {EYE_HEIGHT_M} from '@/model/sight/lineOfSight';
import type {Spot} from '@/screens/PanoramaScreen/hooks/usePanorama';

type Props = {spot?: Spot; onChoose: (spot: Spot) => void};

export const SpotPicker = ({spot, onChoose}: Props) => {
  const {t} = useTranslation();
  const fix = useAppSelector(state => state.position.fix);
  const [middle, setMiddle] = useState(spot?.centre);
  const eyeM = EYE_HEIGHT_M[useUnits()];
  const [heightM, setHeightM] = useState<number | undefined>(
    spot?.heightM ?? eyeM,
  );
  const choose = (place?: LatLon | null) =>
    place &&
    heightM !== undefined &&
    onChoose({centre: {lat: place.lat, lon: place.lon}, heightM});

  return (
    <Screen hasMap title={t('tools.panorama.choose_spot')}>
      <AppMap hasCentreCross start={spot?.centre} onSettle={setMiddle} />
      <MapPanel>
        <View style={styles.row}>
          <HeightField
            label={t('tools.panorama.height')}
            metres={heightM}
            onChange={setHeightM}
          />
        </View>
        <ButtonRow>
          <Button
            grows
            variant="outlined"
            label={t('tools.panorama.from_position')}
            disabled={!fix || heightM === undefined}
            onPress={() => choose(fix)}
          />
          <Button
            grows
            label={t('tools.panorama.from_centre')}
            disabled={!middle || heightM === undefined}
            onPress={() => choose(middle)}
          />
        </ButtonRow>
      </MapPanel>
    </Screen>
  );
};

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
