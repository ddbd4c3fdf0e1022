import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ToolbarButton} from '@/components/buttons/ToolbarButton';
import {itemName} from '@/components/records/itemName';
import {useNewPart} from '@/hooks/useNewPart';
import {canRemoveVertex, removeVertex} from '@/model/records/draft';
import {
  canSplit,
  isLine,
  joinDraft,
  splitDraft,
} from '@/model/records/splitJoinDraft';
import {closeLoop, endsAway, returnSameWay} from '@/model/records/waypoints';
import type {Viewport} from '@/model/scene/types';
import {JoinDialog} from '@/screens/EditorScreen/components/JoinDialog';
import type {useDraft} from '@/screens/EditorScreen/hooks/useDraft';
import type {usePlacing} from '@/screens/EditorScreen/hooks/usePlacing';
import {spacing} from '@/theme';

type Props = {
  history: ReturnType<typeof useDraft>;
  placing: ReturnType<typeof usePlacing>;
  viewport: Viewport | null;
  isNew: boolean;
  /** A leg's shape is not known yet. */
  isSearching: boolean;
};

export const EditorTools = (props: Props) => {
  const {history, placing, viewport, isNew, isSearching} = props;
  const {t} = useTranslation();
  const {draft, change} = history;
  const {willMove} = placing;
  const [isJoining, setJoining] = useState(false);
  const newPart = useNewPart();
  const {item, selected} = draft;
  const isRoute = item.kind === 'route';
  const isSavedLine = !isNew && isLine(item);
  // A saved route has seven tools and room for five, so the selection picks them.
  const showsDotTools = !isRoute || isNew || !!selected;
  const showsSplit = isSavedLine && (!isRoute || canSplit(draft));

  const split = () =>
    newPart(itemName(item), draft.splitOff, part =>
      change(old => splitDraft(old, part)),
    );

  return (
    <View style={styles.tools}>
      {showsDotTools && (
        <ToolbarButton
          icon="my-location"
          label={t('records.editor.at_cross')}
          disabled={!viewport || !placing.isArmed}
          onPress={() => viewport && placing.put(viewport)}
        />
      )}
      {showsDotTools && item.kind !== 'point' && (
        <>
          <ToolbarButton
            icon={willMove ? 'close' : 'open-with'}
            label={t(willMove ? 'common.cancel' : 'records.editor.move')}
            disabled={!selected}
            onPress={placing.toggleMove}
          />
          <ToolbarButton
            icon="delete-outline"
            label={t('common.delete')}
            disabled={!canRemoveVertex(draft)}
            onPress={() => change(removeVertex)}
          />
        </>
      )}
      {isRoute && !showsSplit && (
        <>
          <ToolbarButton
            icon="loop"
            label={t('planning.close_loop')}
            disabled={!endsAway(draft)}
            onPress={() => change(closeLoop)}
          />
          <ToolbarButton
            icon="u-turn-left"
            label={t('planning.return')}
            disabled={!endsAway(draft) || isSearching}
            onPress={() => change(returnSameWay)}
          />
        </>
      )}
      {showsSplit && (
        <ToolbarButton
          icon="content-cut"
          label={t('records.editor.split')}
          disabled={!canSplit(draft) || isSearching}
          onPress={split}
        />
      )}
      {(showsSplit || (isSavedLine && !selected)) && (
        <ToolbarButton
          icon="link"
          label={t('records.editor.join')}
          disabled={isSearching}
          onPress={() => setJoining(true)}
        />
      )}
      {isJoining && (
        <JoinDialog
          draft={draft}
          onClose={() => setJoining(false)}
          onChoose={other => change(old => joinDraft(old, other))}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tools: {flexDirection: 'row', marginHorizontal: -spacing.sm},
});
