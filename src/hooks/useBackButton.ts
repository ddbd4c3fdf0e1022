import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over Android's back button while there is an `onPress`. */
export const useBackButton = (onPress: (() => void) | undefined) =>
  useEffect(() => {
    if (Platform.OS !== 'android' || !onPress) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => listener.remove();
  }, [onPress]);
