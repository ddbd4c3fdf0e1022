import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {openURL} from 'expo-linking';

import {Button} from '@/components/buttons/Button';
import {Dialog} from '@/components/dialogs/Dialog';
import {Icon} from '@/components/icons/Icon';
import {ListRow} from '@/components/lists/ListRow';
import type {Credit} from '@/hooks/scene/useLayerStack';
import {showError} from '@/runtime/notices';
import {colors, radii, spacing, TOUCH_TARGET} from '@/theme';

const keepSignWithName = (text: string) => text.replace(/© /g, '©\u00a0');

/** The credits along the map's edge; a press lists them with their links. */
export const MapCredits = ({credits}: {credits: Credit[]}) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  if (credits.length === 0) return null;
  return (
    <View style={styles.corner}>
      <Pressable
        role="button"
        aria-label={t('map.credits')}
        onPress={() => setIsOpen(true)}
        style={styles.target}>
        <Text numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.line}>
          {credits.map(({text}) => keepSignWithName(text)).join(' · ')}
        </Text>
      </Pressable>
      <Dialog
        isOpen={isOpen}
        onClose={close}
        title={t('map.credits')}
        actions={
          <Button variant="text" label={t('common.close')} onPress={close} />
        }>
        {credits.map(({text, url}) => (
          <ListRow
            key={text}
            isFlush
            role="link"
            title={text}
            description={url}
            mark={url && <Icon name="open-in-new" size={20} />}
            onPress={url ? () => openURL(url).catch(showError) : undefined}
          />
        ))}
      </Dialog>
    </View>
  );
};

const styles = StyleSheet.create({
  corner: {flex: 1, alignItems: 'flex-end', pointerEvents: 'box-none'},
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'flex-end',
  },
  line: {
    fontSize: 10,
    lineHeight: 14,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.control,
    color: colors.textSecondary,
    backgroundColor: colors.veil,
  },
});
