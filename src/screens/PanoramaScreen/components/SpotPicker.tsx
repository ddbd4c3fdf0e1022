import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {PinMap} from '@/components/pins/PinMap';
import {HeightField} from '@/components/tools/HeightField';
import {Note} from '@/components/tools/Note';
import {useAppSelector} from '@/hooks/useStore';
import {useUnits} from '@/hooks/useUnits';
import type {LatLon} from '@/model/geo/types';
import type {Pin} from '@/model/pins/types';
import {EYE_HEIGHT_M} from '@/model/sight/lineOfSight';
import type {Spot} from '@/screens/PanoramaScreen/hooks/usePanorama';

type Props = {spot?: Spot; onChoose: (spot: Spot) => void};

export const SpotPicker = ({spot, onChoose}: Props) => {
  const {t} = useTranslation();
  const fix = useAppSelector(state => state.position.fix);
  const [pins, setPins] = useState<readonly Pin[]>(spot ? [spot.centre] : []);
  const pin = pins.at(0);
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
      <PinMap
        start={spot?.centre}
        pins={pins}
        mostPins={1}
        onChange={setPins}
      />
      <MapPanel>
        <Note>{t('tools.panorama.move_spot')}</Note>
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
            disabled={!pin || heightM === undefined}
            onPress={() => choose(pin)}
          />
        </ButtonRow>
      </MapPanel>
    </Screen>
  );
};

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
