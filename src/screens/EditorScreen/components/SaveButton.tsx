import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {LeaveGuard} from '@/components/dialogs/LeaveGuard';
import {NameDialog} from '@/components/dialogs/NameDialog';
import {nameForNew} from '@/components/records/itemName';
import {useLatest} from '@/hooks/useLatest';
import {drawingOf, isComplete, type Draft} from '@/model/records/draft';
import {showError} from '@/runtime/notices';
import {saveDraft} from '@/runtime/recordEdits';

type Props = {
  draft: Draft;
  isNew: boolean;
  isChanged: boolean;
  /** Part of the draft is still being worked out. */
  isWaiting: boolean;
  onSaved: () => void;
};

/** Saves and leaves, and asks before the screen is left any other way. */
export const SaveButton = (props: Props) => {
  const {draft, isNew, isChanged, isWaiting, onSaved} = props;
  const {t} = useTranslation();
  const latestOnSaved = useLatest(onSaved);
  const [state, setState] = useState<'editing' | 'saving' | 'saved'>('editing');
  const [suggestedName, setSuggestedName] = useState<string>();
  const hasVertices = draft.paths.some(path => path.vertices.length > 0);

  useEffect(() => {
    if (state === 'saved') latestOnSaved.current();
  }, [state, latestOnSaved]);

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
        disabled={
          !isChanged || isWaiting || !isComplete(draft) || state !== 'editing'
        }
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
      <LeaveGuard isUnsaved={isChanged && hasVertices && state !== 'saved'} />
    </>
  );
};
