import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {useNavigation} from '@react-navigation/native';

import {IconButton} from '@/components/buttons/IconButton';
import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {AppMap} from '@/components/map/AppMap';
import type {MapHandle} from '@/components/map/types';
import {EmptyState} from '@/components/messages/EmptyState';
import {FramedMap} from '@/components/records/FramedMap';
import {itemName} from '@/components/records/itemName';
import {ItemScreen} from '@/components/records/ItemScreen';
import {useItemNavigation} from '@/hooks/useItemNavigation';
import {
  draftOf,
  drawingOf,
  startDrawing,
  type Drawable,
  type Drawing,
} from '@/model/records/draft';
import type {Viewport} from '@/model/scene/types';
import {TRAIL_PRESS_LAYERS} from '@/model/trails/trailScene';
import {freshBase} from '@/runtime/recordEdits';
import {DrawingChoice} from '@/screens/EditorScreen/components/DrawingChoice';
import {EditorOverlays} from '@/screens/EditorScreen/components/EditorOverlays';
import {EditorTools} from '@/screens/EditorScreen/components/EditorTools';
import {RouteSummary} from '@/screens/EditorScreen/components/RouteSummary';
import {SaveButton} from '@/screens/EditorScreen/components/SaveButton';
import {SmallProfile} from '@/screens/EditorScreen/components/SmallProfile';
import {useDraft} from '@/screens/EditorScreen/hooks/useDraft';
import {
  HANDLE_LAYER_IDS,
  useDraftScene,
} from '@/screens/EditorScreen/hooks/useDraftScene';
import {usePlacing} from '@/screens/EditorScreen/hooks/usePlacing';
import {useRouteFigures} from '@/screens/EditorScreen/hooks/useRouteFigures';
import {colors} from '@/theme';

const PRESSABLE_LAYERS = [...HANDLE_LAYER_IDS, ...TRAIL_PRESS_LAYERS];
const NO_TRAIL = ['notStored', 'noWay', 'tooFar'] as const;

/** With no item, draws a new one. */
const Editor = ({item}: {item?: Drawable}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showOnMap} = useItemNavigation();
  const isNew = !item;
  const [followsTrails, setFollowsTrails] = useState(true);
  const [map, setMap] = useState<MapHandle | null>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [hasPanned, setHasPanned] = useState(false);
  const history = useDraft(
    () => (item ? draftOf(item) : startDrawing('route', freshBase())),
    followsTrails,
  );
  const {draft, change} = history;
  const placing = usePlacing(history, {isNew, followsTrails, viewport});
  const figures = useRouteFigures(draft);
  const {profile, steep, legKinds} = figures;
  const scene = useDraftScene(draft, viewport, steep);
  const drawing = drawingOf(draft);
  const isSearching = history.isBehind || legKinds.has('pending');
  const noTrail = NO_TRAIL.find(kind => legKinds.has(kind));
  const hasProfile = profile && profile.heights !== 'missing';

  const redraw = (chosen: Drawing) => {
    const base = freshBase();
    change(old => startDrawing(chosen, base, old.paths[0].vertices));
  };

  // The main map is still where the drawing began, which may be far away.
  const leave = () =>
    hasPanned ? showOnMap(draft.item.id) : navigation.goBack();

  const hint = () => {
    if (drawing === 'point') return t('records.editor.hints.point');
    if (placing.willMove) return t('records.editor.hints.move');
    if (noTrail)
      return t('planning.straight', {why: t(`planning.no_trail.${noTrail}`)});
    if (steep.length > 0 && draft.selected) return t('planning.steep');
    if (draft.selected) return t('records.editor.hints.add');
    if (isNew) return t(`records.editor.hints.${drawing}`);
    return draft.splitOff.length > 0
      ? t('records.editor.hints.split')
      : t('records.editor.hints.select');
  };

  const mapProps = {
    ref: setMap,
    scene,
    hasCentreCross: true,
    pressableLayerIds: PRESSABLE_LAYERS,
    onPress: placing.press,
    onSettle: setViewport,
    children: (
      <EditorOverlays
        map={map}
        viewport={viewport}
        hasTrailLeg={history.isChanged && legKinds.has('trail')}
        onLeap={() => setHasPanned(true)}
      />
    ),
  };
  const actions = (
    <>
      <IconButton
        icon="undo"
        label={t('records.editor.undo')}
        disabled={!history.canUndo}
        onPress={history.undo}
      />
      <SaveButton
        draft={draft}
        isNew={isNew}
        isChanged={history.isChanged}
        isWaiting={isSearching}
        onSaved={leave}
      />
    </>
  );

  return (
    <Screen
      hasMap
      title={item ? itemName(item) : t('records.editor.draw')}
      actions={actions}>
      {item ? (
        <FramedMap itemId={item.id} {...mapProps} />
      ) : (
        <AppMap {...mapProps} onPan={() => setHasPanned(true)} />
      )}
      <MapPanel>
        {/* They share a row, so that the map keeps its size under a finger. */}
        {hasProfile ? (
          <SmallProfile profile={profile} />
        ) : (
          isNew && <DrawingChoice value={drawing} onChange={redraw} />
        )}
        {drawing === 'route' && (
          <RouteSummary
            figures={figures}
            followsTrails={followsTrails}
            onFollowsTrails={setFollowsTrails}
          />
        )}
        <Text
          aria-live="polite"
          style={[styles.hint, noTrail && styles.warning]}>
          {hint()}
        </Text>
        <EditorTools {...{history, placing, viewport, isNew, isSearching}} />
      </MapPanel>
    </Screen>
  );
};

export const EditorScreen = ({id}: {id?: string}) => {
  const {t} = useTranslation();
  if (!id) return <Editor />;
  return (
    <ItemScreen id={id} kinds={['point', 'track', 'route', 'shape']}>
      {item =>
        item.kind === 'track' && item.state !== 'done' ? (
          <Screen title={itemName(item)}>
            <EmptyState
              icon="timeline"
              message={t('records.errors.still_recording')}
            />
          </Screen>
        ) : (
          <Editor item={item} />
        )
      }
    </ItemScreen>
  );
};

const styles = StyleSheet.create({
  // Two lines high, so that the map keeps its size as the hint changes.
  hint: {minHeight: 40, color: colors.textSecondary},
  warning: {color: colors.warningText},
});
