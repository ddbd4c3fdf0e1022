import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import Svg, {Line, Rect} from 'react-native-svg';

import {PlaceIcon} from '@/components/icons/PlaceIcon';
import {Banner} from '@/components/messages/Banner';
import {PLACE_ICON_NAMES} from '@/model/trails/icons';
import {legendSwatches, type Stroke} from '@/model/trails/legend';
import {spacing} from '@/theme';

const SWATCH = {width: 40, height: 22};
const GROUND = '#E4E2D6';

const Swatch = ({strokes}: {strokes: Stroke[]}) => (
  <Svg {...SWATCH} aria-hidden>
    <Rect {...SWATCH} fill={GROUND} />
    {strokes.map(({color, width = SWATCH.height, offset, dashes}, at) => (
      <Line
        key={at}
        x2={SWATCH.width}
        y1={SWATCH.height / 2 + offset}
        y2={SWATCH.height / 2 + offset}
        stroke={color}
        strokeWidth={width}
        strokeDasharray={dashes}
      />
    ))}
  </Svg>
);

/** What the trail map's lines, tints and signs mean. */
export const TrailLegend = () => {
  const {t} = useTranslation();
  const entries = [
    ...legendSwatches().map(({name, strokes}) => ({
      text: t(`trails.legend.${name}`),
      mark: <Swatch strokes={strokes} />,
    })),
    ...PLACE_ICON_NAMES.map(kind => ({
      text: t(`trails.kinds.${kind}`),
      mark: <PlaceIcon kind={kind} size={20} />,
    })),
  ];
  return (
    <>
      <Banner tone="warning" message={t('trails.no_grades')} />
      <View role="list" style={styles.list}>
        {entries.map(({text, mark}) => (
          <View key={text} role="listitem" style={styles.entry}>
            <View style={styles.mark}>{mark}</View>
            <Text variant="bodySmall" style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  list: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm},
  entry: {width: '50%', flexDirection: 'row', alignItems: 'center'},
  mark: {width: SWATCH.width, alignItems: 'center'},
  text: {flex: 1, paddingHorizontal: spacing.sm},
});
