import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal, Text} from 'react-native-paper';

import {IconColor} from '@/components/buttons/IconButton';
import {colors, radii, spacing} from '@/theme';

/** Every dialog, sheet and menu opens and closes this way. */
export type Closable = {isOpen: boolean; onClose: () => void};

type Props = Closable & {
  title: string;
  /** Buttons, the main one last. */
  actions?: ReactNode;
  /** A tap outside does nothing, so typed text or work is not lost. */
  isSticky?: boolean;
  children?: ReactNode;
};

export const Dialog = (props: Props) =>
  props.isOpen && (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.stage}>
          <Modal
            visible
            dismissable={!props.isSticky}
            dismissableBackButton
            onDismiss={props.onClose}
            contentContainerStyle={styles.dialog}>
            <View role="dialog" aria-label={props.title} style={styles.frame}>
              <Text role="heading" variant="titleLarge" numberOfLines={3}>
                {props.title}
              </Text>
              <IconColor value={colors.textSecondary}>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}>
                  {props.children}
                </ScrollView>
              </IconColor>
              {props.actions && (
                <View style={styles.actions}>{props.actions}</View>
              )}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );

const styles = StyleSheet.create({
  stage: {flex: 1},
  dialog: {
    width: '90%',
    maxWidth: 480,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  frame: {flexShrink: 1, padding: spacing.lg, gap: spacing.sm},
  content: {gap: spacing.sm, paddingVertical: spacing.xs},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
