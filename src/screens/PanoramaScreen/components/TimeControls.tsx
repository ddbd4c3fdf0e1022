import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {set} from 'date-fns/set';

import {IconButton} from '@/components/buttons/IconButton';
import {Icon, type IconName} from '@/components/icons/Icon';
import {SteppedSlider} from '@/components/tools/SteppedSlider';
import type {Direction} from '@/model/panorama/view';
import {formatAngle, formatTilt} from '@/screens/PanoramaScreen/formatAngle';
import type {Sky} from '@/screens/PanoramaScreen/hooks/useSky';
import {colors, spacing, TOUCH_TARGET} from '@/theme';

const DAYS = {min: -31, max: 366};
const MINUTES = {min: 0, max: 24 * 60 - 1};

type Props = {
  time: Date;
  onChange: (time: Date) => void;
  sky: Sky;
  onLook: (direction: Direction) => void;
};

/** The date and time, and the sun and moon at them, which turn the view when pressed. */
export const TimeControls = ({time, onChange, sky, onLook}: Props) => {
  const {t} = useTranslation();
  const [today] = useState(() => new Date());
  const day = differenceInCalendarDays(time, today);
  const body = (icon: IconName, name: string, direction: Direction) => (
    <Pressable
      role="button"
      onPress={() =>
        onLook({...direction, angleDeg: Math.max(0, direction.angleDeg)})
      }
      style={({pressed}) => [styles.body, pressed && styles.pressed]}>
      <Icon name={icon} size={20} />
      <View style={styles.words}>
        <Text variant="labelMedium">{name}</Text>
        <Text variant="bodySmall" style={styles.angles}>
          {t('tools.panorama.direction', {
            bearing: formatAngle(direction.bearing),
            angle: formatTilt(t, direction.angleDeg),
          })}
        </Text>
      </View>
    </Pressable>
  );

  return (
    <View>
      <View style={styles.bodies}>
        {body('wb-sunny', t('tools.panorama.sun'), sky.sun)}
        {body(
          'nightlight',
          t(`tools.panorama.phases.${sky.moon.phase}`, {
            percent: Math.round(sky.moon.litShare * 100),
          }),
          sky.moon,
        )}
        <IconButton
          icon="restore"
          label={t('tools.panorama.now')}
          onPress={() => onChange(new Date())}
        />
      </View>
      <SteppedSlider
        {...MINUTES}
        testID="panorama-time"
        step={1}
        label={t('tools.panorama.time')}
        valueText={format(time, 'HH:mm (O)')}
        value={time.getHours() * 60 + time.getMinutes()}
        onChange={minutes =>
          onChange(set(time, {hours: 0, minutes, seconds: 0, milliseconds: 0}))
        }
      />
      <SteppedSlider
        {...DAYS}
        testID="panorama-date"
        step={1}
        label={t('tools.panorama.date')}
        valueText={format(time, t('tools.panorama.date_pattern'))}
        value={day}
        onChange={chosen => onChange(addDays(time, chosen - day))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bodies: {flexDirection: 'row', alignItems: 'center', marginRight: -12},
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.xs,
  },
  words: {flexShrink: 1},
  angles: {fontVariant: ['tabular-nums'], lineHeight: 16},
  pressed: {backgroundColor: colors.pressed},
});
