import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {colors, radii, spacing} from '@/theme';

const ROW_HEIGHT = 18;
const BAR_WIDTH = 14;
const MOST_LABELS = 8;

type Props = {
  title?: string;
  /** Top first. */
  entries: {color: string; label: string}[];
  isBanded: boolean;
  testID?: string;
};

/** A bar of colours, with labels for both ends and as many between as fit. */
export const Legend = ({title, entries, isBanded, testID}: Props) => {
  const id = `legend${useId().replace(/\W/g, '')}`;
  const count = entries.length;
  const every = Math.ceil(count / MOST_LABELS);
  const pitch = ROW_HEIGHT / every;
  const inset = (ROW_HEIGHT - pitch) / 2;
  const labelled = entries
    .map(({label}, n) => ({label, n}))
    .filter(({n}) => n === count - 1 || (n % every === 0 && n + every < count));
  const stops = entries.flatMap(({color}, n) =>
    (isBanded ? [n, n + 1] : [n + 0.5]).map(at => ({color, at: at / count})),
  );
  return (
    <View style={styles.legend} testID={testID}>
      {!!title && (
        <Text variant="labelSmall" style={styles.text}>
          {title}
        </Text>
      )}
      <View style={styles.body}>
        <Svg width={BAR_WIDTH} height={count * pitch + 2 * inset}>
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
              {stops.map(({color, at}, n) => (
                <Stop key={n} offset={at} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect
            y={inset}
            width={BAR_WIDTH}
            height={count * pitch}
            fill={`url(#${id})`}
            stroke={colors.outline}
          />
        </Svg>
        <View>
          {labelled.map(({label, n}, at) => (
            <Text
              key={n}
              variant="bodySmall"
              maxFontSizeMultiplier={1.2}
              style={[
                styles.text,
                styles.label,
                at > 0 && {marginTop: (n - labelled[at - 1].n - every) * pitch},
              ]}>
              {label}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'flex-start',
    maxWidth: 150,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.veil,
    pointerEvents: 'none',
  },
  body: {flexDirection: 'row', gap: spacing.xs},
  text: {fontVariant: ['tabular-nums']},
  label: {height: ROW_HEIGHT, lineHeight: ROW_HEIGHT},
});
