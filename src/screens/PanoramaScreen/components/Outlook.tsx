import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MapButton} from '@/components/buttons/MapButton';
import {MapCorner} from '@/components/map/overlays/MapCorner';
import {Banner} from '@/components/messages/Banner';
import {ShaderView} from '@/components/tools/ShaderView';
import type {Panorama} from '@/model/panorama/panorama';
import {ridgesPicture} from '@/model/panorama/ridgesPicture';
import {Flags} from '@/screens/PanoramaScreen/components/Flags';
import {Ruler} from '@/screens/PanoramaScreen/components/Ruler';
import {SkyLayer} from '@/screens/PanoramaScreen/components/SkyLayer';
import {formatAngle} from '@/screens/PanoramaScreen/formatAngle';
import {useDrag} from '@/screens/PanoramaScreen/hooks/useDrag';
import type {Gaze} from '@/screens/PanoramaScreen/hooks/useGaze';
import type {Sky} from '@/screens/PanoramaScreen/hooks/useSky';
import {spacing, TOUCH_TARGET} from '@/theme';

/** Screen points a degree; the third is about life size at arm's length. */
const SCALES = [3, 5, 8, 13, 20, 32];
const FIRST_SCALE = 2;

type Props = {
  panorama: Panorama;
  sky: Sky;
  gaze: Gaze;
  /** The far ridges and the names are still to come. */
  isDraft?: boolean;
};

/** The sky, the ridges in front of it, and the names over both. */
export const Outlook = ({panorama, sky, gaze, isDraft}: Props) => {
  const {t} = useTranslation();
  const [size, setSize] = useState<{width: number; height: number}>();
  const [scale, setScale] = useState(FIRST_SCALE);
  const pointsPerDeg = SCALES[scale];
  const zoom = (steps: number) =>
    setScale(at => Math.max(0, Math.min(SCALES.length - 1, at + steps)));
  const drag = useDrag(
    (x, y) =>
      gaze.turn({bearing: -x / pointsPerDeg, angleDeg: y / pointsPerDeg}),
    zoom,
  );
  const {bearing, angleDeg} = gaze.direction;
  const view = size && {...size, bearing, angleDeg, pointsPerDeg};

  return (
    <View style={styles.outlook}>
      <View
        {...drag}
        testID="panorama"
        style={styles.scene}
        onLayout={({nativeEvent: {layout}}) =>
          setSize({width: layout.width, height: layout.height})
        }>
        {view && (
          <>
            <SkyLayer view={view} sky={sky} />
            <ShaderView picture={ridgesPicture(panorama, view, sky.light)} />
            <Flags view={view} sightings={panorama.sightings} />
            <Ruler view={view} />
          </>
        )}
      </View>
      <MapCorner>
        <MapButton
          icon="zoom-in"
          label={t('tools.panorama.zoom_in')}
          disabled={scale === SCALES.length - 1}
          onPress={() => zoom(1)}
        />
        <MapButton
          icon="zoom-out"
          label={t('tools.panorama.zoom_out')}
          disabled={scale === 0}
          onPress={() => zoom(-1)}
        />
      </MapCorner>
      <View style={styles.notice}>
        {isDraft && (
          <Banner
            tone="info"
            icon="hourglass-empty"
            message={t('tools.panorama.draft')}
          />
        )}
        {gaze.isFollowing && !gaze.isHeldUp && (
          <Banner tone="info" message={t('tools.panorama.hold_up')} />
        )}
        {gaze.isHeldUp && gaze.trimDeg !== 0 && (
          <Banner
            tone="info"
            icon="explore"
            message={t('tools.panorama.trim', {
              angle: formatAngle(gaze.trimDeg),
            })}
            action={{label: t('tools.panorama.reset'), onPress: gaze.resetTrim}}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  outlook: {flex: 1},
  scene: {flex: 1, overflow: 'hidden', userSelect: 'none'},
  notice: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: TOUCH_TARGET + spacing.md,
  },
});
