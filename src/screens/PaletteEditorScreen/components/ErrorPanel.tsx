import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  StyleSheet,
  View,
  type ScrollView,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {getIn, useFormikContext} from 'formik';

import {MapPanel} from '@/components/layout/MapPanel';
import {spacing} from '@/theme';

const Places = createContext(new Map<string, View>());

type PlaceProps = {name: string; style?: StyleProp<ViewStyle>};

/** Marks where the field of this name lies in an `ErrorPanel`. */
export const FieldPlace = ({name, ...props}: PropsWithChildren<PlaceProps>) => {
  const places = useContext(Places);
  return (
    <View
      {...props}
      collapsable={false}
      ref={view => {
        if (view) places.set(name, view);
        return () => void places.delete(name);
      }}
    />
  );
};

/** A form's panel, which scrolls to the first error when a save is refused. */
export const ErrorPanel = ({children}: PropsWithChildren) => {
  const {errors, isSubmitting, submitCount} = useFormikContext();
  const [places] = useState(() => new Map<string, View>());
  const panel = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const showFirstError = useEffectEvent(() => {
    const [, place] = [...places].find(([name]) => getIn(errors, name)) ?? [];
    if (!content.current) return;
    place?.measureLayout(content.current, (_, y) =>
      panel.current?.scrollTo({y}),
    );
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) showFirstError();
  }, [submitCount, isSubmitting]);

  return (
    <MapPanel ref={panel}>
      <View ref={content} collapsable={false} style={styles.content}>
        <Places value={places}>{children}</Places>
      </View>
    </MapPanel>
  );
};

const styles = StyleSheet.create({content: {gap: spacing.sm}});
