import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Sheet} from '@/components/dialogs/Sheet';
import {Icon, type IconName} from '@/components/icons/Icon';
import {TextField} from '@/components/inputs/TextField';
import {LayerRow} from '@/components/layers/LayerRow';
import {useLayerMarks} from '@/components/layers/useLayerMarks';
import {ListRow} from '@/components/lists/ListRow';
import {Banner} from '@/components/messages/Banner';
import {useLayers} from '@/hooks/useLayers';
import {useAppSelector} from '@/hooks/useStore';
import {coversPlace, localFirst, searchLayers} from '@/model/layers/search';
import {
  LAYER_CATEGORIES,
  type LayerCategory,
  type MapLayer,
} from '@/model/layers/types';
import type {Camera} from '@/model/scene/types';
import {recheckUnavailableLayers} from '@/runtime/tiles';
import {colors, spacing} from '@/theme';

const MATCHES_SHOWN = 30;
const RECENT_SHOWN = 4;

const ICONS: Record<LayerCategory, IconName> = {
  custom: 'folder-open',
  base: 'map',
  relief: 'landscape',
  photo: 'satellite',
  photo_period: 'history',
  old_map: 'history-edu',
  hazard: 'warning-amber',
  volcanic: 'volcano',
  geology: 'layers',
  fault: 'timeline',
  flood_terrain: 'flood',
  vegetation: 'forest',
  land_use: 'agriculture',
  lake_depth: 'water',
  population: 'groups',
  open_map: 'hiking',
  abroad: 'public',
};

type Props = {
  title: string;
  onClose: () => void;
  chosenIds: (string | null)[];
  onPick: (layer: MapLayer) => void;
  /** Where the maps are wanted, if that is not the main map's view. */
  camera?: Camera | null;
  /** Choices that are no layer, listed first. */
  children?: ReactNode;
};

/** A sheet of every layer: by search, favourites, recent use and category. */
export const LayerBrowser = (props: Props) => {
  const {t} = useTranslation();
  const layers = useLayers();
  const camera = useAppSelector(state => props.camera ?? state.map.camera);
  const marksOf = useLayerMarks(camera);
  const favouriteIds = useAppSelector(state => state.layers.favouriteIds);
  const recentIds = useAppSelector(state => state.layers.recentIds);
  const [query, setQuery] = useState('');
  const [opened, setOpened] = useState<LayerCategory[]>([]);
  useEffect(recheckUnavailableLayers, []);

  const isLocal = (layer: MapLayer) => coversPlace(layer, camera);
  const all = localFirst([...layers.values()], isLocal);
  const categories = localFirst(LAYER_CATEGORIES, category =>
    all.some(layer => layer.category === category && isLocal(layer)),
  );
  const categoryName = (category: LayerCategory) =>
    t(`layers.categories.${category}`);

  const row = (layer: MapLayer) => (
    <LayerRow
      key={layer.id}
      layer={layer}
      description={marksOf(layer)}
      isChosen={props.chosenIds.includes(layer.id)}
      onPress={() => props.onPick(layer)}
    />
  );

  const section = (title: string, rows: ReactNode[]) =>
    rows.length > 0 && (
      <View role="group" aria-label={title}>
        <Text role="heading" variant="titleSmall" style={styles.heading}>
          {title}
        </Text>
        {rows}
      </View>
    );

  const rowsOf = (ids: string[]) =>
    localFirst(
      ids.flatMap(id => layers.get(id) ?? []),
      isLocal,
    ).map(row);

  const categoryRows = (category: LayerCategory) => {
    const members = all.filter(layer => layer.category === category);
    const isOpen = opened.includes(category);
    const others = opened.filter(each => each !== category);
    return (
      members.length > 0 && (
        <View key={category}>
          <ListRow
            isFlush
            title={categoryName(category)}
            icon={ICONS[category]}
            iconColor={colors.primary}
            mark={
              <>
                <Text>{members.length}</Text>
                <Icon name={isOpen ? 'expand-less' : 'expand-more'} />
              </>
            }
            onPress={() => setOpened(isOpen ? others : [...others, category])}
          />
          {isOpen && <View style={styles.members}>{members.map(row)}</View>}
        </View>
      )
    );
  };

  const matches = query.trim() ? searchLayers(all, query, categoryName) : null;
  const hiddenCount = (matches?.length ?? 0) - MATCHES_SHOWN;
  return (
    <Sheet isOpen size="full" title={props.title} onClose={props.onClose}>
      <TextField
        isLiteral
        label={t('layers.search')}
        value={query}
        onChange={setQuery}
      />
      {matches ? (
        <View>{matches.slice(0, MATCHES_SHOWN).map(row)}</View>
      ) : (
        <>
          {props.children}
          {section(t('layers.favourites'), rowsOf(favouriteIds))}
          {section(
            t('layers.recent'),
            rowsOf(recentIds.slice(0, RECENT_SHOWN)),
          )}
          {section(t('layers.all'), categories.map(categoryRows))}
        </>
      )}
      {matches?.length === 0 && (
        <Banner tone="info" message={t('layers.no_match')} />
      )}
      {hiddenCount > 0 && (
        <Text>{t('layers.more_matches', {more: hiddenCount})}</Text>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  heading: {color: colors.primaryDark},
  members: {paddingLeft: spacing.md},
});
