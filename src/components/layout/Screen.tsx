import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useNavigation} from '@react-navigation/native';

import {IconButton, IconColor} from '@/components/buttons/IconButton';
import {MapDock} from '@/components/layout/MapDock';
import {colors, spacing} from '@/theme';

type Props = {
  title: string;
  /** IconButtons at the end of the app bar. */
  actions?: ReactNode;
  /** A tab has no way back, and the tab bar clears the home bar for it. */
  isTab?: boolean;
  /** Puts the content in a padded, spaced column that scrolls. */
  scrolls?: boolean;
  /** The children are a map and its MapPanel, which share a MapDock. */
  hasMap?: boolean;
  children: ReactNode;
};

export const Screen = ({
  title,
  actions,
  isTab,
  scrolls,
  hasMap,
  children,
}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const sides = {paddingLeft: left, paddingRight: right};
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.bar, sides, {paddingTop: top, height: 56 + top}]}>
        <IconColor value={colors.surface}>
          {!isTab && (
            <IconButton
              icon="arrow-back"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <Text
            role="heading"
            variant="titleLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={[styles.title, isTab && styles.tabTitle]}>
            {title}
          </Text>
          {actions}
        </IconColor>
      </View>
      <View style={[styles.body, sides, !isTab && {paddingBottom: bottom}]}>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.column}>
            {children}
          </ScrollView>
        ) : hasMap ? (
          <MapDock>{children}</MapDock>
        ) : (
          children
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.surface},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.primaryDark,
  },
  title: {flex: 1, color: colors.surface, marginLeft: spacing.xs},
  tabTitle: {marginLeft: spacing.md},
  body: {flex: 1},
  column: {
    width: '100%',
    maxWidth: 720,
    alignSelf: 'center',
    padding: spacing.md,
    gap: spacing.md,
  },
});
