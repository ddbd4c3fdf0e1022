import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Closable} from '@/components/dialogs/Dialog';
import {Sheet} from '@/components/dialogs/Sheet';
import {Icon, type IconName} from '@/components/icons/Icon';
import {LayerChooser, type Slot} from '@/components/layers/LayerChooser';
import {layerName} from '@/components/layers/layerName';
import {LegendButton} from '@/components/layers/LegendButton';
import {OverlayList} from '@/components/layers/OverlayList';
import {TrailsOrStandardMap} from '@/components/layers/TrailsOrStandardMap';
import {useLayerMarks} from '@/components/layers/useLayerMarks';
import {ListRow} from '@/components/lists/ListRow';
import {Banner} from '@/components/messages/Banner';
import {TerrainControls} from '@/components/terrain/TerrainControls';
import {useChosenLayers} from '@/hooks/useChosenLayers';
import {useLayers} from '@/hooks/useLayers';
import {useAppSelector} from '@/hooks/useStore';
import type {MapLayer} from '@/model/layers/types';
import {colors} from '@/theme';

const OpenLayerSheet = ({onClose}: Pick<Closable, 'onClose'>) => {
  const {t} = useTranslation();
  const layers = useLayers();
  const marksOf = useLayerMarks();
  const {base, maps} = useChosenLayers();
  const terrainMapId = useAppSelector(state => state.layers.terrainMapId);
  const terrainMap = layers.get(terrainMapId ?? '');
  const [slot, setSlot] = useState<Slot | null>(null);

  if (slot) {
    return (
      <LayerChooser
        slot={slot}
        terrainMarks={marksOf()}
        onClose={() => setSlot(null)}
      />
    );
  }

  const slotRow = (
    own: Slot,
    icon: IconName,
    words?: string[],
    layer?: MapLayer,
  ) => (
    <ListRow
      isFlush
      title={t(`layers.${own}`)}
      description={words?.filter(Boolean).join(' · ')}
      icon={icon}
      iconColor={colors.primary}
      mark={<Icon name="chevron-right" />}
      trailing={<LegendButton layer={layer} />}
      onPress={() => setSlot(own)}
    />
  );
  const baseName = base ? layerName(base) : t('layers.terrain');
  const terrainMapWords = terrainMap
    ? [layerName(terrainMap), marksOf(terrainMap)]
    : [t('layers.terrain_alone')];

  return (
    <Sheet isOpen size="half" title={t('layers.title')} onClose={onClose}>
      <View>
        {slotRow('base', 'map', [baseName, marksOf(base)], base)}
        {!base && slotRow('combine', 'join-inner', terrainMapWords, terrainMap)}
        {!base && <TrailsOrStandardMap />}
        {slotRow('add_overlay', 'library-add')}
        <OverlayList layers={layers} marksOf={marksOf} />
      </View>
      {maps.some(map => map.category === 'hazard') && (
        <Banner tone="warning" message={t('layers.hazard_caution')} />
      )}
      {!base && <TerrainControls onLeave={onClose} />}
    </Sheet>
  );
};

export const LayerSheet = ({isOpen, onClose}: Closable) =>
  isOpen && <OpenLayerSheet onClose={onClose} />;
