import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

const styleSheetCaches = { light: new Map(), dark: new Map() };

/** Returns the style sheet that createStyles(colors) describes. It is created once per theme. */
export const useStyles = (createStyles) => {
  const { dark, colors } = useTheme();
  const cache = styleSheetCaches[dark ? 'dark' : 'light'];
  if (!cache.has(createStyles)) {
    cache.set(createStyles, StyleSheet.create(createStyles(colors)));
  }
  return cache.get(createStyles);
};
