import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {StackActions, useNavigation} from '@react-navigation/native';

import {Button} from '@/components/buttons/Button';
import {Icon} from '@/components/icons/Icon';
import {Choice} from '@/components/inputs/Choice';
import {storedNames} from '@/components/layers/layerName';
import {MapDock, useIsWide} from '@/components/layout/MapDock';
import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {ListRow} from '@/components/lists/ListRow';
import {AppMap} from '@/components/map/AppMap';
import type {MapHandle} from '@/components/map/types';
import {Banner} from '@/components/messages/Banner';
import {itemName} from '@/components/records/itemName';
import {useChosenLayers} from '@/hooks/useChosenLayers';
import {boundsOfBlocks} from '@/model/downloads/blocks';
import {
  barredLayers,
  estimate,
  layersOf,
  layersOver,
  type Contents,
} from '@/model/downloads/plan';
import {catalogueLayer, STANDARD_MAP_ID} from '@/model/layers/catalogue';
import type {Viewport} from '@/model/scene/types';
import {downloadArea, downloader} from '@/runtime/downloads';
import {showError} from '@/runtime/notices';
import {ContentsSheet} from '@/screens/NewDownloadScreen/components/ContentsSheet';
import {Forecast} from '@/screens/NewDownloadScreen/components/Forecast';
import {LineSheet} from '@/screens/NewDownloadScreen/components/LineSheet';
import {useArea} from '@/screens/NewDownloadScreen/hooks/useArea';
import {useAreaScene} from '@/screens/NewDownloadScreen/hooks/useAreaScene';
import {newId} from '@/services/ids/newId';
import {colors, radii, spacing} from '@/theme';
import {describeError} from '@/translations/describeError';

/** A block is 64 points wide here. */
const START = {zoom: 10, bearing: 0};

export const NewDownloadScreen = ({alongItemId}: {alongItemId?: string}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [sheet, setSheet] = useState<'lines' | 'contents' | null>(null);
  const [isStarting, setIsStarting] = useState(false);
  const area = useArea(alongItemId);
  const {along, blocks, blockCount} = area;
  const scene = useAreaScene(viewport, area.range, blocks);

  const {maps} = useChosenLayers();
  const [contents, setContents] = useState<Contents>({
    layerIds: maps.map(({id}) => id),
    detail: 'full',
  });
  const layers = layersOf(contents);
  const plan = {...contents, blocks, layerIds: layers.map(({id}) => id)};

  const isMapReady = !!viewport;
  useEffect(() => {
    if (isMapReady && along?.blocks.length) {
      map.current?.frame(boundsOfBlocks(along.blocks));
    }
  }, [isMapReady, along]);

  const start = async () => {
    setIsStarting(true);
    try {
      await (along
        ? downloader.add(newId(), itemName(along.item), plan)
        : downloadArea(plan));
      navigation.dispatch(StackActions.popTo('TABS', {screen: 'DOWNLOADS'}));
    } catch (error) {
      showError(error);
      setIsStarting(false);
    }
  };

  const startButton = (
    <Button
      icon="download"
      label={t('downloads.pick.start')}
      disabled={blockCount === 0 || estimate(blockCount, plan).isOverLimit}
      isBusy={isStarting}
      onPress={start}
    />
  );

  const step = area.hasOneCorner ? 'second_corner' : 'first_corner';
  return (
    <Screen title={t('downloads.new')}>
      <MapDock>
        <AppMap
          ref={map}
          start={START}
          scene={scene}
          onPress={area.pressAt}
          onSettle={view => {
            setViewport(view);
            area.startAround(view);
          }}>
          <View pointerEvents="none" style={styles.hint}>
            <Text numberOfLines={2}>
              {along ? itemName(along.item) : t(`downloads.pick.${step}`)}
            </Text>
          </View>
        </AppMap>
        <MapPanel>
          <View>
            <Choice
              hidesLabel
              label={t('downloads.pick.shape')}
              options={[
                {value: false, label: t('downloads.pick.rectangle')},
                {value: true, label: t('downloads.pick.along')},
              ]}
              value={!!area.itemId}
              onChange={isAlong =>
                isAlong ? setSheet('lines') : area.setItemId(undefined)
              }
            />
            <ListRow
              isFlush
              title={t('downloads.pick.contents')}
              description={storedNames(
                blocks.length > 0 ? layersOver(plan) : layers,
              )}
              mark={<Icon name="chevron-right" />}
              onPress={() => setSheet('contents')}
            />
          </View>
          {!!area.error && (
            <Banner tone="error" message={describeError(area.error)} />
          )}
          <Forecast
            plan={plan}
            blockCount={blockCount}
            barred={barredLayers(maps)}
          />
          {isWide && startButton}
        </MapPanel>
      </MapDock>
      {!isWide && <View style={styles.dock}>{startButton}</View>}
      {sheet === 'lines' && (
        <LineSheet onPick={area.setItemId} onClose={() => setSheet(null)} />
      )}
      {sheet === 'contents' && (
        <ContentsSheet
          contents={plan}
          offered={[catalogueLayer(STANDARD_MAP_ID)!, ...maps]}
          onChange={setContents}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.veil,
  },
  dock: {paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
});
