import {createContext, type PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

/** True in landscape, where controls under a map would leave it a strip. */
export const useIsWide = () => {
  const {width, height} = useWindowDimensions();
  return width > height && width >= 560;
};

export const IsPanelBeside = createContext(false);

type Props = PropsWithChildren<{keepsPanelBelow?: boolean}>;

/** Holds a map and its MapPanel: below it, or beside it in landscape. */
export const MapDock = ({keepsPanelBelow, children}: Props) => {
  const isBeside = useIsWide() && !keepsPanelBelow;
  return (
    <View style={[styles.dock, isBeside && styles.row]}>
      <IsPanelBeside value={isBeside}>{children}</IsPanelBeside>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: {flex: 1},
  row: {flexDirection: 'row'},
});
