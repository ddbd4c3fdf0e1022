import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useNavigation} from '@react-navigation/native';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {Choice} from '@/components/inputs/Choice';
import {SwitchRow} from '@/components/inputs/SwitchRow';
import {useStored} from '@/hooks/useRecords';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {records} from '@/runtime/records';
import {changeTerrain} from '@/store/terrainSlice';

const readPalettes = () => records.palettes();

export const PaletteChoice = ({onLeave}: {onLeave?: () => void}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const chosenId = useAppSelector(state => state.terrain.palette?.id);
  const refitsPalette = useAppSelector(state => state.terrain.refitsPalette);
  const {value: saved = []} = useStored(readPalettes);

  const choose = (id?: string) => {
    const palette = saved.find(each => each.id === id) ?? null;
    dispatch(changeTerrain({palette}));
  };
  const edit = (paletteId?: string) => {
    onLeave?.();
    navigation.navigate('PALETTE_EDITOR', {paletteId});
  };

  return (
    <View>
      <Choice
        label={t('terrain.palette.title')}
        options={[
          {value: undefined, label: t('terrain.palette.none')},
          ...saved.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={chosenId}
        onChange={choose}
      />
      <ButtonRow>
        <Button
          variant="outlined"
          icon="add"
          label={t('terrain.palette.new')}
          onPress={() => edit()}
        />
        {chosenId && (
          <Button
            variant="text"
            label={t('terrain.palette.edit')}
            onPress={() => edit(chosenId)}
          />
        )}
      </ButtonRow>
      {chosenId && (
        <SwitchRow
          isFlush
          title={t('terrain.palette.refit')}
          description={t('terrain.palette.refit_hint')}
          value={refitsPalette}
          onChange={value => dispatch(changeTerrain({refitsPalette: value}))}
        />
      )}
    </View>
  );
};
