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
import {useDownloader} from '@/hooks/useDownloads';
import {boundsOfBlocks} from '@/model/downloads/blocks';
import {
  barredLayers,
  defaultLayerIds,
  layersOver,
  mapsOf,
} from '@/model/downloads/plan';
import type {Viewport} from '@/model/scene/types';
import {ContentsSheet} from '@/screens/NewDownloadScreen/components/ContentsSheet';
import {Forecast} from '@/screens/NewDownloadScreen/components/Forecast';
import {LineSheet} from '@/screens/NewDownloadScreen/components/LineSheet';
import {useArea} from '@/screens/NewDownloadScreen/hooks/useArea';
import {useAreaScene} from '@/screens/NewDownloadScreen/hooks/useAreaScene';
import {usePlan} from '@/screens/NewDownloadScreen/hooks/usePlan';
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
  const area = useArea(viewport, alongItemId);
  const {along, blocks, blockCount} = area;
  const scene = useAreaScene(viewport, area.range, blocks);

  const {plan, size, choose, shown} = usePlan(blocks, blockCount);
  const {downloadArea, downloadAs, showError} = useDownloader();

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
        ? downloadAs(itemName(along.item), plan)
        : downloadArea(plan));
      navigation.dispatch(StackActions.popTo('TABS', {screen: 'DOWNLOADS'}));
    } catch (error) {
      showError(error);
      setIsStarting(false);
    }
  };

  // Nobody should download an area that they cannot see.
  const startButton = area.isOutOfView ? (
    <Button
      variant="outlined"
      icon="center-focus-strong"
      label={t('downloads.pick.show_chosen')}
      onPress={() => area.bounds && map.current?.frame(area.bounds)}
    />
  ) : (
    <Button
      icon="download"
      label={t('downloads.pick.start')}
      disabled={blockCount === 0 || !size || size.isOverLimit}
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
          onSettle={setViewport}>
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
              description={`${storedNames(mapsOf(plan).stored)} · ${t(`downloads.pick.heights_summary.${plan.heights}`)}`}
              mark={<Icon name="chevron-right" />}
              onPress={() => setSheet('contents')}
            />
          </View>
          {!!area.error && (
            <Banner tone="error" message={describeError(area.error)} />
          )}
          <Forecast
            size={size}
            blockCount={blockCount}
            barred={barredLayers(shown, plan)}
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
          offered={[
            ...layersOver({blocks, layerIds: defaultLayerIds(shown, plan)}),
            ...barredLayers(shown, plan),
          ]}
          camera={viewport}
          bytes={size?.bytes}
          onChange={choose}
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
