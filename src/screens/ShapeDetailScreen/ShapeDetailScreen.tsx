import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {DetailActions} from '@/components/records/DetailActions';
import {FramedMap} from '@/components/records/FramedMap';
import {itemName} from '@/components/records/itemName';
import {ItemScreen} from '@/components/records/ItemScreen';
import {PropertyList} from '@/components/transfer/PropertyList';
import {NavigateButton} from '@/components/trip/NavigateButton';
import {useItemFeatures} from '@/hooks/scene/useRecordFeatures';
import {useItemNavigation} from '@/hooks/useItemNavigation';
import {hasLine} from '@/model/guidance/plan';
import type {Shape} from '@/model/records/types';
import type {Viewport} from '@/model/scene/types';
import {StyleControls} from '@/screens/ShapeDetailScreen/components/StyleControls';

const ShapeDetail = ({shape}: {shape: Shape}) => {
  const {t} = useTranslation();
  const {edit} = useItemNavigation();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const scene = useItemFeatures(viewport, shape.id);
  return (
    <Screen
      hasMap
      title={itemName(shape)}
      actions={<DetailActions item={shape} />}>
      <FramedMap itemId={shape.id} scene={scene} onSettle={setViewport} />
      <MapPanel>
        {!!shape.note && (
          <Text selectable variant="bodyLarge">
            {shape.note}
          </Text>
        )}
        {hasLine(shape) && <NavigateButton itemId={shape.id} />}
        <PropertyList properties={shape.properties} />
        {shape.geometry && (
          <>
            <Button
              variant="outlined"
              icon="polyline"
              label={t('records.edit_on_map')}
              onPress={() => edit(shape.id)}
            />
            <StyleControls shape={shape} />
          </>
        )}
      </MapPanel>
    </Screen>
  );
};

export const ShapeDetailScreen = ({id}: {id: string}) => (
  <ItemScreen id={id} kinds={['shape']}>
    {shape => <ShapeDetail shape={shape} />}
  </ItemScreen>
);
