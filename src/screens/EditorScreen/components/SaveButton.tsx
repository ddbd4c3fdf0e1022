import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';

import {IconButton} from '@/components/buttons/IconButton';
import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {NameDialog} from '@/components/dialogs/NameDialog';
import {nameForNew} from '@/components/records/itemName';
import {drawingOf, isComplete, type Draft} from '@/model/records/draft';
import {showError} from '@/runtime/notices';
import {saveDraft} from '@/runtime/recordEdits';

type Props = {draft: Draft; isNew: boolean; isChanged: boolean};

/** Saves and leaves, and asks before the screen is left any other way. */
export const SaveButton = ({draft, isNew, isChanged}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [state, setState] = useState<'editing' | 'saving' | 'saved'>('editing');
  const [suggestedName, setSuggestedName] = useState<string>();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const hasVertices = draft.paths.some(path => path.vertices.length > 0);

  usePreventRemove(isChanged && hasVertices && state !== 'saved', ({data}) =>
    setLeaving(data.action),
  );
  useEffect(() => {
    if (state === 'saved') navigation.goBack();
  }, [state, navigation]);

  const save = async (name: string) => {
    setState('saving');
    try {
      await saveDraft({...draft, item: {...draft.item, name}});
      setState('saved');
    } catch (error) {
      setState('editing');
      throw error;
    }
  };

  return (
    <>
      <IconButton
        icon="check"
        label={t('common.save')}
        disabled={!isChanged || !isComplete(draft) || state !== 'editing'}
        onPress={() =>
          isNew
            ? setSuggestedName(nameForNew(drawingOf(draft)))
            : save(draft.item.name).catch(showError)
        }
      />
      <NameDialog
        isOpen={suggestedName !== undefined}
        onClose={() => setSuggestedName(undefined)}
        title={t('records.editor.save_as')}
        initialName={suggestedName}
        onSubmit={save}
      />
      {leaving && (
        <ConfirmDialog
          isOpen
          isDangerous
          onClose={() => setLeaving(undefined)}
          title={t('records.editor.discard_title')}
          message={t('records.editor.discard_message')}
          confirmLabel={t('records.editor.discard')}
          onConfirm={() => navigation.dispatch(leaving)}
        />
      )}
    </>
  );
};
