import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {SearchResults} from '@/components/search/SearchResults';
import type {LatLon} from '@/model/geo/types';
import type {Spot} from '@/model/search/types';
import {colors, radii, spacing, TOUCH_TARGET} from '@/theme';

type Props = {
  /** The middle of the map in view. Results are ranked and measured from it. */
  near: LatLon;
  /** Open, it has the keyboard and lists results beneath itself. */
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
  /** Follows `onClose`. */
  onPick: (spot: Spot) => void;
  placeholder?: string;
};

/** Takes names and coordinates. Give it a parent of limited height: its list shrinks to fit. */
export const SearchField = (props: Props) => {
  const {isOpen, onOpen, onClose} = props;
  const {t} = useTranslation();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [isSubmitted, setSubmitted] = useState(false);
  // A map that follows a walker must not reorder the list under a finger.
  const [near, setNear] = useState(props.near);
  const showsResults = isOpen && typed.trim() !== '';
  if (!showsResults && near !== props.near) setNear(props.near);
  if (!isOpen && isSubmitted) setSubmitted(false);

  useEffect(() => {
    if (isOpen) input.current?.focus();
    else input.current?.blur();
  }, [isOpen]);

  const type = (text: string) => {
    setTyped(text);
    setSubmitted(false);
  };

  return (
    <View style={styles.search}>
      <View style={styles.field}>
        <IconButton
          icon={isOpen ? 'arrow-back' : 'search'}
          label={t(isOpen ? 'search.close' : 'search.open')}
          onPress={isOpen ? onClose : onOpen}
        />
        <TextInput
          ref={input}
          aria-label={t('search.label')}
          placeholder={props.placeholder ?? t('search.placeholder')}
          placeholderTextColor={colors.outline}
          value={typed}
          onChangeText={type}
          onFocus={onOpen}
          onSubmitEditing={() => setSubmitted(true)}
          onKeyPress={({nativeEvent}) =>
            nativeEvent.key === 'Escape' && onClose()
          }
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          disableFullscreenUI
          maxFontSizeMultiplier={1.4}
          testID="search-field"
          style={styles.input}
        />
        {typed !== '' && (
          <IconButton
            icon="close"
            label={t('search.clear')}
            onPress={() => {
              type('');
              if (isOpen) input.current?.focus();
            }}
          />
        )}
      </View>
      {showsResults && (
        <SearchResults
          typed={typed}
          near={near}
          isSubmitted={isSubmitted}
          onPick={spot => {
            onClose();
            props.onPick(spot);
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  search: {flexShrink: 1, gap: spacing.xs, pointerEvents: 'box-none'},
  field: {
    flexDirection: 'row',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.scrim}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
