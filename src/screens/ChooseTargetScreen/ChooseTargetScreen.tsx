import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {TextField} from '@/components/inputs/TextField';
import {Screen} from '@/components/layout/Screen';
import {ListRow} from '@/components/lists/ListRow';
import {Banner} from '@/components/messages/Banner';
import {EmptyState} from '@/components/messages/EmptyState';
import {Loading} from '@/components/messages/Loading';
import {itemName} from '@/components/records/itemName';
import {ImportButton} from '@/components/transfer/ImportButton';
import {BackToStartButton} from '@/components/trip/BackToStartButton';
import {useStartNavigation} from '@/components/trip/useStartNavigation';
import {useItems} from '@/hooks/useRecords';
import {useAppSelector} from '@/hooks/useStore';
import {useTripActions} from '@/hooks/useTrip';
import {useUnits} from '@/hooks/useUnits';
import {rankTargets, type Target} from '@/model/guidance/rankTargets';
import {formatDistance} from '@/model/units/format';
import {store} from '@/store';
import {spacing} from '@/theme';
import {describeError} from '@/translations/describeError';

export const ChooseTargetScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const {navigate, isStarting, dialog} = useStartNavigation();
  const {endNavigation} = useTripActions();
  const isUnderWay = useAppSelector(state => !!state.guidance.current);
  const [search, setSearch] = useState('');
  // Taken once, so that rows do not move under a finger.
  const [here] = useState(() => store.getState().position.fix);
  const {value, error, isLoading} = useItems({
    kinds: ['track', 'route', 'point', 'shape'],
    isFollowable: true,
    nameContains: search.trim() || undefined,
  });
  const targets = useMemo(() => rankTargets(value ?? [], here), [value, here]);

  const row = ({item: target}: {item: Target}) => {
    const {id, kind, distanceM, awayM} = target;
    const facts = [
      t(`records.kinds.${kind}`),
      distanceM && formatDistance(distanceM, units),
      awayM &&
        t('guidance.choose.away', {distance: formatDistance(awayM, units)}),
    ];
    return (
      <ListRow
        icon={
          kind === 'point' ? 'place' : kind === 'route' ? 'route' : 'timeline'
        }
        title={itemName(target)}
        description={facts.filter(Boolean).join(' · ')}
        onPress={() => navigate(id)}
        trailing={
          kind !== 'point' && (
            <IconButton
              icon="swap-vert"
              label={t('guidance.choose.reversed', {name: itemName(target)})}
              onPress={() => navigate(id, true)}
            />
          )
        }
      />
    );
  };

  const body = () => {
    if (isLoading || isStarting) return <Loading />;
    if (error) return <Banner tone="error" message={describeError(error)} />;
    if (targets.length > 0) {
      return (
        <FlashList
          data={targets}
          renderItem={row}
          keyExtractor={({id}) => id}
          keyboardShouldPersistTaps="handled"
        />
      );
    }
    return search ? (
      <EmptyState
        icon="search-off"
        message={t('records.tree.no_match', {search})}
      />
    ) : (
      <EmptyState icon="navigation" message={t('guidance.choose.empty')}>
        <ImportButton folderId={null} variant="button" />
      </EmptyState>
    );
  };

  return (
    <Screen title={t('guidance.choose.title')}>
      <View style={styles.column}>
        <View style={styles.head}>
          <BackToStartButton onStarted={navigation.goBack} />
          {isUnderWay && !isStarting && (
            <Button
              variant="outlined"
              label={t('guidance.end')}
              onPress={() => endNavigation()}
            />
          )}
          <TextField
            label={t('records.search')}
            value={search}
            onChange={setSearch}
          />
        </View>
        {body()}
      </View>
      {dialog}
    </Screen>
  );
};

const styles = StyleSheet.create({
  column: {flex: 1, width: '100%', maxWidth: 720, alignSelf: 'center'},
  head: {padding: spacing.md, paddingBottom: spacing.sm, gap: spacing.sm},
});
