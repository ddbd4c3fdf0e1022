import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {CancelButton} from '@/components/dialogs/CancelButton';
import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {Dialog} from '@/components/dialogs/Dialog';
import {TextField} from '@/components/inputs/TextField';
import {ListRow} from '@/components/lists/ListRow';
import {factsOf, itemName} from '@/components/records/itemName';
import {useItems} from '@/hooks/useRecords';
import {useUnits} from '@/hooks/useUnits';
import {itemOf, type Draft} from '@/model/records/draft';
import {bridgeOf} from '@/model/records/splitJoin';
import {isLine} from '@/model/records/splitJoinDraft';
import type {Item} from '@/model/records/types';
import {formatDistance} from '@/model/units/format';
import {showError} from '@/runtime/notices';
import {records} from '@/runtime/records';
import {joinSentences} from '@/translations/joinSentences';

const MAX_LISTED = 50;
/** Ends nearer than this meet, as far as anyone can see. */
const MEETING_M = 10;

type Props = {
  draft: Draft;
  onClose: () => void;
  onChoose: (other: Item) => void;
};

export const JoinDialog = ({draft, onClose, onChoose}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const [search, setSearch] = useState('');
  const {value: found} = useItems({
    kinds: [draft.item.kind],
    nameContains: search.trim(),
    limit: MAX_LISTED,
  });
  const taken = [draft.item.id, ...draft.joinedIds];
  const others = found && [
    ...draft.splitOff.filter(({name}) => name.includes(search.trim())),
    ...found.filter(
      ({id, state = 'done'}) => state === 'done' && !taken.includes(id),
    ),
  ];
  const [chosen, setChosen] = useState<Item>();
  const choose = (id: string) => {
    const part = draft.splitOff.find(one => one.id === id);
    if (!part) return void records.get(id).then(setChosen, showError);
    setChosen(part);
  };

  if (chosen) {
    const line = itemOf(draft);
    const bridgeM = isLine(line) && isLine(chosen) ? bridgeOf(line, chosen) : 0;
    const distance = formatDistance(bridgeM, units);
    return (
      <ConfirmDialog
        isOpen
        onClose={onClose}
        title={t('planning.join.title', {name: itemName(chosen)})}
        message={joinSentences([
          t('planning.join.merged'),
          ...(bridgeM > MEETING_M
            ? [t('planning.join.bridged', {distance})]
            : []),
        ])}
        confirmLabel={t('records.editor.join')}
        onConfirm={() => onChoose(chosen)}
      />
    );
  }
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t('records.editor.join_with')}
      actions={<CancelButton onPress={onClose} />}>
      <TextField
        label={t('records.search')}
        value={search}
        onChange={setSearch}
        isLiteral
      />
      <View>
        {others?.map(other => (
          <ListRow
            key={other.id}
            isFlush
            title={itemName(other)}
            description={factsOf(other, units)}
            onPress={() => choose(other.id)}
          />
        ))}
      </View>
      {others?.length === 0 && (
        <Text>
          {search.trim()
            ? t('records.tree.no_match', {search})
            : t('records.editor.none_to_join')}
        </Text>
      )}
      {found?.length === MAX_LISTED && (
        <Text>{t('records.editor.search_for_more')}</Text>
      )}
    </Dialog>
  );
};
