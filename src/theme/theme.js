import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {DARK, LIGHT} from './colors';

export const ColorsContext = createContext(LIGHT);

export const useColors = () => useContext(ColorsContext);

// Builds a style sheet for light and for dark, and returns a hook that picks one.
export function themedStyles(build) {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useColors().isDark ? dark : light;
  };
}
