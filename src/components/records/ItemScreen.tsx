import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useNavigation} from '@react-navigation/native';

import {Button} from '@/components/buttons/Button';
import {Screen} from '@/components/layout/Screen';
import {EmptyState} from '@/components/messages/EmptyState';
import {Loading} from '@/components/messages/Loading';
import {useItem} from '@/hooks/useRecords';
import type {Item, ItemKind} from '@/model/records/types';
import {describeError} from '@/translations/describeError';

type Props<Kind> = {
  id: string;
  kinds: readonly Kind[];
  /** Gives the whole screen. */
  children: (item: Extract<Item, {kind: Kind}>) => ReactNode;
};

/** Stands in for a screen while its item loads, and once it has been deleted. */
export const ItemScreen = <Kind extends ItemKind>(props: Props<Kind>) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {value: item, error, isLoading} = useItem(props.id);
  const isWanted = (found?: Item): found is Extract<Item, {kind: Kind}> =>
    found?.id === props.id && props.kinds.some(kind => kind === found.kind);

  if (isWanted(item)) return props.children(item);
  return (
    <Screen title={t('common.tabs.DATA')}>
      {isLoading || (item && item.id !== props.id) ? (
        <Loading />
      ) : (
        <EmptyState
          icon={error ? 'error-outline' : 'delete-outline'}
          message={error ? describeError(error) : t('common.errors.gone')}>
          <Button label={t('common.back')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
};
