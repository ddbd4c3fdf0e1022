import {createContext, useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Portal, Text} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';

import {IconButton} from '@/components/buttons/IconButton';
import type {Closable} from '@/components/dialogs/Dialog';
import {useIsWide} from '@/components/layout/MapDock';
import {useBackButton} from '@/hooks/useBackButton';
import {colors, radii, SIDE_PANEL_WIDTH, spacing} from '@/theme';

const SNAP_POINTS = {half: ['55%', '92%'], full: ['92%'], fitted: undefined};

type Props = Closable & {
  title: string;
  /** A half sheet leaves the map above it undimmed, and can be dragged up. */
  size: keyof typeof SNAP_POINTS;
  /** Scrolls, in a padded and spaced column. */
  children: ReactNode;
};

// The library renders the handle itself, and passes it none of our props.
const HeadProps = createContext({title: '', onClose: () => {}});

const Head = () => {
  const {t} = useTranslation();
  const {title, onClose} = useContext(HeadProps);
  return (
    <View>
      <View style={styles.grip} />
      <View style={styles.head}>
        <Text role="heading" variant="titleLarge" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
};

const WIDEST = 560;

/** In landscape a half sheet stands at the side, so that the map still shows. */
const usePlacing = (size: Props['size']) => {
  const {width} = useWindowDimensions();
  const {left} = useSafeAreaInsets();
  const isAside = useIsWide() && size === 'half';
  const spare = Math.max(0, width - (isAside ? SIDE_PANEL_WIDTH : WIDEST));
  const marginLeft = isAside ? left + spacing.sm : spare / 2;
  return {
    snapPoints: SNAP_POINTS[isAside ? 'full' : size],
    style: {marginLeft, marginRight: spare - marginLeft},
  };
};

const OpenSheet = ({title, size, onClose, children}: Props) => {
  const {top, bottom} = useSafeAreaInsets();
  const placing = usePlacing(size);
  useBackButton(onClose);
  return (
    <Portal>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, size !== 'half' && styles.scrim]}
      />
      <HeadProps value={{title, onClose}}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          {...placing}
          enableDynamicSizing={size === 'fitted'}
          enablePanDownToClose
          // Sliders in the sheet would otherwise lose their drags to it.
          enableContentPanningGesture={false}
          topInset={top}
          onClose={onClose}
          backgroundStyle={styles.sheet}
          handleComponent={Head}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              role="dialog"
              aria-label={title}
              style={[styles.content, {paddingBottom: bottom + spacing.md}]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </HeadProps>
    </Portal>
  );
};

export const Sheet = (props: Props) => props.isOpen && <OpenSheet {...props} />;

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    borderRadius: spacing.md,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    boxShadow: `0 0 6px ${colors.scrim}`,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.textDisabled,
  },
  head: {flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md},
  title: {flex: 1},
  content: {paddingHorizontal: spacing.md, gap: spacing.sm},
});
