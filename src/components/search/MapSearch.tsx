import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsFocused} from '@react-navigation/native';

import {MapButton} from '@/components/buttons/MapButton';
import {SearchField} from '@/components/search/SearchField';
import {useBackButton} from '@/hooks/useBackButton';
import type {LatLon} from '@/model/geo/types';
import type {Spot} from '@/model/search/types';
import {colors, spacing, TOUCH_TARGET} from '@/theme';

type Props = {
  near: LatLon;
  /** Only a button until it is pressed, for a map that a trip has made short. */
  isFolded: boolean;
  onPick: (spot: Spot) => void;
};

/** The room that the map's other controls leave for the field or its button. */
export const SEARCH_ROOM = TOUCH_TARGET + spacing.sm;

/** The search field at the map's top left. Open, it covers the map's other controls. */
export const MapSearch = ({near, isFolded, onPick}: Props) => {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (!useIsFocused() && isOpen) close();
  useBackButton(isOpen ? close : undefined);

  if (isFolded && !isOpen) {
    return (
      <View style={styles.button}>
        <MapButton
          icon="search"
          label={t('search.open')}
          onPress={() => setOpen(true)}
        />
      </View>
    );
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={top}
      style={styles.cover}>
      {isOpen && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={close}
          style={styles.scrim}
        />
      )}
      <View style={[styles.column, !isOpen && styles.besideButtons]}>
        <SearchField
          near={near}
          isOpen={isOpen}
          onOpen={() => setOpen(true)}
          onClose={close}
          onPick={onPick}
        />
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  button: {position: 'absolute', top: spacing.sm, left: spacing.sm},
  cover: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  scrim: {...StyleSheet.absoluteFill, backgroundColor: colors.scrim},
  column: {
    flex: 1,
    maxWidth: 420,
    margin: spacing.sm,
    pointerEvents: 'box-none',
  },
  besideButtons: {marginRight: SEARCH_ROOM + spacing.sm},
});
