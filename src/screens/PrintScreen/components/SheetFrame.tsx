import {StyleSheet, View} from 'react-native';

import type {MapSheet} from '@/model/printing/sheet';
import type {Camera} from '@/model/scene/types';
import {colors} from '@/theme';

/** Outlines the ground that a sheet about the map's centre would show. */
export const SheetFrame = ({
  sheet,
  camera,
}: {
  sheet: MapSheet;
  camera: Camera;
}) => {
  const {width, height, zoom} = sheet.viewport;
  const growth = 2 ** (camera.zoom - zoom);
  return (
    <View style={styles.stage}>
      <View
        testID="print-frame"
        style={[
          styles.frame,
          {
            width: width * growth,
            height: height * growth,
            transform: [{rotate: `${-camera.bearing}deg`}],
          },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stage: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: {
    flexShrink: 0,
    borderWidth: 3,
    borderColor: colors.primaryDark,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
});
