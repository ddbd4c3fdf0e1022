import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {IconButton} from '@/components/buttons/IconButton';
import {Card} from '@/components/layout/Card';
import {CardColumn} from '@/components/layout/CardColumn';
import {Figure} from '@/components/layout/Figure';
import {Screen} from '@/components/layout/Screen';
import {CoordinatesDialog} from '@/components/records/CoordinatesDialog';
import {DetailActions} from '@/components/records/DetailActions';
import {IconChoice} from '@/components/records/IconChoice';
import {formatMoment, itemName} from '@/components/records/itemName';
import {ItemScreen} from '@/components/records/ItemScreen';
import {PropertyList} from '@/components/transfer/PropertyList';
import {NavigateButton} from '@/components/trip/NavigateButton';
import {useItemNavigation} from '@/hooks/useItemNavigation';
import {useSetSymbol} from '@/hooks/useSetSymbol';
import {formatLatLon, formatMgrs} from '@/model/geo/coordinates';
import type {LatLon} from '@/model/geo/types';
import {addVertex, draftOf} from '@/model/records/draft';
import type {Point} from '@/model/records/types';
import {saveDraft} from '@/runtime/recordEdits';
import {Heights} from '@/screens/PointDetailScreen/components/Heights';
import {PhotoGrid} from '@/screens/PointDetailScreen/components/PhotoGrid';

const Fact = (props: ComponentProps<typeof Figure>) => (
  <View style={styles.fact}>
    <Figure {...props} />
  </View>
);

const PointDetail = ({point}: {point: Point}) => {
  const {t} = useTranslation();
  const {edit} = useItemNavigation();
  const [isTyping, setIsTyping] = useState(false);
  const setSymbol = useSetSymbol(point.id);
  const mgrs = formatMgrs(point);
  const moveTo = (place: LatLon) =>
    formatLatLon(place) === formatLatLon(point) ||
    saveDraft(addVertex(draftOf(point), place));

  return (
    <Screen title={itemName(point)} actions={<DetailActions item={point} />}>
      <CardColumn>
        <Card
          title={t('records.point.position')}
          action={
            <IconButton
              icon="edit-location-alt"
              label={t('records.point.type_position')}
              onPress={() => setIsTyping(true)}
            />
          }>
          <Fact
            testID="point-lat-lon"
            label={t('records.point.lat_lon')}
            value={formatLatLon(point)}
          />
          {mgrs && <Fact testID="point-mgrs" label="MGRS" value={mgrs} />}
          <Heights point={point} />
          <Fact
            label={t(
              point.time === undefined
                ? 'records.point.added'
                : 'records.point.time',
            )}
            value={formatMoment(point.time ?? point.createdAt)}
          />
          <ButtonRow>
            <NavigateButton itemId={point.id} />
            <Button
              variant="outlined"
              icon="open-with"
              label={t('records.edit_on_map')}
              onPress={() => edit(point.id)}
            />
          </ButtonRow>
          <PropertyList properties={point.properties} />
        </Card>
        {!!point.note && (
          <Card title={t('records.note')}>
            <Text selectable variant="bodyLarge">
              {point.note}
            </Text>
          </Card>
        )}
        <Card title={t('trails.icon')}>
          <IconChoice symbol={point.symbol} onChange={setSymbol} />
        </Card>
        <Card title={t('records.photos.title')}>
          <PhotoGrid pointId={point.id} />
        </Card>
      </CardColumn>
      <CoordinatesDialog
        isOpen={isTyping}
        onClose={() => setIsTyping(false)}
        title={t('records.point.type_position')}
        initialText={formatLatLon(point)}
        onSubmit={moveTo}
      />
    </Screen>
  );
};

export const PointDetailScreen = ({id}: {id: string}) => (
  <ItemScreen id={id} kinds={['point']}>
    {point => <PointDetail point={point} />}
  </ItemScreen>
);

const styles = StyleSheet.create({fact: {flexDirection: 'row'}});
