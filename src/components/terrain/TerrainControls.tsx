import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {TerrainUnlockBanner} from '@/components/account/TerrainUnlockBanner';
import {Choice} from '@/components/inputs/Choice';
import {Slider} from '@/components/inputs/Slider';
import {SwitchRow} from '@/components/inputs/SwitchRow';
import {PaletteChoice} from '@/components/terrain/PaletteChoice';
import {useIsLocked} from '@/hooks/useEntitlement';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {TERRAIN_STYLES} from '@/model/relief/types';
import {
  changeTerrain,
  chooseContours,
  selectShowsContours,
} from '@/store/terrainSlice';

/** `onLeave` is called before another screen opens, so that a sheet can close. */
export const TerrainControls = ({onLeave}: {onLeave?: () => void}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isLocked = useIsLocked('terrain');
  const {style, detail, showsMeshes} = useAppSelector(state => state.terrain);
  const showsContours = useAppSelector(selectShowsContours);
  const change = (changes: Parameters<typeof changeTerrain>[0]) =>
    void dispatch(changeTerrain(changes));
  return (
    <>
      {isLocked ? (
        <TerrainUnlockBanner message={t('terrain.locked')} />
      ) : (
        <>
          <View>
            <Choice
              label={t('terrain.style')}
              options={TERRAIN_STYLES.map(value => ({
                value,
                label: t(`terrain.styles.${value}`),
              }))}
              value={style}
              onChange={value => change({style: value})}
            />
            <Text variant="bodySmall">{t(`terrain.style_hints.${style}`)}</Text>
          </View>
          <Slider
            label={t('terrain.detail')}
            valueText={`${Math.round(detail * 100)}%`}
            value={Math.round(detail * 100)}
            min={0}
            max={100}
            step={5}
            onRelease={value => change({detail: value / 100})}
            testID="terrain-detail"
          />
          {style !== 'slope' && <PaletteChoice onLeave={onLeave} />}
        </>
      )}
      <View>
        <SwitchRow
          isFlush
          title={t('terrain.contours')}
          description={t('terrain.contours_hint')}
          value={showsContours}
          onChange={value => dispatch(chooseContours(value))}
        />
        <SwitchRow
          isFlush
          title={t('terrain.mesh_coverage')}
          description={t('terrain.mesh_coverage_hint')}
          value={showsMeshes}
          onChange={value => change({showsMeshes: value})}
        />
      </View>
    </>
  );
};
