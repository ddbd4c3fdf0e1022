import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  formatDistance,
  formatDuration,
  formatHeight,
} from '@/model/units/format';
import type {WatchCommand} from '@/model/watch/types';
import {colors, spacing} from '@/theme';
import {RoundButton} from '@watch/components/RoundButton';
import type {PageProps} from '@watch/components/types';
import {Words} from '@watch/components/Words';

type Props = PageProps & {
  sinceHeardMs: number;
  onCommand: (command: WatchCommand) => void;
};

const BUTTONS = {
  start: {icon: 'fiber-manual-record', fill: colors.error, key: 'record'},
  pause: {icon: 'pause', fill: colors.primary, key: 'pause'},
  resume: {icon: 'play-arrow', fill: colors.primary, key: 'resume'},
  stop: {icon: 'stop', fill: colors.error, key: 'stop'},
} as const;

export const RecordingPage = (props: Props) => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {recording, eleM, units} = props.status;
  const isRunning = recording?.state === 'recording';
  const button = (
    command: WatchCommand,
    onPress = () => props.onCommand(command),
  ) => (
    <RoundButton
      icon={BUTTONS[command].icon}
      fill={BUTTONS[command].fill}
      label={t(`recording.${BUTTONS[command].key}`)}
      // The phone would not hear it.
      disabled={props.isStale}
      onPress={onPress}
    />
  );

  // A sleeve can press a button.
  if (isConfirming) {
    return (
      <View style={styles.page}>
        <Words isPadded>{t('recording.confirm_stop')}</Words>
        <View style={styles.buttons}>
          <RoundButton
            icon="close"
            label={t('common.cancel')}
            onPress={() => setIsConfirming(false)}
          />
          {button('stop', () => {
            setIsConfirming(false);
            props.onCommand('stop');
          })}
        </View>
      </View>
    );
  }

  const heights = [
    eleM !== null && `▲ ${formatHeight(eleM, units)}`,
    recording && `↗ ${formatHeight(recording.ascentM, units)}`,
  ];
  return (
    <View style={styles.page}>
      <Words size="small">
        {t(recording ? `recording.state.${recording.state}` : 'watch.idle')}
      </Words>
      {recording && (
        <>
          <Words size="large" testID="distance">
            {formatDistance(recording.distanceM, units)}
          </Words>
          <Words>
            {formatDuration(
              recording.durationMs + (isRunning ? props.sinceHeardMs : 0),
            )}
          </Words>
        </>
      )}
      {props.warning ? (
        <Words size="small" band="warning">
          {props.warning}
        </Words>
      ) : (
        <Words>{heights.filter(Boolean).join('  ')}</Words>
      )}
      <View style={styles.buttons}>
        <RoundButton
          icon="map"
          label={t('watch.show_map')}
          onPress={props.onTurn}
        />
        {button(recording ? (isRunning ? 'pause' : 'resume') : 'start')}
        {recording && button('stop', () => setIsConfirming(true))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  buttons: {flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm},
});
