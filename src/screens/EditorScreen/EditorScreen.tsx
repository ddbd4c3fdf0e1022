import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {useNavigation} from '@react-navigation/native';

import {IconButton} from '@/components/buttons/IconButton';
import {ToolbarButton} from '@/components/buttons/ToolbarButton';
import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {AppMap} from '@/components/map/AppMap';
import type {MapPress} from '@/components/map/types';
import {EmptyState} from '@/components/messages/EmptyState';
import {FramedMap} from '@/components/records/FramedMap';
import {itemName} from '@/components/records/itemName';
import {ItemScreen} from '@/components/records/ItemScreen';
import {useItemNavigation} from '@/hooks/useItemNavigation';
import type {LatLon} from '@/model/geo/types';
import {
  addVertex,
  canRemoveVertex,
  draftOf,
  drawingOf,
  moveVertex,
  nearestVertex,
  removeVertex,
  startDrawing,
  type Drawable,
  type Drawing,
  type VertexRef,
} from '@/model/records/draft';
import {
  canSplit,
  isLine,
  joinDraft,
  splitDraft,
} from '@/model/records/splitJoinDraft';
import type {Viewport} from '@/model/scene/types';
import {freshBase} from '@/runtime/recordEdits';
import {DrawingChoice} from '@/screens/EditorScreen/components/DrawingChoice';
import {JoinDialog} from '@/screens/EditorScreen/components/JoinDialog';
import {SaveButton} from '@/screens/EditorScreen/components/SaveButton';
import {useDraft} from '@/screens/EditorScreen/hooks/useDraft';
import {
  HANDLE_LAYER_IDS,
  useDraftScene,
} from '@/screens/EditorScreen/hooks/useDraftScene';
import {newId} from '@/services/ids/newId';
import {colors, spacing} from '@/theme';

/** With no item, draws a new one. */
const Editor = ({item}: {item?: Drawable}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showOnMap} = useItemNavigation();
  const {draft, change, select, undo, canUndo, isChanged} = useDraft(() =>
    item ? draftOf(item) : startDrawing('route', freshBase()),
  );
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isMoving, setIsMoving] = useState(false);
  const [isJoining, setIsJoining] = useState(false);
  const [hasPanned, setHasPanned] = useState(false);
  const scene = useDraftScene(draft, viewport);
  const drawing = drawingOf(draft);
  const isPoint = drawing === 'point';
  const willMove = isMoving && !!draft.selected;
  // A stray tap must not alter a saved item.
  const isArmed = !item || isPoint || !!draft.selected;

  const put = (place: LatLon) => {
    change(old => (willMove ? moveVertex : addVertex)(old, place));
    setIsMoving(false);
  };
  const press = ({features, ...place}: MapPress) => {
    const handles = features.map(one => one.properties as VertexRef);
    const handle = nearestVertex(draft, handles, place);
    if (handle && !willMove && !isPoint) select(handle);
    else if (isArmed) put(place);
  };
  const redraw = (chosen: Drawing) => {
    const base = freshBase();
    change(old => startDrawing(chosen, base, old.paths[0].vertices));
  };
  const split = () => {
    const name = `${itemName(draft.item)} (${draft.splitOff.length + 2})`;
    const second = {id: newId(), name};
    change(old => splitDraft(old, second));
  };

  // The main map is still where the drawing began, which may be far away.
  const leave = () =>
    hasPanned ? showOnMap(draft.item.id) : navigation.goBack();

  const hint = () => {
    if (isPoint) return t('records.editor.hints.point');
    if (willMove) return t('records.editor.hints.move');
    if (draft.selected) return t('records.editor.hints.add');
    if (isArmed) return t(`records.editor.hints.${drawing}`);
    return draft.splitOff.length > 0
      ? t('records.editor.hints.split')
      : t('records.editor.hints.select');
  };

  const map = {
    scene,
    hasCentreCross: true,
    pressableLayerIds: HANDLE_LAYER_IDS,
    onPress: press,
    onSettle: setViewport,
  };
  const actions = (
    <>
      <IconButton
        icon="undo"
        label={t('records.editor.undo')}
        disabled={!canUndo}
        onPress={undo}
      />
      <SaveButton
        draft={draft}
        isNew={!item}
        isChanged={isChanged}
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
        <FramedMap itemId={item.id} {...map} />
      ) : (
        <AppMap {...map} onPan={() => setHasPanned(true)} />
      )}
      <MapPanel>
        {!item && <DrawingChoice value={drawing} onChange={redraw} />}
        <Text aria-live="polite" style={styles.hint}>
          {hint()}
        </Text>
        <View style={styles.tools}>
          <ToolbarButton
            icon="my-location"
            label={t('records.editor.at_cross')}
            disabled={!viewport || !isArmed}
            onPress={() => viewport && put(viewport)}
          />
          {!isPoint && (
            <>
              <ToolbarButton
                icon={willMove ? 'close' : 'open-with'}
                label={t(willMove ? 'common.cancel' : 'records.editor.move')}
                disabled={!draft.selected}
                onPress={() => setIsMoving(!willMove)}
              />
              <ToolbarButton
                icon="delete-outline"
                label={t('common.delete')}
                disabled={!canRemoveVertex(draft)}
                onPress={() => change(removeVertex)}
              />
            </>
          )}
          {item && isLine(item) && (
            <>
              <ToolbarButton
                icon="content-cut"
                label={t('records.editor.split')}
                disabled={!canSplit(draft)}
                onPress={split}
              />
              <ToolbarButton
                icon="link"
                label={t('records.editor.join')}
                onPress={() => setIsJoining(true)}
              />
            </>
          )}
        </View>
      </MapPanel>
      {isJoining && (
        <JoinDialog
          draft={draft}
          onClose={() => setIsJoining(false)}
          onChoose={other => change(old => joinDraft(old, other))}
        />
      )}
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
  tools: {flexDirection: 'row', marginHorizontal: -spacing.sm},
});
