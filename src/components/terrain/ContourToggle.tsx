import {useTranslation} from 'react-i18next';

import {MapButton} from '@/components/buttons/MapButton';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {chooseContours, selectShowsContours} from '@/store/terrainSlice';

export const ContourToggle = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectShowsContours);
  return (
    <MapButton
      icon="contours"
      label={t('terrain.contours')}
      isOn={isOn}
      onPress={() => dispatch(chooseContours(!isOn))}
    />
  );
};
