import {Fragment, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {useUnits} from '@/hooks/useUnits';
import {FLAG_HEIGHT, flagWidth, layOutFlags} from '@/model/panorama/flags';
import type {Sighting} from '@/model/panorama/sightings';
import {project, type View as Window} from '@/model/panorama/view';
import {formatDistance, formatHeight} from '@/model/units/format';
import {RULER_HEIGHT} from '@/screens/PanoramaScreen/components/Ruler';
import {formatAngle, formatTilt} from '@/screens/PanoramaScreen/formatAngle';
import {useName} from '@/screens/PanoramaScreen/hooks/useName';
import {colors, radii, spacing} from '@/theme';

const WIDEST = 190;
/** The name nearest the middle, within this many points, is described. */
const AIM = 60;

type Props = {view: Window; sightings: Sighting[]};

export const Flags = ({view, sightings}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const nameOf = useName();
  const flags = useMemo(
    () =>
      layOutFlags(sightings, view.pointsPerDeg, sighting =>
        Math.min(WIDEST, flagWidth(nameOf(sighting))),
      ),
    [sightings, view.pointsPerDeg, nameOf],
  );
  const shown = flags
    .map((flag, key) => ({key, flag, ...project(view, flag.item)}))
    .filter(
      ({flag, x}) =>
        x + flag.left < view.width && x + flag.left + flag.width > 0,
    );
  const miss = ({x}: {x: number}) => Math.abs(x - view.width / 2);
  const [aimed] = shown
    .filter(place => miss(place) < AIM)
    .sort((a, b) => miss(a) - miss(b));
  const factsOf = (sighting: Sighting) =>
    t(sighting.isHidden ? 'tools.panorama.hidden' : 'tools.panorama.facts', {
      height: formatHeight(sighting.eleM, units),
      distance: formatDistance(sighting.awayM, units),
      bearing: formatAngle(sighting.bearing),
      angle: formatTilt(t, sighting.angleDeg),
    });

  return (
    <View style={styles.over}>
      {shown.map(({key, flag: {item, left, top, width}, x, y}) => {
        const isAimed = key === aimed?.key;
        const isOwn = item.kind === 'point';
        const ink = isOwn ? colors.secondaryDark : colors.navy;
        const fill = {backgroundColor: isAimed ? ink : colors.veil};
        const faint = item.isHidden && styles.faint;
        return (
          <Fragment key={key}>
            <View
              style={[
                styles.pole,
                faint,
                {left: x - 0.5, top: y + top, height: -top},
                {backgroundColor: ink},
              ]}
            />
            {isOwn && (
              <View style={[styles.dot, faint, {left: x - 4, top: y - 4}]} />
            )}
            <View
              accessible
              testID="panorama-flag"
              aria-label={`${nameOf(item)}, ${factsOf(item)}`}
              style={[
                styles.cloth,
                fill,
                {left: x + left, top: y + top, width},
              ]}>
              <Text
                numberOfLines={1}
                allowFontScaling={false}
                style={[
                  styles.name,
                  item.isHidden && styles.hiddenName,
                  {color: isAimed ? colors.surface : ink},
                ]}>
                {nameOf(item)}
              </Text>
            </View>
          </Fragment>
        );
      })}
      {aimed && (
        <View style={styles.foot}>
          <View testID="panorama-aimed" style={styles.facts}>
            <Text variant="titleSmall" numberOfLines={1}>
              {nameOf(aimed.flag.item)}
            </Text>
            <Text variant="bodySmall">{factsOf(aimed.flag.item)}</Text>
          </View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  over: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  pole: {position: 'absolute', width: 1},
  dot: {
    position: 'absolute',
    width: 8,
    height: 8,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.secondary,
  },
  faint: {opacity: 0.45},
  cloth: {position: 'absolute', height: FLAG_HEIGHT, justifyContent: 'center'},
  name: {fontSize: 12, lineHeight: 16, textAlign: 'center'},
  hiddenName: {fontStyle: 'italic'},
  foot: {
    position: 'absolute',
    left: spacing.sm,
    bottom: RULER_HEIGHT + spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-start',
  },
  facts: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.veil,
  },
});
